import { Image, View } from 'react-native';
import type { PreparedPhoto } from '../../domain/catchForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { Touchable } from '../common/Touchable';

/** While `photo` is being prepared, an empty frame keeps the layout in place. */
export function ScannedPhoto({ photo }: { photo?: PreparedPhoto }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const { files } = useRuntime();
  if (!photo) {
    return <View style={styles.frame} />;
  }
  const uri = files.getImageUri(photo.photoPath);
  return (
    <Touchable
      aria-label={t('catches.photo.enlarge')}
      onPress={() => navigation.navigate('ImageViewer', { uri, label: t('scanner.photo') })}
    >
      <Image source={{ uri }} fadeDuration={0} style={styles.frame} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    aspectRatio: 2.4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
