import { useLocale } from '../../hooks/useLocale';
import type { ExamOverview } from '../../services/exam/examOverview';
import { AppText } from '../common/AppText';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface QuestionSourceSectionProps {
  overview: ExamOverview;
  onPreferPractice(prefersPractice: boolean): void;
  onOpenCatalog(): void;
}

export function QuestionSourceSection({
  overview,
  onPreferPractice,
  onOpenCatalog,
}: QuestionSourceSectionProps) {
  const { t } = useLocale();
  const { source, catalogSource } = overview;
  return (
    <Section title={t('exam.home.questions')}>
      {source === 'practice' && (
        <AppText variant="secondary">{t('exam.home.practiceNote')}</AppText>
      )}
      <ListCard>
        {catalogSource &&
          [catalogSource, 'practice' as const].map(option => (
            <ListRow
              key={option}
              title={t(`exam.sources.${option}`)}
              isSelected={option === source}
              onPress={() => onPreferPractice(option === 'practice')}
            />
          ))}
        <ListRow
          icon="file-import-outline"
          title={t(
            catalogSource === 'imported' ? 'exam.home.manageCatalog' : 'exam.catalog.import',
          )}
          onPress={onOpenCatalog}
        />
      </ListCard>
    </Section>
  );
}
