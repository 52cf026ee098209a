import type { ProgressSummary } from '../../domain/exam/cardProgress';
import { useLocale } from '../../hooks/useLocale';
import { formatProgress, formatShare } from '../../i18n/examPhrases';
import type { ExamOverview } from '../../services/exam/examOverview';
import { ScoreCard } from './ScoreCard';

function getLevel({ seenCount, learnedFraction }: ProgressSummary) {
  if (seenCount === 0) return 'start';
  if (learnedFraction < 0.3) return 'begun';
  return learnedFraction < 0.75 ? 'halfway' : 'advanced';
}

export function ReadinessCard({ overview }: { overview: ExamOverview }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { total, source, attempts } = overview;
  const lastAttempt = attempts.find(attempt => attempt.status === 'finished');
  const percent = formatProgress(locale, total.learnedCount, total.cardCount);
  return (
    <ScoreCard
      gauge={{
        fraction: total.learnedFraction,
        text: percent,
        accessibilityLabel: t('exam.home.progress', { percent }),
      }}
      overline={t(`exam.sources.${source}`)}
      title={t(`exam.home.levels.${getLevel(total)}`)}
      figures={[
        {
          label: t('exam.home.learned'),
          value: formatShare(locale, total.learnedCount, total.cardCount),
        },
        { label: t('exam.home.seen'), value: formatNumber(total.seenCount) },
      ]}
      message={
        lastAttempt
          ? t(`exam.home.lastSimulation.${lastAttempt.isPassed ? 'passed' : 'failed'}`, {
              score: formatShare(locale, lastAttempt.score, lastAttempt.questionCount),
            })
          : t('exam.home.learnedRule')
      }
    />
  );
}
