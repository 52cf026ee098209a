import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import type { FormPhoto } from '../../domain/catchForm';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import type { usePhotoImport } from '../../hooks/usePhotoImport';
import { useRuntime } from '../../hooks/useRuntime';
import { getStoredPhotoPaths } from '../../services/photoFiles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { CameraCapture } from '../camera/CameraCapture';
import { AppModal } from '../common/AppModal';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/ScreenHeader';
import { Column, Row } from '../common/Stack';
import { FieldError } from '../common/TextField';

function PhotoPreview({ photo }: { photo: FormPhoto }) {
  const { files } = useRuntime();
  const { t } = useLocale();
  const { photoPath } =
    photo.kind === 'stored' ? getStoredPhotoPaths(files, photo.fileName) : photo;
  return (
    <Image
      accessibilityLabel={t('catches.photo.label')}
      source={{ uri: files.getImageUri(photoPath) }}
      style={styles.photo}
    />
  );
}

interface PhotoFieldProps {
  control: CatchFormControl;
  photoImport: ReturnType<typeof usePhotoImport>;
}

export const PhotoField = memo(function PhotoField({ control, photoImport }: PhotoFieldProps) {
  const { t } = useLocale();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const camera = useModal();

  function importPhoto(capturedPath: string | null) {
    photoImport.run(capturedPath, {
      onSuccess: prepared =>
        prepared && onChange({ kind: 'prepared', ...prepared } satisfies FormPhoto),
    });
  }

  const pickFromGallery = () => importPhoto(null);

  function handleCapture(imagePath: string) {
    camera.close();
    importPhoto(imagePath);
  }

  return (
    <Column gap="xs">
      {photo ? (
        <View>
          <PhotoPreview photo={photo} />
          <Row style={styles.photoActions}>
            <IconButton
              variant="overlay"
              icon="camera-outline"
              label={t('catches.photo.replaceWithCamera')}
              onPress={camera.open}
            />
            <IconButton
              variant="overlay"
              icon="image-outline"
              label={t('catches.photo.replaceFromGallery')}
              onPress={pickFromGallery}
            />
            <IconButton
              variant="overlay"
              icon="trash-can-outline"
              label={t('catches.photo.remove')}
              onPress={() => onChange(null)}
            />
          </Row>
        </View>
      ) : (
        <Row gap="md">
          <Button
            isFlexible
            icon="camera-outline"
            label={t('catches.photo.take')}
            onPress={camera.open}
            style={styles.button}
          />
          <Button
            isFlexible
            icon="image-outline"
            label={t('common.camera.gallery')}
            isBusy={photoImport.isPending}
            onPress={pickFromGallery}
            style={styles.button}
          />
        </Row>
      )}
      <FieldError message={photoImport.error ? t('catches.photo.unreadable') : undefined} />
      <AppModal label={t('common.camera.title')} entrance="fade" {...camera.modalProps}>
        <Screen
          header={
            <StackHeader title={t('common.camera.title')} exit="close" onExit={camera.close} />
          }
        >
          <CameraCapture
            isActive={camera.modalProps.isVisible}
            onCapture={handleCapture}
            onPickFromGallery={() => camera.close(pickFromGallery)}
          />
        </Screen>
      </AppModal>
    </Column>
  );
});

const styles = StyleSheet.create({
  button: { flexBasis: 0, minHeight: 64 },
  photo: { width: '100%', aspectRatio: 2.4, borderRadius: RADIUS.card },
  photoActions: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
