import type { Catch } from '../../src/domain/catch';
import { DAY_MS, HOUR_MS, toZonedTime } from '../../src/domain/localTime';
import type { Spot } from '../../src/domain/spot';

const SAMPLE_SPOTS = [
  {
    name: 'Schilfkante',
    lat: 47.985,
    lon: 11.155,
    rating: 5,
    note: 'Abends am besten, vom Steg nach links werfen.',
  },
  { name: 'Alter Steg', lat: 47.91, lon: 11.29, rating: 4, note: '' },
  {
    name: 'Isarwehr',
    lat: 48.075,
    lon: 11.542,
    rating: 3,
    note: 'Bei Hochwasser nicht erreichbar.',
  },
  { name: 'Kiesgrube', lat: 48.29, lon: 11.59, rating: null, note: '' },
];

/** `condition` is the weight in g per 100 cm³ of length cubed. */
const SAMPLE_SPECIES = [
  { speciesId: 'pike', lengthCm: [48, 92], condition: 0.72, baits: ['Gummifisch', 'Wobbler'] },
  { speciesId: 'perch', lengthCm: [18, 41], condition: 1.45, baits: ['Spinner', 'Gummifisch'] },
  { speciesId: 'brown-trout', lengthCm: [26, 46], condition: 1.08, baits: ['Spinner', 'Nymphe'] },
  { speciesId: 'perch', lengthCm: [20, 34], condition: 1.45, baits: ['Tauwurm'] },
  { speciesId: 'zander', lengthCm: [46, 76], condition: 0.9, baits: ['Gummifisch'] },
  { speciesId: 'carp', lengthCm: [40, 78], condition: 1.9, baits: ['Boilie', 'Mais'] },
  { speciesId: 'roach', lengthCm: [14, 30], condition: 1.3, baits: ['Made'] },
  { speciesId: 'tench', lengthCm: [28, 48], condition: 1.5, baits: ['Tauwurm', 'Mais'] },
  { speciesId: 'chub', lengthCm: [25, 52], condition: 1.15, baits: ['Brot'] },
  { speciesId: 'bream', lengthCm: [30, 58], condition: 1.2, baits: ['Made', 'Mais'] },
] as const;

/** A repeatable, evenly spread number from 0 to 1 for each `index` and `stream`. */
function getFraction(index: number, stream: number): number {
  return ((index + 1) * Math.sqrt(2 + stream * 3.3)) % 1;
}

function getCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function createSampleSpots(spotCount: number, now: Date): Spot[] {
  return Array.from({ length: spotCount }, (_, index) => {
    const template = getCyclic(SAMPLE_SPOTS, index);
    const variation = index >= SAMPLE_SPOTS.length && {
      name: `${template.name} ${index}`,
      lat: 47.8 + 2 * getFraction(index, 1),
      lon: 10.4 + 2 * getFraction(index, 2),
    };
    const createdAt = now.toISOString();
    return {
      ...template,
      ...variation,
      id: `spot${index}`,
      waterId: null,
      stateCode: 'BY',
      createdAt,
      updatedAt: createdAt,
    };
  });
}

/** Newest first, spread over at most ten years. */
export function createSampleCatches(catchCount: number, spots: Spot[], now: Date): Catch[] {
  const intervalDays = Math.min(9, 3650 / catchCount);
  const yesterdayMs = new Date(now).setHours(0, 0, 0, 0) - DAY_MS;
  return Array.from({ length: catchCount }, (_, index) => {
    const {
      speciesId,
      lengthCm: [minCm, maxCm],
      condition,
      baits,
    } = getCyclic(SAMPLE_SPECIES, index);
    const lengthCm = Math.round(maxCm - (maxCm - minCm) * getFraction(index, 3));
    const spot = index % 7 === 5 ? undefined : spots[(index * 3 + (index >> 2)) % spots.length];
    const hour = 5 + 17 * getFraction(index, 4);
    const time = toZonedTime(
      new Date(yesterdayMs - Math.floor(index * intervalDays) * DAY_MS + hour * HOUR_MS),
    );
    return {
      id: `catch${index}`,
      speciesId,
      photoFileName: null,
      lengthCm,
      weightG: index % 4 === 3 ? null : Math.round((condition * lengthCm ** 3) / 1000) * 10,
      bait: getCyclic(baits, Math.floor(index / SAMPLE_SPECIES.length)),
      spotId: spot?.id ?? null,
      spotName: spot?.name ?? null,
      spotWaterId: spot?.waterId ?? null,
      lat: spot?.lat ?? null,
      lon: spot?.lon ?? null,
      stateCode: 'BY',
      isKept: getCyclic([true, false, null], index),
      caughtAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
      scannerConfidence: null,
      createdAt: time.instant,
      updatedAt: time.instant,
    };
  });
}
