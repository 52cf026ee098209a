import type { Conditions } from './conditions';

/** A tip applies when every field that it sets matches. */
export interface TipRule {
  pressure?: Conditions['pressure'][];
  wind?: Conditions['wind'][];
  cloud?: Conditions['cloud'][];
  minTempC?: number;
  maxTempC?: number;
  moon?: 'new' | 'full';
  /** 1 is January. */
  months?: number[];
  /** Required if the tip's text names a species. */
  speciesId?: string;
}

const FALLING: Conditions['pressure'][] = ['falling', 'fallingFast'];
const SPRING = [3, 4, 5];
const SUMMER = [6, 7, 8];
const AUTUMN = [9, 10, 11];
const WINTER = [12, 1, 2];
const WARM_MONTHS = [4, 5, 6, 7, 8, 9, 10];

const RULES = {
  stormShelter: { wind: ['storm'] },
  stormLeeBank: { wind: ['storm'] },
  fallingDeeper: { pressure: FALLING },
  fallingPauses: { pressure: FALLING },
  fallingZander: { pressure: FALLING, speciesId: 'zander' },
  stableRoutine: { pressure: ['stable'] },
  stablePerch: { pressure: ['stable'], speciesId: 'perch' },
  risingSmallBait: { pressure: ['rising'] },
  risingCover: { pressure: ['rising'] },
  calmQuiet: { wind: ['calm'] },
  calmBubbles: { wind: ['calm'], months: WARM_MONTHS },
  breezeWindwardBank: { wind: ['light'] },
  breezePike: { wind: ['light', 'strong'], speciesId: 'pike' },
  windLowRod: { wind: ['strong'] },
  clearShade: { cloud: ['clear'] },
  clearNaturalColors: { cloud: ['clear'] },
  cloudyShallows: { cloud: ['cloudy'], months: WARM_MONTHS },
  overcastContrast: { cloud: ['overcast'] },
  overcastZander: { cloud: ['cloudy', 'overcast'], speciesId: 'zander' },
  coldSlow: { maxTempC: 5 },
  frostRings: { maxTempC: 0 },
  heatOxygen: { minTempC: 25 },
  heatCarp: { minTempC: 20, speciesId: 'carp' },
  newMoonScent: { moon: 'new' },
  newMoonLamp: { moon: 'new' },
  newMoonEel: { moon: 'new', months: SUMMER, speciesId: 'eel' },
  fullMoonSilhouette: { moon: 'full' },
  fullMoonShadow: { moon: 'full' },
  springShallows: { months: SPRING },
  springLittleFeed: { months: SPRING },
  springHighWater: { months: SPRING },
  springTrout: { months: [4, 5, 6], speciesId: 'brown-trout' },
  springBream: { months: [3, 4], speciesId: 'bream' },
  springCarp: { months: [4, 5], speciesId: 'carp' },
  summerDawn: { months: SUMMER },
  summerDepth: { months: SUMMER },
  summerCoolBox: { months: SUMMER },
  summerTench: { months: SUMMER, speciesId: 'tench' },
  summerChub: { months: SUMMER, speciesId: 'chub' },
  summerAsp: { months: [7, 8, 9], speciesId: 'asp' },
  summerBarbel: { months: [7, 8, 9], speciesId: 'barbel' },
  autumnBaitfish: { months: AUTUMN },
  autumnWeedEdge: { months: AUTUMN },
  autumnPike: { months: AUTUMN, speciesId: 'pike' },
  autumnPerch: { months: AUTUMN, speciesId: 'perch' },
  autumnCarp: { months: [9, 10], speciesId: 'carp' },
  winterMidday: { months: WINTER },
  winterHarbors: { months: WINTER },
  winterFineBites: { months: WINTER },
  winterRoach: { months: WINTER, speciesId: 'roach' },
  winterPerch: { months: WINTER, speciesId: 'perch' },
  winterChub: { months: WINTER, speciesId: 'chub' },
  checkLine: {},
  plumbDepth: {},
  changeOneThing: {},
  prepareLanding: {},
} satisfies Record<string, TipRule>;

export type TipId = keyof typeof RULES;

export const TIP_RULES: Record<TipId, TipRule> = RULES;
export const TIP_IDS = Object.keys(RULES) as TipId[];
