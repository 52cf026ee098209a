import type { RuleSource, SpeciesRule } from '../domain/speciesRule';
import type { Locale } from './locale';

export function formatLengthRange(locale: Locale, minCm: number, maxCm: number): string {
  return `${locale.formatNumber(minCm)}–${locale.formatLength(maxCm)}`;
}

/** "min. 50 cm", "max. 90 cm" or "50–90 cm"; null without a size limit. */
export function formatSizeLimits(locale: Locale, rule: SpeciesRule): string | null {
  const { t, formatLength } = locale;
  const { minSizeCm, maxSizeCm } = rule;
  if (minSizeCm === null) {
    return maxSizeCm === null
      ? null
      : t('species.rule.maximumSize', { size: formatLength(maxSizeCm) });
  }
  return maxSizeCm === null
    ? t('species.rule.minimumSize', { size: formatLength(minSizeCm) })
    : formatLengthRange(locale, minSizeCm, maxSizeCm);
}

/** In grams below 1 kg. */
export function formatSpeciesWeight(locale: Locale, weightKg: number): string {
  return weightKg < 1
    ? locale.formatWeight(weightKg * 1000)
    : locale.formatQuantity(weightKg, 'kg');
}

export function formatLawDate({ t, formatDate }: Locale, { lawVersionDate }: RuleSource): string {
  return lawVersionDate
    ? t('species.rule.lawDate', { date: formatDate(lawVersionDate, 'numeric') })
    : t('species.rule.noLawDate');
}
