import { useState } from 'react';
import type { AttemptSummary } from '../../domain/exam/attempt';
import { getDeviceDate } from '../../domain/localTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { formatShare } from '../../i18n/examPhrases';
import { formatRelativeDate, joinParts } from '../../i18n/phrases';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const COLLAPSED_COUNT = 3;

const OUTCOME_ICONS = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
  abandoned: { name: 'minus-circle-outline', color: 'onSurfaceMuted' },
} as const;

function AttemptRow({ attempt }: { attempt: AttemptSummary }) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const date = formatRelativeDate(locale, getDeviceDate(new Date(attempt.startedAt)), useToday());
  const isFinished = attempt.status === 'finished';
  const outcome = !isFinished ? 'abandoned' : attempt.isPassed ? 'passed' : 'failed';
  return (
    <ListRow
      leading={<Icon {...OUTCOME_ICONS[outcome]} />}
      title={locale.t(`exam.outcomes.${outcome}`)}
      subtitle={joinParts([date, locale.t(`exam.sources.${attempt.source}`)])}
      {...(isFinished && {
        value: formatShare(locale, attempt.score, attempt.questionCount),
        onPress: () => navigation.navigate('SimulationResult', { attemptId: attempt.id }),
      })}
    />
  );
}

export function AttemptSection({ attempts }: { attempts: AttemptSummary[] }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: t(isExpanded ? 'exam.home.fewer' : 'common.all'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('exam.home.attempts')}
      action={attempts.length > COLLAPSED_COUNT ? toggleAction : undefined}
    >
      {attempts.length === 0 ? (
        <AppText variant="secondary">{t('exam.home.noAttempts')}</AppText>
      ) : (
        <ListCard>
          {(isExpanded ? attempts : attempts.slice(0, COLLAPSED_COUNT)).map(attempt => (
            <AttemptRow key={attempt.id} attempt={attempt} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
