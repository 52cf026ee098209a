import type { StateCode } from '../region';
import { sumBy } from '../sumBy';
import type { Question, QuestionSource } from './question';

/** The questions of one simulation with their pass rule, as they were when it started. */
export interface ExamPaper {
  minCorrectTotal: number;
  areas: { name: string; minCorrect: number; questions: Question[] }[];
}

/** The chosen option's index by question id. An unanswered question has no entry. */
export type ExamAnswers = Record<string, number>;

export interface AttemptSummary {
  id: string;
  stateCode: StateCode;
  source: QuestionSource;
  status: 'running' | 'finished' | 'abandoned';
  startedAt: string;
  deadlineAt: string;
  finishedAt: string | null;
  updatedAt: string;
  questionCount: number;
  score: number;
  isPassed: boolean;
}

export interface ExamAttempt extends AttemptSummary {
  paper: ExamPaper;
  answers: ExamAnswers;
}

export interface PaperQuestion extends Question {
  /** The position in the paper, from 1. */
  number: number;
  areaName: string;
}

export function listPaperQuestions(paper: ExamPaper): PaperQuestion[] {
  return paper.areas
    .flatMap(area => area.questions.map(question => ({ ...question, areaName: area.name })))
    .map((question, index) => ({ ...question, number: index + 1 }));
}

export function getOutcome(question: Question, answers: ExamAnswers) {
  const chosenIndex = answers[question.id];
  if (chosenIndex === undefined) {
    return 'unanswered';
  }
  return chosenIndex === question.correctIndex ? 'correct' : 'wrong';
}

/** The questions that are answered wrongly or not at all. */
export function listMistakes(paper: ExamPaper, answers: ExamAnswers): PaperQuestion[] {
  return listPaperQuestions(paper).filter(question => getOutcome(question, answers) !== 'correct');
}

export interface AreaScore {
  name: string;
  score: number;
  questionCount: number;
  minCorrect: number;
  isPassed: boolean;
}

export interface Grade {
  score: number;
  isTotalReached: boolean;
  isPassed: boolean;
  areas: AreaScore[];
}

export function gradePaper(paper: ExamPaper, answers: ExamAnswers): Grade {
  const areas = paper.areas.map(({ name, minCorrect, questions }) => {
    const score = questions.filter(question => getOutcome(question, answers) === 'correct').length;
    const questionCount = questions.length;
    return { name, score, questionCount, minCorrect, isPassed: score >= minCorrect };
  });
  const score = sumBy(areas, area => area.score);
  const isTotalReached = score >= paper.minCorrectTotal;
  const isPassed = isTotalReached && areas.every(area => area.isPassed);
  return { score, isTotalReached, isPassed, areas };
}

export function getRemainingSeconds(deadlineAt: string, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(deadlineAt) - now.getTime()) / 1000));
}

/** Minutes and seconds, such as `119:05`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
