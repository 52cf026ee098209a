import { getDeviceDate } from '../../domain/localTime';
import type { StateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { joinParts } from '../../i18n/phrases';
import type { CatalogStatus } from '../../services/exam/catalogImport';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';

interface CatalogStatusViewProps {
  stateCode: StateCode;
  status: CatalogStatus;
  onRemove(): void;
}

function useStatusText({ importedCatalog, officialCount }: CatalogStatus) {
  const { t, formatDate, formatNumber } = useLocale();
  const formatCount = (count: number) =>
    t('exam.questionCount', { count, number: formatNumber(count) });
  if (importedCatalog) {
    const date = formatDate(getDeviceDate(new Date(importedCatalog.importedAt)), 'medium');
    return {
      title: importedCatalog.fileName,
      message: [
        formatCount(importedCatalog.questions.length),
        t('exam.catalog.importedOn', { date }),
      ].join('\n'),
    };
  }
  return officialCount > 0
    ? { title: t('exam.sources.official'), message: formatCount(officialCount) }
    : { title: t('exam.catalog.introTitle'), message: t('exam.catalog.introMessage') };
}

export function CatalogStatusView({ stateCode, status, onRemove }: CatalogStatusViewProps) {
  const { t } = useLocale();
  const { title, message } = useStatusText(status);
  return (
    <>
      <Card>
        <Column gap="xs">
          <AppText variant="overline">{t(`regions.names.${stateCode}`)}</AppText>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </Column>
        {status.importedCatalog && (
          <Button
            variant="danger"
            icon="delete-outline"
            label={t('exam.catalog.remove')}
            onPress={onRemove}
          />
        )}
      </Card>
      <Section title={t('exam.catalog.format')}>
        <AppText variant="secondary">{t('exam.catalog.formatMessage')}</AppText>
        <ListCard>
          <ListRow title={t('exam.catalog.columns.area')} subtitle={joinParts(status.areaNames)} />
          {(['question', 'options', 'correct'] as const).map(column => (
            <ListRow
              key={column}
              title={t(`exam.catalog.columns.${column}`)}
              subtitle={t(`exam.catalog.columnHints.${column}`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
