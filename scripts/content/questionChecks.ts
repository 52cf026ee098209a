import { listUnfilledAreas } from '../../src/domain/exam/drawQuestions';
import type { ExamFormat } from '../../src/domain/exam/examFormat';
import { ContentError } from './contentFiles';
import type { PracticeQuestion } from './questionContent';

/** Weighted Jaccard similarity of the words in text and answer. */
const NEAR_DUPLICATE_SIMILARITY = 0.65;
const MAX_LONGEST_ANSWER_FRACTION = 0.4;

function describeQuestion({ filePath, id }: PracticeQuestion): string {
  return `${filePath}, id "${id}"`;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function checkIdsAndOptions(questions: PracticeQuestion[]): void {
  const filePathsById = new Map<string, string>();
  for (const question of questions) {
    const otherPath = filePathsById.get(question.id);
    if (otherPath) {
      throw new ContentError(describeQuestion(question), `the id is also used in ${otherPath}`);
    }
    filePathsById.set(question.id, question.filePath);
    const options = [question.answer, ...question.distractors].map(option => option.toLowerCase());
    if (new Set(options).size < options.length) {
      throw new ContentError(describeQuestion(question), 'an option is repeated');
    }
  }
}

/** Rare words weigh more (inverse document frequency), so a shared phrasing alone is no match. */
function calculateWordWeights(questions: PracticeQuestion[]) {
  const entries = questions.map(question => ({
    question,
    words: new Set(splitWords(`${question.text} ${question.answer}`)),
  }));
  const frequencies = new Map<string, number>();
  for (const word of entries.flatMap(({ words }) => [...words])) {
    frequencies.set(word, (frequencies.get(word) ?? 0) + 1);
  }
  return entries.map(({ question, words }) => {
    const weights = [...words].map(word => ({
      word,
      weight: Math.log(1 + questions.length / (frequencies.get(word) ?? 1)),
    }));
    const totalWeight = weights.reduce((sum, { weight }) => sum + weight, 0);
    return { question, words, weights, totalWeight };
  });
}

type WeightedQuestion = ReturnType<typeof calculateWordWeights>[number];

function calculateSimilarity(first: WeightedQuestion, second: WeightedQuestion): number {
  const sharedWeight = first.weights.reduce(
    (sum, { word, weight }) => (second.words.has(word) ? sum + weight : sum),
    0,
  );
  return sharedWeight / (first.totalWeight + second.totalWeight - sharedWeight);
}

function shouldCompare(first: PracticeQuestion, second: PracticeQuestion): boolean {
  const isInSamePool =
    !first.stateCode || !second.stateCode || first.stateCode === second.stateCode;
  // Generated questions fraction their wording, but each species' rule is a fact of its own.
  const areDifferentRules =
    first.ruleSpeciesId && second.ruleSpeciesId && first.ruleSpeciesId !== second.ruleSpeciesId;
  return isInSamePool && !areDifferentRules && first.picture === second.picture;
}

function checkDuplicates(questions: PracticeQuestion[]): void {
  const entries = calculateWordWeights(questions).sort(
    (first, second) => first.totalWeight - second.totalWeight,
  );
  for (const [index, first] of entries.entries()) {
    for (const second of entries.slice(index + 1)) {
      // The similarity cannot exceed the ratio of the total weights, which only falls from here.
      if (first.totalWeight / second.totalWeight < NEAR_DUPLICATE_SIMILARITY) {
        break;
      }
      if (
        shouldCompare(first.question, second.question) &&
        calculateSimilarity(first, second) >= NEAR_DUPLICATE_SIMILARITY
      ) {
        throw new ContentError(
          describeQuestion(second.question),
          `is a duplicate or near-duplicate of ${describeQuestion(first.question)}`,
        );
      }
    }
  }
}

function checkSimulation(questions: PracticeQuestion[], format: ExamFormat): void {
  const refs = questions
    .filter(({ stateCode }) => stateCode === null || stateCode === format.stateCode)
    .map(({ id, area }) => ({ id, areaKey: String(area) }));
  const areaNames = listUnfilledAreas(format, { source: 'practice', refs });
  if (areaNames.length > 0) {
    throw new ContentError(
      `exam/areas.csv, state ${format.stateCode}`,
      `too few questions to fill the simulation's areas: ${areaNames.join('; ')}`,
    );
  }
}

/** The fraction of questions that guessing the longest option answers correctly. */
function calculateLongestAnswerFraction(questions: PracticeQuestion[]): number {
  const matches = questions.filter(({ answer, distractors }) =>
    distractors.every(distractor => distractor.length < answer.length),
  );
  return matches.length / questions.length;
}

/** Throws a `ContentError` that names the file and the id of the first faulty question. */
export function checkQuestions(questions: PracticeQuestion[], formats: ExamFormat[]): void {
  checkIdsAndOptions(questions);
  checkDuplicates(questions);
  formats.forEach(format => checkSimulation(questions, format));
  const fraction = calculateLongestAnswerFraction(questions);
  if (fraction > MAX_LONGEST_ANSWER_FRACTION) {
    throw new ContentError(
      'exam/questions',
      `the answer is the longest option in a fraction of ${fraction.toFixed(2)}, expected at most ${MAX_LONGEST_ANSWER_FRACTION}`,
    );
  }
}
