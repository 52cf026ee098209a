import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDataAction } from '../../hooks/useData';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import type { CameraHandle } from '../../platform/views';
import { discardFiles } from '../../services/photoFiles';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { PermissionButton } from '../common/PermissionNotice';
import { LoadingState } from '../common/QueryFallback';
import { Touchable } from '../common/Touchable';

interface CameraCaptureProps {
  isActive: boolean;
  /** Receives the path of a temporary file and must delete it. */
  onCapture(imagePath: string): void;
  onPickFromGallery(): void;
  /** Drawn over the viewfinder. */
  guide?: ReactNode;
}

function Viewfinder({
  isActive,
  onCapture,
  onPickFromGallery,
  guide,
  onUnavailable,
}: CameraCaptureProps & { onUnavailable(): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { CameraView } = useRuntime();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useDataAction([], async ({ files }, camera: CameraHandle) => {
    const imagePath = await camera.capturePhoto();
    // Nothing receives a photo that arrives after the viewfinder has unmounted.
    if (!cameraRef.current) {
      await discardFiles(files, [imagePath]);
    }
    return imagePath;
  });

  function takePhoto() {
    if (cameraRef.current) {
      capture.run(cameraRef.current, { onSuccess: imagePath => onCapture(imagePath) });
    }
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <View style={StyleSheet.absoluteFill}>
          <CameraView
            ref={cameraRef}
            isActive={isActive}
            isTorchOn={isTorchOn}
            onReady={setCapabilities}
            onUnavailable={onUnavailable}
          />
        </View>
        {guide}
        {capture.error && <Callout tone="error" title={t('common.camera.captureFailed')} />}
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="round"
          icon="image-outline"
          label={t('common.camera.gallery')}
          onPress={onPickFromGallery}
        />
        <Touchable
          aria-label={t('common.camera.shutter')}
          disabled={!capabilities || capture.isPending}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        {capabilities?.hasTorch ? (
          <IconButton
            variant="round"
            icon="flashlight"
            label={t('common.camera.torch')}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
    </>
  );
}

/** Asks for the permission when it mounts. The gallery stays available in every state. */
export function CameraCapture(props: CameraCaptureProps) {
  const { t } = useLocale();
  const { status, request } = usePermission('camera');
  const [hasAsked, setHasAsked] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    void Promise.allSettled([request()]).then(() => setHasAsked(true));
  }, [request]);

  if (status === 'granted' && !isUnavailable) {
    return <Viewfinder {...props} onUnavailable={() => setIsUnavailable(true)} />;
  }
  if (!hasAsked) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t(isUnavailable ? 'common.camera.unavailableTitle' : 'common.permission.camera.title')}
      message={t(
        isUnavailable ? 'common.camera.unavailableMessage' : 'common.permission.camera.message',
      )}
    >
      <Button
        variant="primary"
        icon="image-outline"
        label={t('common.camera.gallery')}
        onPress={props.onPickFromGallery}
      />
      {isUnavailable ? (
        <Button icon="refresh" label={t('common.retry')} onPress={() => setIsUnavailable(false)} />
      ) : (
        <PermissionButton kind="camera" />
      )}
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.scrim,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.lg,
  },
  shutter: {
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.primaryText,
  },
  shutterDisc: {
    width: 62,
    height: 62,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  spacer: { width: TOUCH_TARGET },
}));
