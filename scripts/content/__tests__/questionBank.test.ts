import { STATE_CODES } from '../../../src/domain/region';
import { CONTENT_DIRECTORY } from '../../paths';
import { readExamFormats } from '../examFormatContent';
import { checkQuestions } from '../questionChecks';
import { readWrittenQuestions } from '../questionContent';
import { readRuleContent } from '../ruleContent';
import { generateRuleQuestions } from '../ruleQuestions';
import { readSpeciesContent } from '../speciesContent';

const allSpecies = readSpeciesContent(CONTENT_DIRECTORY);
const speciesIds = allSpecies.map(species => species.id);
const { rules } = readRuleContent(CONTENT_DIRECTORY, speciesIds);
const formats = readExamFormats(CONTENT_DIRECTORY);
const writtenQuestions = readWrittenQuestions(CONTENT_DIRECTORY, speciesIds);
const ruleQuestions = generateRuleQuestions(allSpecies, rules);

function buildQuestion(id, overrides = {}) {
  return {
    id,
    filePath: `${id}.yaml`,
    stateCode: null,
    area: 1,
    text: 'Mit welchem Organ nimmt ein Fisch feine Druckwellen im Wasser wahr?',
    answer: 'Seitenlinie',
    distractors: ['Schwimmblase', 'Fettflosse'],
    ...overrides,
  };
}

function checkPair(firstOverrides, secondOverrides) {
  const questions = [buildQuestion('a', firstOverrides), buildQuestion('b', secondOverrides)];
  return () => checkQuestions(questions, []);
}

describe('the checks', () => {
  test('reject a repeated id and name both files', () => {
    expect(checkPair({}, { id: 'a' })).toThrow('b.yaml, id "a": the id is also used in a.yaml');
  });

  test('reject a repeated option', () => {
    expect(checkPair({ distractors: ['Kieme', 'kieme'] })).toThrow('id "a": an option is repeated');
  });

  test('reject a reworded question within the pool of one state', () => {
    const text = 'Mit welchem Organ nimmt der Fisch feine Druckwellen im Wasser wahr?';

    expect(checkPair({}, { text, stateCode: 'BY' })).toThrow(/near-duplicate of [ab]\.yaml, id/);
  });

  test('accept the same text in two states', () => {
    expect(checkPair({ stateCode: 'HE' }, { stateCode: 'BY' })).not.toThrow();
  });

  test('accept the same text on two pictures', () => {
    expect(checkPair({ picture: 'pike' }, { picture: 'eel' })).not.toThrow();
  });

  test('reject a state that cannot fill its simulation', () => {
    expect(() => checkQuestions([buildQuestion('a')], formats)).toThrow('state BW: too few');
  });

  test('reject a bank whose longest option is mostly right', () => {
    const question = buildQuestion('a', { answer: 'Mit dem Seitenlinienorgan' });

    expect(() => checkQuestions([question], [])).toThrow('longest option');
  });
});

describe('the generated law questions', () => {
  const pikeRule = rules.find(rule => rule.stateCode === 'BY' && rule.speciesId === 'pike');
  const generateAnswers = changes =>
    generateRuleQuestions(allSpecies, [{ ...pikeRule, ...changes }]).map(({ answer }) => answer);

  test('take their answers from the rule table', () => {
    const changes = { minSizeCm: 63, closedSeason: { from: '12-15', to: '02-28' } };

    expect(generateAnswers(changes)).toEqual(['63 cm', '15. Dezember bis Ende Februar']);
  });

  test.each([{ confidence: 'single' }, { confidence: 'conflict' }, { regionalScope: 'all' }])(
    'leave out a rule with %j',
    changes => expect(generateAnswers(changes)).toEqual([]),
  );

  test('leave out a season that holds only in some waters', () => {
    expect(generateAnswers({ minSizeCm: 63, regionalScope: 'season' })).toEqual(['63 cm']);
  });

  test('never offer a value that the note names for some waters', () => {
    const note = { de: 'Im Main vom 1.2. bis 30.4. geschont, 45 cm oder kein Maß.' };
    const otherRule = { minSizeCm: 45, closedSeason: { from: '02-01', to: '04-30' } };
    const closedSeason = { from: '10-01', to: '12-31' };

    const distractors = STATE_CODES.flatMap(stateCode =>
      generateRuleQuestions(allSpecies, [
        { ...pikeRule, stateCode, note, closedSeason },
        { ...pikeRule, stateCode, ...otherRule, note: null },
      ]).slice(0, 2),
    ).flatMap(question => question.distractors);

    expect(distractors).toContain('55 cm');
    for (const option of ['45 cm', 'Kein Mindestmaß', '1. Februar bis 30. April']) {
      expect(distractors).not.toContain(option);
    }
  });

  test('never answer "no limit" for a rule whose note describes exceptions', () => {
    const rulesWithNotes = rules.map(rule => ({ ...rule, note: { de: 'An der Küste verboten.' } }));

    const answers = generateRuleQuestions(allSpecies, rulesWithNotes).map(({ answer }) => answer);

    expect(answers.filter(answer => answer.startsWith('Kein'))).toEqual([]);
  });

  test('have two distractors each', () => {
    expect(ruleQuestions.filter(({ distractors }) => distractors.length !== 2)).toEqual([]);
  });

  test('never offer a protected species as a wrong answer on protection', () => {
    for (const { id, stateCode, distractors } of ruleQuestions) {
      const protectedNames = rules
        .filter(rule => rule.stateCode === stateCode && rule.status === 'protected')
        .map(rule => allSpecies.find(species => species.id === rule.speciesId).name.de);

      expect([id, distractors.filter(name => protectedNames.includes(name))]).toEqual([id, []]);
    }
  });
});

test.each(STATE_CODES)('%s has 30 generated law questions and 1,030 in all', stateCode => {
  const countQuestions = questions =>
    questions.filter(question => (question.stateCode ?? stateCode) === stateCode).length;

  expect(countQuestions(ruleQuestions)).toBeGreaterThanOrEqual(30);
  expect(countQuestions([...writtenQuestions, ...ruleQuestions])).toBeGreaterThanOrEqual(1030);
});
