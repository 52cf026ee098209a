import {
  formatDuration,
  gradePaper,
  type ExamAttempt,
  type Grade,
} from '../../domain/exam/attempt';
import { useLocale } from '../../hooks/useLocale';
import { formatProgress, formatShare } from '../../i18n/examPhrases';
import type { Locale } from '../../i18n/locale';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { ListCard } from '../common/ListRow';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { AreaBar } from './AreaBar';
import { ScoreCard } from './ScoreCard';

function formatReason({ t }: Locale, grade: Grade, minCorrectTotal: number): string {
  const failedAreaCount = grade.areas.filter(area => !area.isPassed).length;
  return [
    grade.isPassed && t('exam.result.passedReason'),
    !grade.isTotalReached && t('exam.result.totalShort', { count: minCorrectTotal - grade.score }),
    failedAreaCount > 0 && t('exam.result.areasShort', { count: failedAreaCount }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ResultSummary({ attempt }: { attempt: ExamAttempt }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { paper, questionCount, startedAt, deadlineAt, finishedAt } = attempt;
  const grade = gradePaper(paper, attempt.answers);
  const color = grade.isPassed ? 'success' : 'error';
  const score = formatShare(locale, grade.score, questionCount);
  const durationMs = Date.parse(finishedAt ?? deadlineAt) - Date.parse(startedAt);
  return (
    <>
      <ScoreCard
        gauge={{
          fraction: grade.score / questionCount,
          text: formatProgress(locale, grade.score, questionCount),
          accessibilityLabel: score,
          color,
        }}
        overline={t(`exam.sources.${attempt.source}`)}
        title={t(grade.isPassed ? 'exam.outcomes.passed' : 'exam.outcomes.failed')}
        titleColor={color}
        figures={[
          { label: t('exam.result.score'), value: score },
          { label: t('exam.result.needed'), value: formatNumber(paper.minCorrectTotal) },
          { label: t('exam.intro.time'), value: formatDuration(Math.round(durationMs / 1000)) },
        ]}
        message={formatReason(locale, grade, paper.minCorrectTotal)}
      />
      {finishedAt === deadlineAt && (
        <Callout tone="neutral" icon="timer-outline" title={t('exam.result.timedOut')} />
      )}
      <Section title={t('exam.intro.areas')}>
        <ListCard>
          {grade.areas.map(area => (
            <AreaBar
              key={area.name}
              name={area.name}
              value={formatShare(locale, area.score, area.questionCount)}
              fraction={area.score / area.questionCount}
              color={area.isPassed ? 'success' : 'error'}
            >
              {!area.isPassed && (
                <Row>
                  <Badge
                    tone="error"
                    icon="alert-circle-outline"
                    label={t('exam.result.belowMinimum', { minimum: area.minCorrect })}
                  />
                </Row>
              )}
            </AreaBar>
          ))}
        </ListCard>
      </Section>
    </>
  );
}
