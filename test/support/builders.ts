const CREATED_AT = '2026-09-01T10:00:00.000Z';
let recordCount = 0;

export function buildCatch(overrides = {}) {
  return {
    id: `catch${++recordCount}`,
    speciesId: 'pike',
    photoFileName: null,
    weightG: null,
    lengthCm: null,
    bait: null,
    spotId: null,
    spotName: null,
    spotWaterId: null,
    lat: null,
    lon: null,
    stateCode: 'BY',
    isKept: null,
    caughtAt: CREATED_AT,
    utcOffsetMinutes: 120,
    scannerConfidence: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSpot(overrides = {}) {
  return {
    id: `spot${++recordCount}`,
    name: 'Old jetty',
    lat: 47.91,
    lon: 11.29,
    rating: null,
    note: '',
    waterId: null,
    stateCode: 'BY',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRule(overrides = {}) {
  return {
    speciesId: 'pike',
    stateCode: 'BY',
    status: 'regulated',
    closedSeason: null,
    minSizeCm: null,
    maxSizeCm: null,
    note: null,
    regionalScope: null,
    confidence: 'statute',
    sourceIds: [],
    ...overrides,
  };
}
