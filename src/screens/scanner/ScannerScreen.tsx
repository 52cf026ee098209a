import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { NoticeStrip } from '../../components/common/NoticeStrip';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { FramingGuide } from '../../components/scanner/FramingGuide';
import { ScannedPhoto } from '../../components/scanner/ScannedPhoto';
import { ScanOutcome } from '../../components/scanner/ScanOutcome';
import { ScanProgress } from '../../components/scanner/ScanProgress';
import { toStateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useCurrentJurisdiction, useTripJurisdiction } from '../../hooks/useRules';
import { useScanPhoto } from '../../hooks/useScanner';
import { useGermanHomeState } from '../../hooks/useSettings';
import { getAuthorityNotice } from '../../i18n/rulePhrases';
import type { CatchEditorParams, ScreenProps } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { SPACING } from '../../theme/tokens';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const { state, prepare, galleryPick, reset, releaseOwnership } = useScanPhoto();
  const photo = state.status === 'prepared' ? state.photo : null;
  const tripJurisdiction = useTripJurisdiction();
  const currentJurisdiction = useCurrentJurisdiction(tripJurisdiction);
  const homeState = useGermanHomeState();
  const jurisdiction = route.params?.stateCode ?? currentJurisdiction ?? undefined;
  const stateCode = toStateCode(jurisdiction ?? tripJurisdiction ?? homeState);

  function pickFromGallery() {
    galleryPick.run(undefined, { onError: () => showSnackbar(t('scanner.galleryFailed')) });
  }

  /** The editor replaces the scanner, so that saving returns to where the scan began. */
  function openEditor(params: CatchEditorParams) {
    releaseOwnership();
    navigation.replace('CatchEditor', {
      ...params,
      stateCode: jurisdiction,
      photo: photo ?? undefined,
    });
  }

  const header = (
    <View style={styles.header}>
      <StackHeader
        exit="close"
        title={t('scanner.title')}
        actions={
          state.status !== 'none' && (
            <IconButton
              icon="camera-retake-outline"
              label={t('scanner.newPhoto')}
              onPress={reset}
            />
          )
        }
      />
      <NoticeStrip message={t('scanner.betaNotice')} />
    </View>
  );

  if (state.status === 'none') {
    return (
      <Screen header={header}>
        <CameraCapture
          isActive={isFocused && !galleryPick.isPending}
          guide={<FramingGuide />}
          onCapture={prepare}
          onPickFromGallery={pickFromGallery}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} notice={getAuthorityNotice(t, stateCode)}>
      <ScrollContent>
        {state.status === 'preparing' ? (
          <>
            <ScannedPhoto />
            <ScanProgress />
          </>
        ) : (
          <>
            {photo && <ScannedPhoto photo={photo} />}
            <ScanOutcome
              photo={photo}
              stateCode={stateCode}
              onChangeState={selectedCode => navigation.setParams({ stateCode: selectedCode })}
              chosenSpeciesId={route.params?.chosenSpeciesId}
              onUse={(speciesId, scannerConfidence) => openEditor({ speciesId, scannerConfidence })}
              onPickManually={() => openEditor({ shouldPickSpecies: true })}
            />
            <Button icon="camera-retake-outline" label={t('scanner.scanAgain')} onPress={reset} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.sm } });
