import {
  findWeakestArea,
  type CardFilter,
  type ProgressSummary,
} from '../../domain/exam/cardProgress';
import { useLocale } from '../../hooks/useLocale';
import { formatAreaName, formatProgress, formatShare } from '../../i18n/examPhrases';
import { joinParts } from '../../i18n/phrases';
import type { ExamOverview } from '../../services/exam/examOverview';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { AreaBar } from './AreaBar';

interface StudySectionProps {
  overview: ExamOverview;
  onStudy(filter: CardFilter): void;
}

/** Until a card is learned, all areas tie and `findWeakestArea` returns the one seen least. */
function getNextStepReason({ seenCount, learnedCount }: ProgressSummary) {
  if (seenCount === 0) return 'firstArea';
  return learnedCount === 0 ? 'leastSeenArea' : 'weakestArea';
}

export function NextStepSection({ overview, onStudy }: StudySectionProps) {
  const locale = useLocale();
  const { t } = locale;
  const { areas, total, source } = overview;
  const weakestArea = findWeakestArea(areas);
  if (!weakestArea) {
    return null;
  }
  return (
    <Section title={t('exam.home.nextStep')}>
      <ListCard>
        <ListRow
          icon="target"
          title={formatAreaName(locale, weakestArea.areaKey, source)}
          subtitle={t(`exam.home.${getNextStepReason(total)}`)}
          onPress={() => onStudy({ areaKey: weakestArea.areaKey })}
        />
        {total.mistakeCount > 0 && (
          <ListRow
            icon="repeat"
            title={t('exam.home.mistakes')}
            subtitle={t('exam.home.mistakeCount', { count: total.mistakeCount })}
            onPress={() => onStudy({ isMistakesOnly: true })}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function AreaSection({ overview, onStudy }: StudySectionProps) {
  const locale = useLocale();
  const weakestArea = findWeakestArea(overview.areas);
  return (
    <Section title={locale.t('exam.home.areas')}>
      <ListCard>
        {overview.areas.map(area => {
          const { areaKey, learnedCount, cardCount } = area;
          const name = formatAreaName(locale, areaKey, overview.source);
          const value = joinParts([
            formatShare(locale, learnedCount, cardCount),
            formatProgress(locale, learnedCount, cardCount),
          ]);
          return (
            <Touchable
              key={areaKey}
              aria-label={`${name}, ${value}`}
              onPress={() => onStudy({ areaKey })}
            >
              <AreaBar
                hasChevron
                name={name}
                value={value}
                fraction={area.learnedFraction}
                color={area === weakestArea ? 'warning' : 'success'}
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}
