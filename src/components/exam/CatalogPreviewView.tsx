import { SKIP_CAUSES } from '../../domain/exam/parseCatalog';
import { groupRefsByArea } from '../../domain/exam/question';
import { useLocale } from '../../hooks/useLocale';
import type { Locale } from '../../i18n/locale';
import type { CatalogPreview } from '../../services/exam/catalogImport';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { ListCard } from '../common/ListRow';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { CountRow } from './CountRow';
import { UnfilledAreasNotice } from './UnfilledAreasNotice';

const MAX_LISTED_LINE_COUNT = 20;

function formatLines({ t, formatNumber }: Locale, lines: number[]): string {
  const listedLines = lines.slice(0, MAX_LISTED_LINE_COUNT).join(', ');
  const remainingCount = lines.length - MAX_LISTED_LINE_COUNT;
  return t('exam.catalog.lines', {
    count: lines.length,
    lines:
      remainingCount > 0
        ? t('exam.catalog.moreLines', { lines: listedLines, number: formatNumber(remainingCount) })
        : listedLines,
  });
}

interface CatalogPreviewViewProps {
  preview: CatalogPreview;
  isReplacing: boolean;
}

export function CatalogPreviewView({ preview, isReplacing }: CatalogPreviewViewProps) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { questions, skippedRows } = preview;
  const skipGroups = SKIP_CAUSES.map(cause => ({
    cause,
    lines: skippedRows.filter(row => row.cause === cause).map(row => row.line),
  })).filter(group => group.lines.length > 0);
  return (
    <>
      <Card>
        <Column>
          <AppText variant="overline">{t(`regions.names.${preview.stateCode}`)}</AppText>
          <AppText role="heading" variant="heading">
            {preview.fileName}
          </AppText>
        </Column>
        <FigureStrip
          figures={[
            { label: t('exam.catalog.usable'), value: formatNumber(questions.length) },
            { label: t('exam.catalog.skipped'), value: formatNumber(skippedRows.length) },
          ]}
        />
      </Card>
      {questions.length === 0 ? (
        <Callout tone="error" title={t('exam.catalog.noneUsable')} />
      ) : (
        <>
          {isReplacing && <Callout tone="info" title={t('exam.catalog.replaceNote')} />}
          <UnfilledAreasNotice areaNames={preview.unfilledAreas} />
          <Section title={t('exam.home.areas')}>
            <ListCard>
              {[...groupRefsByArea(questions)].map(([areaKey, areaRefs]) => (
                <CountRow key={areaKey} title={areaKey} count={areaRefs.length} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
      {skipGroups.length > 0 && (
        <Section title={t('exam.catalog.skippedRows')}>
          <ListCard>
            {skipGroups.map(({ cause, lines }) => (
              <CountRow
                key={cause}
                title={t(`exam.catalog.skipCauses.${cause}`)}
                subtitle={formatLines(locale, lines)}
                count={lines.length}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
