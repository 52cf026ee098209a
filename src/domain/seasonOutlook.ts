import { addDays, type LocalDate } from './localTime';
import type { StateCode } from './region';
import { COMMON_SPECIES_IDS } from './species';
import type { SpeciesCatalog } from './speciesCatalog';
import { getRuleStatus, isProtectedOrClosed, type SpeciesRule } from './speciesRule';

export const OUTLOOK_DAY_COUNT = 14;
const MAX_SEASON_DAY_COUNT = 366;

interface SeasonChange {
  rule: SpeciesRule;
  kind: 'starts' | 'ends';
  /** The closed season's first or last day. */
  date: LocalDate;
}

interface SeasonOutlook {
  /** The species that are closed today or, with a null `lastDay`, protected all year. */
  closures: { rule: SpeciesRule; lastDay: LocalDate | null }[];
  /** In date order. */
  changes: SeasonChange[];
  unknownSpeciesIds: string[];
}

/** Searches by date, because a season until 28 February includes a leap day. */
function findLastClosedDay(rule: SpeciesRule, today: LocalDate): LocalDate | null {
  for (let offset = 0; rule.closedSeason && offset < MAX_SEASON_DAY_COUNT; offset++) {
    if (getRuleStatus(rule, addDays(today, offset + 1)) !== 'closed') {
      return addDays(today, offset);
    }
  }
  return null;
}

function listChangesAfter(rules: SpeciesRule[], date: LocalDate): SeasonChange[] {
  const nextDate = addDays(date, 1);
  return rules
    .filter(rule => getRuleStatus(rule, date) !== getRuleStatus(rule, nextDate))
    .map(rule =>
      getRuleStatus(rule, nextDate) === 'closed'
        ? { rule, kind: 'starts', date: nextDate }
        : { rule, kind: 'ends', date },
    );
}

/** Covers the common angling species only. */
export function createSeasonOutlook(
  catalog: Pick<SpeciesCatalog, 'findRule'>,
  stateCode: StateCode,
  today: LocalDate,
): SeasonOutlook {
  const rules = COMMON_SPECIES_IDS.flatMap(id => catalog.findRule(id, stateCode) ?? []);
  const dates = Array.from({ length: OUTLOOK_DAY_COUNT }, (_, offset) => addDays(today, offset));
  return {
    closures: rules
      .filter(rule => isProtectedOrClosed(getRuleStatus(rule, today)))
      .map(rule => ({ rule, lastDay: findLastClosedDay(rule, today) })),
    changes: dates.flatMap(date => listChangesAfter(rules, date)),
    unknownSpeciesIds: COMMON_SPECIES_IDS.filter(id => !catalog.findRule(id, stateCode)),
  };
}
