import { useLocale } from '../../hooks/useLocale';
import type { SimulationPlan } from '../../services/exam/simulation';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { ListCard } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { CountRow } from './CountRow';
import { UnfilledAreasNotice } from './UnfilledAreasNotice';

export function SimulationBriefing({ plan }: { plan: SimulationPlan }) {
  const { t, formatNumber, formatQuantity } = useLocale();
  const { format, pool, unfilledAreas } = plan;
  const minCorrectPerArea = Math.max(...format.areas.map(area => area.minCorrect));
  const differences = [
    format.extraPart && t(`exam.intro.extraParts.${format.extraPart}`),
    format.hasMultipleAnswers && t('exam.intro.multipleAnswers'),
  ].filter(Boolean);
  return (
    <ScrollContent>
      <Card>
        <Column>
          <AppText variant="overline">{t(`exam.sources.${pool.source}`)}</AppText>
          <AppText role="heading" variant="heading">
            {t(`regions.names.${format.stateCode}`)}
          </AppText>
        </Column>
        <FigureStrip
          figures={[
            { label: t('exam.intro.questions'), value: formatNumber(format.questionCount) },
            { label: t('exam.intro.time'), value: formatQuantity(format.minutes, 'min') },
            { label: t('exam.intro.passMark'), value: formatNumber(format.minCorrectTotal) },
          ]}
        />
        <Divider />
        <AppText>
          {minCorrectPerArea > 0
            ? t('exam.intro.areaRule', { total: format.minCorrectTotal, area: minCorrectPerArea })
            : t('exam.intro.totalRule', { total: format.minCorrectTotal })}
        </AppText>
      </Card>
      {format.unconfirmedPart && (
        <Callout
          tone="warning"
          title={t(`exam.intro.unconfirmed.${format.unconfirmedPart}`)}
          message={t('exam.intro.unconfirmedMessage')}
        />
      )}
      <UnfilledAreasNotice areaNames={unfilledAreas} />
      {differences.length > 0 && (
        <Callout tone="info" title={t('exam.intro.realExam')} message={differences.join(' ')} />
      )}
      <Callout
        tone="neutral"
        icon="timer-outline"
        title={t('exam.intro.conditions')}
        message={`${t('exam.intro.noAnswers')} ${t('exam.intro.clockRuns')}`}
      />
      <Section title={t('exam.intro.areas')}>
        <ListCard>
          {format.areas.map(area => (
            <CountRow key={area.name} title={area.name} count={area.questionCount} />
          ))}
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
