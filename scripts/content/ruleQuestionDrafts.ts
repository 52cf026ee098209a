import { DAY_MS } from '../../src/domain/localTime';
import type { Species } from '../../src/domain/species';
import type { ClosedSeason, SpeciesRule } from '../../src/domain/speciesRule';
import { FORMATTERS } from '../../src/i18n/formatter';
import type { PracticeQuestion } from './questionContent';

const NO_MIN_SIZE = 'Kein Mindestmaß';
const NO_SEASON = 'Keine Schonzeit';
/**
 * A missing limit is asked about only if at least this many states set one, and only if the rule
 * has no note, whose exceptions would make "no limit" arguable.
 */
const MIN_REGULATING_STATE_COUNT = 3;
/** Seasons that differ by less than this at both ends would test a date, not the rule. */
const MIN_SEASON_DIFFERENCE_DAYS = 14;

export interface RuleContext {
  rule: SpeciesRule;
  species: Species;
  /** "in Bayern" or "im Saarland". */
  inState: string;
  /** The same species' rules in all states, whose values make plausible distractors. */
  speciesRules: SpeciesRule[];
  /** The species that this state lets anglers take, without any exception. */
  catchableSpecies: Species[];
  /** Returns the distinct values in an order that is fixed for this rule. */
  shuffleDistinct(values: string[]): string[];
}

/** `distractors` lists candidates, the best first. */
type QuestionDraft = Pick<PracticeQuestion, 'text' | 'answer' | 'distractors' | 'explanation'>;

function createStem(subject: string, { rule, species, inState }: RuleContext): string {
  const qualifier = rule.note ? 'grundsätzlich' : 'landesweit';
  return `${subject} gilt ${inState} ${qualifier} für die Fischart ${species.name.de}?`;
}

function formatSize(sizeCm: number): string {
  return `${sizeCm} cm`;
}

function formatSeason({ from, to }: ClosedSeason): string {
  const formatDay = (monthDay: string) =>
    monthDay === '02-28'
      ? 'Ende Februar'
      : FORMATTERS.de.formatDate(`2001-${monthDay}`, 'dayMonthLong');
  return `${formatDay(from)} bis ${formatDay(to)}`;
}

/** A value that the note names holds in some waters, so it is not a wrong answer. */
function isNamedInNote({ note }: SpeciesRule, valueText: string): boolean {
  return note?.de.includes(` ${valueText}`) ?? false;
}

/** "1.2. bis 30.4.", as the notes write a season. */
function formatNumericSeason({ from, to }: ClosedSeason): string {
  const formatDay = (monthDay: string) =>
    `${Number(monthDay.slice(3))}.${Number(monthDay.slice(0, 2))}.`;
  return `${formatDay(from)} bis ${formatDay(to)}`;
}

function areSeasonsSimilar(first: ClosedSeason, second: ClosedSeason): boolean {
  return (['from', 'to'] as const).every(
    end =>
      Math.abs(Date.parse(`2001-${first[end]}`) - Date.parse(`2001-${second[end]}`)) <
      MIN_SEASON_DIFFERENCE_DAYS * DAY_MS,
  );
}

export function draftMinSizeQuestion(context: RuleContext): QuestionDraft | null {
  const { rule, species, inState, speciesRules, shuffleDistinct } = context;
  const sizesCm = speciesRules.flatMap(other => other.minSizeCm ?? []);
  const referenceCm = rule.minSizeCm ?? sizesCm[MIN_REGULATING_STATE_COUNT - 1];
  const isArguable = rule.minSizeCm === null && rule.note !== null;
  if (rule.status === 'protected' || referenceCm === undefined || isArguable) {
    return null;
  }
  const nearbySizesCm = [-10, -5, 5, 10].map(offsetCm => referenceCm + offsetCm);
  const sizeOptions = [...sizesCm, ...nearbySizesCm]
    .filter(sizeCm => sizeCm >= 10 && sizeCm !== rule.minSizeCm)
    .map(formatSize)
    .filter(option => !isNamedInNote(rule, option));
  const noLimitOptions = isNamedInNote(rule, 'kein Maß') ? [] : [NO_MIN_SIZE];
  return {
    text: createStem('Welches Mindestmaß', context),
    answer: rule.minSizeCm === null ? NO_MIN_SIZE : formatSize(rule.minSizeCm),
    distractors: shuffleDistinct([...shuffleDistinct(sizeOptions).slice(0, 3), ...noLimitOptions]),
    explanation:
      rule.minSizeCm === null
        ? `Das Landesrecht nennt ${inState} für die Fischart ${species.name.de} kein Mindestmaß; der Erlaubnisschein kann trotzdem eines vorschreiben.`
        : `Fische unter ${formatSize(rule.minSizeCm)} sind ${inState} bei dieser Art untermaßig und müssen schonend zurückgesetzt werden, damit sie noch laichen können.`,
  };
}

export function draftMaxSizeQuestion(context: RuleContext): QuestionDraft | null {
  const { minSizeCm, maxSizeCm } = context.rule;
  if (maxSizeCm === null) {
    return null;
  }
  const sizesCm = [-10, -5, 5, 10, 15].map(offsetCm => maxSizeCm + offsetCm);
  return {
    text: createStem('Welches Höchstmaß', context),
    answer: formatSize(maxSizeCm),
    distractors: context.shuffleDistinct(
      sizesCm.filter(sizeCm => sizeCm > (minSizeCm ?? 0)).map(formatSize),
    ),
    explanation: `Das Entnahmefenster endet bei ${formatSize(maxSizeCm)}, weil große Fische als Laichtiere besonders wertvoll sind.`,
  };
}

export function draftSeasonQuestion(
  context: RuleContext,
  allRules: SpeciesRule[],
): QuestionDraft | null {
  const { rule, species, inState, speciesRules, shuffleDistinct } = context;
  const { closedSeason } = rule;
  const listSeasons = (rules: SpeciesRule[]) => rules.flatMap(other => other.closedSeason ?? []);
  const isWorthAsking =
    closedSeason !== null ||
    (!rule.note && listSeasons(speciesRules).length >= MIN_REGULATING_STATE_COUNT);
  if (rule.status === 'protected' || rule.regionalScope === 'season' || !isWorthAsking) {
    return null;
  }
  const listOptions = (rules: SpeciesRule[]) =>
    shuffleDistinct(
      listSeasons(rules)
        .filter(season => !closedSeason || !areSeasonsSimilar(season, closedSeason))
        .filter(season => !isNamedInNote(rule, formatNumericSeason(season)))
        .map(formatSeason),
    );
  const seasonOptions = [...new Set([...listOptions(speciesRules), ...listOptions(allRules)])];
  return {
    text: createStem('Welche Schonzeit', context),
    answer: closedSeason ? formatSeason(closedSeason) : NO_SEASON,
    distractors: shuffleDistinct([...seasonOptions.slice(0, 3), NO_SEASON]),
    explanation: closedSeason
      ? `Die Schonzeit läuft ${inState} vom ${formatSeason(closedSeason)}; beide Tage zählen mit, und gefangene Fische müssen zurück ins Wasser.`
      : `Das Landesrecht nennt ${inState} für die Fischart ${species.name.de} keine Schonzeit; am einzelnen Gewässer kann trotzdem eine gelten.`,
  };
}

export function draftProtectionQuestion(context: RuleContext): QuestionDraft | null {
  const { rule, species, inState, catchableSpecies, shuffleDistinct } = context;
  // The notes of protected species describe exceptions, which would make the answer arguable.
  if (rule.status !== 'protected' || rule.note) {
    return null;
  }
  const listNames = (candidates: Species[]) =>
    shuffleDistinct(candidates.map(other => other.name.de));
  const relatives = catchableSpecies.filter(other => other.familyId === species.familyId);
  return {
    text: `Welche dieser Arten ist ${inState} ganzjährig geschont?`,
    answer: species.name.de,
    distractors: [...listNames(relatives), ...listNames(catchableSpecies)],
    explanation: `Die Art ${species.name.de} darf ${inState} zu keiner Jahreszeit entnommen werden, gleich wie groß das Tier ist.`,
  };
}
