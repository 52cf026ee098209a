import { getPosition, getTimes } from 'suncalc';
import type { Coordinates } from './geography';
import { DAY_MS } from './localTime';

const HORIZON_DEGREES = 0;
const CIVIL_TWILIGHT_DEGREES = -6;

export type SkyPhase = 'day' | 'twilight' | 'night';

/** A time is null where the event does not occur on that day, as in the polar summer. */
export interface Daylight {
  dawn: Date | null;
  sunrise: Date | null;
  sunset: Date | null;
  dusk: Date | null;
  skyPhase: SkyPhase;
  /** 0 at sunrise, 1 at sunset, and null outside that interval. */
  dayFraction: number | null;
  nextEvent: { name: 'sunrise' | 'sunset'; remainingMs: number } | null;
}

function getSunTimes(timeMs: number, { lat, lon }: Coordinates) {
  const date = new Date(timeMs);
  return getTimes(date, lat, lon, 0, -date.getTimezoneOffset());
}

function getSkyPhase(nowMs: number, { lat, lon }: Coordinates): SkyPhase {
  const { altitude } = getPosition(new Date(nowMs), lat, lon);
  if (altitude > HORIZON_DEGREES) {
    return 'day';
  }
  return altitude > CIVIL_TWILIGHT_DEGREES ? 'twilight' : 'night';
}

function findNextEvent(nowMs: number, position: Coordinates): Daylight['nextEvent'] {
  const events = [nowMs, nowMs + DAY_MS].flatMap(timeMs => {
    const times = getSunTimes(timeMs, position);
    return (['sunrise', 'sunset'] as const).map(name => ({
      name,
      remainingMs: (times[name]?.getTime() ?? -Infinity) - nowMs,
    }));
  });
  const [nextEvent] = events
    .filter(event => event.remainingMs > 0)
    .sort((first, second) => first.remainingMs - second.remainingMs);
  return nextEvent ?? null;
}

/** The sun times of the device's calendar day. Dawn and dusk bound the civil twilight. */
export function calculateDaylight(nowMs: number, position: Coordinates): Daylight {
  const { dawn, sunrise, sunset, dusk } = getSunTimes(nowMs, position);
  const isSunUp = sunrise && sunset && sunrise.getTime() <= nowMs && nowMs <= sunset.getTime();
  return {
    dawn,
    sunrise,
    sunset,
    dusk,
    skyPhase: getSkyPhase(nowMs, position),
    dayFraction: isSunUp
      ? (nowMs - sunrise.getTime()) / (sunset.getTime() - sunrise.getTime())
      : null,
    nextEvent: findNextEvent(nowMs, position),
  };
}
