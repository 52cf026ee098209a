import { createQuizRound, findDecidingFeatures } from '../fishQuiz';
import { createSeededRandom } from '../random';

const ALL_SPECIES = [
  { id: 'zander', familyId: 'percidae', lookalikeIds: ['pike'] },
  { id: 'pike', familyId: 'esocidae', lookalikeIds: ['zander'] },
  { id: 'perch', familyId: 'percidae', lookalikeIds: [] },
  { id: 'ruffe', familyId: 'percidae', lookalikeIds: [] },
  { id: 'carp', familyId: 'cyprinidae', lookalikeIds: [] },
  { id: 'tench', familyId: 'cyprinidae', lookalikeIds: [] },
  { id: 'eel', familyId: 'anguillidae', lookalikeIds: [] },
];
const PROFILE = { differences: { pike: 'two fins', perch: 'fangs' }, features: ['a', 'b', 'c'] };

test('distractors come from the look-alikes and the same family', () => {
  const round = createQuizRound(ALL_SPECIES, createSeededRandom('quiz'));

  const { optionIds } = round.find(question => question.speciesId === 'zander');
  expect(optionIds.sort()).toEqual(['perch', 'pike', 'ruffe', 'zander']);
});

test('a species without relatives still gets 4 distinct names', () => {
  const round = createQuizRound(ALL_SPECIES, createSeededRandom('quiz'));

  const { optionIds } = round.find(question => question.speciesId === 'eel');
  expect(new Set(optionIds).size).toBe(4);
});

test('the deciding feature separates the species from the chosen look-alike', () => {
  const question = { optionIds: ['pike', 'perch'] };

  expect(findDecidingFeatures(PROFILE, question, 'perch')).toEqual(['fangs']);
});

test('without a look-alike among the options, the leading features decide', () => {
  expect(findDecidingFeatures(PROFILE, { optionIds: ['eel'] }, 'eel')).toEqual(['a', 'b']);
});

test.each([
  ['sea-trout', 'lake-trout'],
  ['lake-trout', 'sea-trout'],
])('the picture of %s never offers %s', (speciesId, otherId) => {
  const trouts = [
    { id: speciesId, familyId: 'salmonidae', lookalikeIds: [otherId] },
    { id: otherId, familyId: 'salmonidae', lookalikeIds: [speciesId] },
  ];

  const round = createQuizRound([...ALL_SPECIES, ...trouts], createSeededRandom('quiz'));

  expect(round.find(question => question.speciesId === speciesId).optionIds).not.toContain(otherId);
});
