import { suggestBaits } from '../baitSuggestions';

const sources = {
  speciesId: 'pike',
  history: [
    { speciesId: 'carp', bait: 'Mais' },
    { speciesId: 'pike', bait: null },
    { speciesId: 'pike', bait: 'wobbler' },
  ],
  guideBaits: ['Gummifisch', 'Wobbler'],
};

test('own baits for the species precede other own baits and the guide, without repeats', () => {
  expect(suggestBaits(sources)).toEqual(['wobbler', 'Mais', 'Gummifisch']);
});

test('typed text narrows the suggestions', () => {
  expect(suggestBaits(sources, 'gum')).toEqual(['Gummifisch']);
});
