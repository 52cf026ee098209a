import type { StateCode } from '../region';
import { shuffle, type RandomSource } from './random';

/** The keys of the six subject areas of the practice questions. */
export const STUDY_AREAS = ['1', '2', '3', '4', '5', '6'] as const;
export type StudyArea = (typeof STUDY_AREAS)[number];

export const OPTION_LETTERS = 'ABCDEF';

/** `official` catalogs are bundled by the publisher, `imported` ones by the user. */
export type QuestionSource = 'practice' | 'official' | 'imported';

/** A question without its text, which is enough for progress and for drawing. */
export interface QuestionRef {
  id: string;
  /** A `StudyArea` for a practice question, the area's name for a catalog question. */
  areaKey: string;
}

export interface Question extends QuestionRef {
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string | null;
  /** The path of a bundled asset. */
  imageRef: string | null;
}

export function shuffleOptions(question: Question, random: RandomSource): Question {
  const entries = shuffle([...question.options.entries()], random);
  return {
    ...question,
    options: entries.map(([, option]) => option),
    correctIndex: entries.findIndex(([index]) => index === question.correctIndex),
  };
}

const OPTION_REFERENCE_PATTERNS = [
  /(^|\s)[a-f]\)? (und|oder|and|or) [a-f]([\s.)]|$)/i,
  /\b(Antwort(en)?|answers?) [1-6]\b/i,
  /\b(oben|zuvor) ?genannt|\b(obig|vorherig|vorstehend)e[nr]? Antwort|\bof the above\b/i,
];

/** An option such as "A und B" or "All of the above" holds only in the options' original order. */
export function hasOptionReference({ options }: Question): boolean {
  return options.some(option => OPTION_REFERENCE_PATTERNS.some(pattern => pattern.test(option)));
}

/** A catalog may list a question in two areas. Keeps the last entry of each id. */
export function deduplicateRefs(refs: QuestionRef[]): QuestionRef[] {
  const refsById = new Map<string, QuestionRef>();
  refs.forEach(ref => refsById.set(ref.id, ref));
  return [...refsById.values()];
}

export function groupRefsByArea(refs: QuestionRef[]): Map<string, QuestionRef[]> {
  const refsByArea = new Map<string, QuestionRef[]>();
  for (const ref of refs) {
    const areaRefs = refsByArea.get(ref.areaKey);
    if (areaRefs) areaRefs.push(ref);
    else refsByArea.set(ref.areaKey, [ref]);
  }
  return refsByArea;
}

/** Which questions the user studies. A state's catalog is the default wherever it has one. */
export interface ExamSelection {
  stateCode: StateCode;
  prefersPractice: boolean;
}

export function toStudyArea(areaKey: string): StudyArea | null {
  return STUDY_AREAS.find(area => area === areaKey) ?? null;
}
