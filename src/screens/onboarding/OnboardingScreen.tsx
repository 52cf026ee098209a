import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { BackupStatus } from '../../components/backup/BackupStatus';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ListCard, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { Column, Row } from '../../components/common/Stack';
import { NoticeCards } from '../../components/settings/NoticeCards';
import { SpeciesPicture } from '../../components/species/SpeciesPicture';
import { STATE_CODES, type RegionCode } from '../../domain/region';
import { useRestore } from '../../hooks/useBackup';
import { useLocale } from '../../hooks/useLocale';
import { useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

/** On a shorter screen, the picture would push the states out of view. */
const MIN_HEIGHT_FOR_PICTURE = 640;

function RegionStep({ onSelect }: { onSelect(code: RegionCode): void }) {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();
  const { height } = useWindowDimensions();
  const restore = useRestore({
    shouldRestoreSettings: true,
    // Whoever has made a backup has accepted the notices before.
    onRestored: () => updateSettings({ noticesAccepted: true }),
  });
  const renderChips = (codes: readonly RegionCode[]) => (
    <Row isWrapping style={styles.chips}>
      {codes.map(code => (
        <Chip
          key={code}
          label={t(`regions.names.${code}`)}
          onPress={() => !restore.isPending && onSelect(code)}
        />
      ))}
    </Row>
  );
  return (
    <Screen
      footer={
        <>
          <BackupStatus operation="restore" status={restore} />
          <Button
            variant="text"
            icon="backup-restore"
            label={t('backup.restore.action')}
            isBusy={restore.isPending}
            onPress={restore.start}
          />
        </>
      }
    >
      <ScrollContent>
        {height >= MIN_HEIGHT_FOR_PICTURE && (
          <SpeciesPicture speciesId="pike" variant="detail" style={styles.hero} />
        )}
        <Column gap="xs" style={styles.block}>
          <AppText role="heading" variant="display" color="primaryText">
            {t('common.appName')}
          </AppText>
          <AppText color="onSurfaceVariant">{t('settings.onboarding.tagline')}</AppText>
        </Column>
        <Column gap="xs" style={styles.block}>
          <AppText role="heading" variant="heading">
            {t('settings.onboarding.regionTitle')}
          </AppText>
          <AppText variant="secondary">{t('settings.onboarding.regionMessage')}</AppText>
          {renderChips(STATE_CODES)}
        </Column>
        <Section title={t('settings.onboarding.mapOnly')}>{renderChips(['AT', 'CH'])}</Section>
      </ScrollContent>
      {restore.sheetProps && <RestoreSheet {...restore.sheetProps} />}
    </Screen>
  );
}

function NoticeStep({ homeState, onBack }: { homeState: RegionCode; onBack(): void }) {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen
      header={<StackHeader title={t('settings.onboarding.noticesTitle')} onExit={onBack} />}
      footer={
        <Button
          variant="primary"
          label={t('settings.onboarding.accept')}
          onPress={() => updateSettings({ homeState, noticesAccepted: true })}
        />
      }
    >
      <ScrollContent>
        <NoticeCards />
        <ListCard>
          <ListRow
            icon="home-map-marker"
            title={t('settings.homeState')}
            value={t(`regions.names.${homeState}`)}
            onPress={onBack}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

export function OnboardingScreen() {
  const [homeState, setHomeState] = useState<RegionCode>();
  return homeState ? (
    <NoticeStep homeState={homeState} onBack={() => setHomeState(undefined)} />
  ) : (
    <RegionStep onSelect={setHomeState} />
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 2.8, marginTop: SPACING.md },
  block: { marginTop: SPACING.sm },
  chips: { rowGap: 0 },
});
