import { Image, StyleSheet } from 'react-native';
import { CatchFacts } from '../../components/catches/CatchFacts';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureStrip } from '../../components/common/FigureStrip';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { Column, Row } from '../../components/common/Stack';
import { Touchable } from '../../components/common/Touchable';
import { LegalCheck } from '../../components/rules/LegalCheck';
import { SpeciesPicture } from '../../components/species/SpeciesPicture';
import { getCatchDateTime, type Catch, type LoggedCatch } from '../../domain/catch';
import { getDatePart, getTimePart } from '../../domain/localTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatch, useDeleteCatch } from '../../hooks/useCatches';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';
import type { ScreenProps } from '../../navigation/routes';
import { getStoredPhotoPaths } from '../../services/photoFiles';
import { showSnackbar } from '../../stores/snackbarStore';
import { RADIUS } from '../../theme/tokens';

function CatchPhoto({ record }: { record: Catch }) {
  const navigation = useAppNavigation();
  const { files } = useRuntime();
  const { t } = useLocale();
  if (record.photoFileName === null) {
    return <SpeciesPicture speciesId={record.speciesId} variant="detail" />;
  }
  const uri = files.getImageUri(getStoredPhotoPaths(files, record.photoFileName).photoPath);
  const label = t('catches.photo.label');
  return (
    <Touchable
      aria-label={t('catches.photo.enlarge')}
      onPress={() => navigation.navigate('ImageViewer', { uri, label })}
    >
      <Image accessibilityLabel={label} source={{ uri }} style={styles.photo} />
    </Touchable>
  );
}

function CatchDetails({ record }: { record: LoggedCatch }) {
  const navigation = useAppNavigation();
  const { t, formatDate, formatLength, formatWeight } = useLocale();
  const { speciesId, lengthCm, weightG } = record;
  const speciesName = useSpeciesNames()(speciesId);
  const dateTime = getCatchDateTime(record);
  const deletion = useDeleteCatch();
  const deleteDialog = useModal();
  const isCompact = useIsCompactLayout();

  function deleteRecord() {
    deletion.run(record, {
      onSuccess() {
        showSnackbar(t('catches.deleted'));
        navigation.goBack();
      },
      onError: () => showSnackbar(t('common.actionFailed')),
    });
  }

  return (
    <ScrollContent>
      <CatchPhoto record={record} />
      <Column>
        <Row isWrapping style={styles.titleRow}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
            {speciesName}
          </AppText>
          {record.isPersonalBest && (
            <Badge tone="warning" icon="trophy" label={t('catches.personalBest')} />
          )}
        </Row>
        <AppText color="onSurfaceVariant">{formatDate(getDatePart(dateTime), 'full')}</AppText>
      </Column>
      <Card>
        <FigureStrip
          figures={[
            {
              label: t('catches.fields.length'),
              value: lengthCm === null ? '–' : formatLength(lengthCm),
            },
            {
              label: t('catches.fields.weight'),
              value: weightG === null ? '–' : formatWeight(weightG),
            },
            { label: t('catches.fields.time'), value: getTimePart(dateTime) },
          ]}
        />
      </Card>
      <CatchFacts record={record} />
      <Section title={t('catches.detail.rules')}>
        <LegalCheck
          speciesId={speciesId}
          lengthCm={lengthCm}
          date={getDatePart(dateTime)}
          jurisdiction={record.stateCode}
        />
      </Section>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('catches.detail.delete')}
        onPress={deleteDialog.open}
      />
      <ConfirmDialog
        {...deleteDialog.modalProps}
        title={t('catches.detail.deleteTitle')}
        message={t('catches.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteRecord}
      />
    </ScrollContent>
  );
}

export function CatchDetailScreen({ navigation, route }: ScreenProps<'CatchDetail'>) {
  const { catchId } = route.params;
  const { t } = useLocale();
  const query = useCatch(catchId);
  const editButton = query.data && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('CatchEditor', { catchId })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('catches.detail.title')} actions={editButton} />}>
      {query.data && <CatchDetails record={query.data} />}
      {query.data === undefined && <QueryFallback query={query} />}
      {query.data === null && (
        <EmptyState icon="fish-off" title={t('catches.detail.missingTitle')}>
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
});
