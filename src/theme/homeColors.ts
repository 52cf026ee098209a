import type { SkyPhase } from '../domain/daylight';
import type { ThemeName } from './colors';

/** The same in both themes. Every `zenith` and `deepWater` is dark enough for `onOverlay` text. */
export const SKY_COLORS = {
  day: {
    zenith: '#1D5266',
    horizon: '#A9CDBF',
    hills: '#5C8C7C',
    forest: '#2B5140',
    water: '#4F8C8C',
    deepWater: '#1B4048',
    reeds: '#12261C',
  },
  twilight: {
    zenith: '#262F52',
    horizon: '#F0A05A',
    hills: '#80595A',
    forest: '#33293A',
    water: '#A56C58',
    deepWater: '#2A2B44',
    reeds: '#15131F',
  },
  night: {
    zenith: '#0C1524',
    horizon: '#2F4A63',
    hills: '#1F3447',
    forest: '#101E29',
    water: '#223A50',
    deepWater: '#0D1824',
    reeds: '#050B10',
  },
} satisfies Record<SkyPhase, Record<string, string>>;

export const CELESTIAL_COLORS = {
  sun: '#FFD95A',
  moon: '#F4EEDA',
  moonShadow: '#18232F',
};

export const STALE_CARD_COLORS = {
  dark: { backgroundColor: '#2B2B2B', borderColor: '#484848' },
  light: { backgroundColor: '#E7E7E7', borderColor: '#C6C6C6' },
} satisfies Record<ThemeName, object>;
