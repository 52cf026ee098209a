import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { getCatchDateTime, type Catch, type LoggedCatch } from '../../domain/catch';
import { getDatePart, getTimePart, type LocalDate } from '../../domain/localTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';
import type { Locale } from '../../i18n/locale';
import { formatRelativeDate, joinParts } from '../../i18n/phrases';
import { getStoredPhotoPaths } from '../../services/photoFiles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { SpeciesPicture, THUMBNAIL_SIZE } from '../species/SpeciesPicture';

function CatchThumbnail({ record }: { record: Catch }) {
  const { files } = useRuntime();
  const style = [styles.thumbnail, useIsCompactLayout() && styles.compactThumbnail];
  if (record.photoFileName === null) {
    return <SpeciesPicture speciesId={record.speciesId} style={style} />;
  }
  const uri = files.getImageUri(getStoredPhotoPaths(files, record.photoFileName).thumbnailPath);
  return <Image source={{ uri }} fadeDuration={0} style={style} />;
}

/** The time tells the fish of the current day apart. */
function formatCatchDate(locale: Locale, record: Catch, today: LocalDate): string {
  const dateTime = getCatchDateTime(record);
  const date = formatRelativeDate(locale, getDatePart(dateTime), today);
  return getDatePart(dateTime) === today ? `${date}, ${getTimePart(dateTime)}` : date;
}

interface CatchRowProps {
  record: LoggedCatch;
  today: LocalDate;
}

/** A write reloads every record, so the rows compare their values instead of their identity. */
function arePropsEqual(previous: CatchRowProps, next: CatchRowProps): boolean {
  return shallow(previous.record, next.record) && previous.today === next.today;
}

export const CatchRow = memo(function CatchRow({ record, today }: CatchRowProps) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const name = useSpeciesNames()(record.speciesId);
  const date = formatCatchDate(locale, record, today);
  const [mainFigure, secondFigure] = [
    record.lengthCm !== null && locale.formatLength(record.lengthCm),
    record.weightG !== null && locale.formatWeight(record.weightG),
  ].filter(figure => figure !== false);
  const bestLabel = record.isPersonalBest && locale.t('catches.personalBest');
  return (
    <Card
      accessibilityLabel={[name, mainFigure, secondFigure, date, record.spotName, bestLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('CatchDetail', { catchId: record.id })}
      style={styles.card}
    >
      <CatchThumbnail record={record} />
      <Column isFlexible>
        <Row style={styles.line}>
          <AppText variant="bodyStrong" style={styles.shrinking}>
            {name} {record.isPersonalBest && <Icon name="trophy" size={16} color="primaryText" />}
          </AppText>
          {mainFigure && <AppText variant="figure">{mainFigure}</AppText>}
        </Row>
        <Row style={styles.line}>
          <AppText variant="secondary" numberOfLines={1} style={styles.shrinking}>
            {joinParts([date, record.spotName])}
          </AppText>
          {secondFigure && <AppText variant="secondary">{secondFigure}</AppText>}
        </Row>
      </Column>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  thumbnail: { ...THUMBNAIL_SIZE, maxWidth: '26%', borderRadius: RADIUS.thumbnail },
  compactThumbnail: { width: 48, height: 48 },
  line: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
});
