import type { StateCode } from '../region';
import type { StudyArea } from './question';

/** What a state examines beside the written questions. */
// prettier-ignore
export const EXTRA_PARTS = [
  'tackleAndSpecies', 'practical', 'practicalLikely', 'oral', 'oralRetake',
] as const;

export interface OfficialArea {
  name: string;
  questionCount: number;
  /** 0 means that the area has no minimum of its own. */
  minCorrect: number;
  /** How practice questions fill this area. The counts add up to `questionCount`. */
  studyAreaCounts: { areaKey: StudyArea; count: number }[];
}

export interface ExamFormat {
  stateCode: StateCode;
  questionCount: number;
  minutes: number;
  minCorrectTotal: number;
  areas: OfficialArea[];
  extraPart: (typeof EXTRA_PARTS)[number] | null;
  /** The real exam also has questions with two right answers. */
  hasMultipleAnswers: boolean;
  /** The part of the format that no source confirms. */
  unconfirmedPart: 'format' | 'passRule' | null;
}
