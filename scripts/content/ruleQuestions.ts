import { createSeededRandom, shuffle } from '../../src/domain/exam/random';
import type { Species } from '../../src/domain/species';
import type { SpeciesRule } from '../../src/domain/speciesRule';
import { de as regions } from '../../src/i18n/strings/regions';
import type { PracticeQuestion } from './questionContent';
import {
  draftMaxSizeQuestion,
  draftMinSizeQuestion,
  draftProtectionQuestion,
  draftSeasonQuestion,
  type RuleContext,
} from './ruleQuestionDrafts';

const LAW_AREA = 6;

/** Anglers meet these in every state. Other species are asked about where a state regulates them. */
// prettier-ignore
const WIDESPREAD_SPECIES_IDS = [
  'pike', 'perch', 'zander', 'carp', 'roach', 'rudd', 'bream', 'eel', 'tench', 'wels', 'chub',
  'ide', 'asp', 'burbot', 'brown-trout', 'rainbow-trout',
];

/** Protected species that end up on the hook, on a hooked fish or in the bait net. */
// prettier-ignore
const BYCATCH_SPECIES_IDS = [
  'bitterling', 'bullhead', 'minnow', 'sunbleak', 'stone-loach', 'spined-loach', 'weatherfish',
  'brook-lamprey', 'river-lamprey', 'sea-lamprey',
];

function isMetByAnglers(species: Species, { status }: SpeciesRule): boolean {
  if (status === 'unrestricted') {
    return WIDESPREAD_SPECIES_IDS.includes(species.id);
  }
  return species.isAnglingTarget || BYCATCH_SPECIES_IDS.includes(species.id);
}

function isConfirmedAndStatewide({ confidence, regionalScope }: SpeciesRule): boolean {
  return (confidence === 'statute' || confidence === 'corroborated') && regionalScope !== 'all';
}

/** Derives questions on sizes, seasons and protection, so that they agree with the guide. */
export function generateRuleQuestions(
  allSpecies: Species[],
  allRules: SpeciesRule[],
): PracticeQuestion[] {
  const rules = allRules.filter(isConfirmedAndStatewide);
  const entries = rules.flatMap(rule =>
    allSpecies
      .filter(species => species.id === rule.speciesId && isMetByAnglers(species, rule))
      .map(species => ({ rule, species })),
  );

  return entries.flatMap(({ rule, species }) => {
    const { stateCode } = rule;
    const idPrefix = `rule-${stateCode.toLowerCase()}-${species.id}`;
    const random = createSeededRandom(idPrefix);
    const context: RuleContext = {
      rule,
      species,
      inState: (stateCode === 'SL' ? regions.inSaarland : regions.inState).replace(
        '{{state}}',
        regions.names[stateCode],
      ),
      speciesRules: rules.filter(other => other.speciesId === species.id),
      catchableSpecies: entries
        .filter(({ rule: other }) => other.stateCode === stateCode)
        .filter(({ rule: other }) => other.status !== 'protected' && !other.note)
        .map(entry => entry.species),
      shuffleDistinct: values => shuffle([...new Set(values)], random),
    };
    const drafts = {
      'min-size': draftMinSizeQuestion(context),
      'max-size': draftMaxSizeQuestion(context),
      season: draftSeasonQuestion(context, rules),
      protection: draftProtectionQuestion(context),
    };
    return Object.entries(drafts).flatMap(([kind, draft]) =>
      draft
        ? {
            ...draft,
            id: `${idPrefix}-${kind}`,
            filePath: 'rules/rules.csv',
            stateCode,
            ruleSpeciesId: species.id,
            area: LAW_AREA,
            distractors: [...new Set(draft.distractors)]
              .filter(distractor => distractor !== draft.answer)
              .slice(0, 2),
            explanation: [draft.explanation, rule.note?.de].filter(Boolean).join(' '),
          }
        : [],
    );
  });
}
