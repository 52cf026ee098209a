import { toStudyArea, type QuestionSource } from '../domain/exam/question';
import type { Locale } from './locale';

/** A catalog's areas keep their own, German names. */
export function formatAreaName({ t }: Locale, areaKey: string, source: QuestionSource): string {
  const studyArea = source === 'practice' ? toStudyArea(areaKey) : null;
  return studyArea ? t(`exam.areas.${studyArea}`) : areaKey;
}

/** "1 of 180". */
export function formatShare({ t, formatNumber }: Locale, part: number, total: number): string {
  return t('exam.share', { part: formatNumber(part), total: formatNumber(total) });
}

/** Rounds down, so that 100 % means that every card is learned. */
export function formatProgress({ formatQuantity }: Locale, part: number, total: number): string {
  return total === 0 ? '–' : formatQuantity(Math.floor((100 * part) / total), '%');
}
