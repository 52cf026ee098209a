import { findDailyTip, getStoredConditions, replaceDailyTip } from '../db/conditionsRepository';
import { selectCurrentConditions, type CurrentConditions } from '../domain/conditions';
import { getDeviceDate } from '../domain/localTime';
import { calculateMoonPhase } from '../domain/moon';
import { toStateCode } from '../domain/region';
import { TIP_IDS, type TipId } from '../domain/tipRules';
import { isTipPermitted, selectTip, type TipContext } from '../domain/tips';
import type { AppRuntime } from './appRuntime';

export interface Tips {
  dailyTipId: TipId;
  /** A second tip for the user's entry, which usually comes after the daily tip was stored. */
  entryTipId: TipId | null;
}

function createTipContext(
  { catalog, settings }: AppRuntime,
  current: CurrentConditions | null,
  now: Date,
): TipContext {
  const stateCode = toStateCode(settings.getState().values.homeState);
  const unexpired = current?.source === 'weather' && current.isStale ? null : current;
  return {
    date: getDeviceDate(now),
    moonPhase: calculateMoonPhase(now.getTime()).name,
    conditions: unexpired?.conditions ?? null,
    tempC: unexpired?.source === 'weather' ? unexpired.weather.tempC : null,
    findRule: speciesId => stateCode && catalog.findRule(speciesId, stateCode),
  };
}

/**
 * Returns the tip stored for today, unless the home state no longer permits its species. A newly
 * selected tip is stored, except while `isWeatherPending`.
 */
export function loadTips(runtime: AppRuntime, { isWeatherPending = false } = {}): Promise<Tips> {
  return runtime.userDatabase.runTransaction(async transaction => {
    const now = runtime.clock.now();
    const current = selectCurrentConditions(await getStoredConditions(transaction), now.getTime());
    const context = createTipContext(runtime, current, now);
    const stored = await findDailyTip(transaction);
    const storedTipId = TIP_IDS.find(
      id => id === stored?.tipId && stored.date === context.date && isTipPermitted(id, context),
    );
    const dailyTipId = storedTipId ?? selectTip(context, stored?.tipId);
    if (!storedTipId && !isWeatherPending) {
      await replaceDailyTip(transaction, { date: context.date, tipId: dailyTipId });
    }
    const entryTipId = current?.source === 'entry' ? selectTip(context, dailyTipId) : null;
    return { dailyTipId, entryTipId };
  });
}
