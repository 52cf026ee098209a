import { Image, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { THUMBNAIL_SIZE } from '../species/SpeciesPicture';

interface QuestionPictureProps {
  imageRef: string;
  isThumbnail?: boolean;
}

/** The label is the same for all pictures, so that it never gives away the answer. */
export function QuestionPicture({ imageRef, isThumbnail }: QuestionPictureProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const uri = useRuntime().assets.getImageUri(imageRef);
  return (
    <View
      accessible
      role="img"
      aria-label={t('exam.picture')}
      style={[styles.plate, isThumbnail ? styles.thumbnail : styles.wide]}
    >
      <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={styles.image} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plate: { backgroundColor: colors.illustrationBackground },
  wide: { aspectRatio: 2, padding: SPACING.sm, borderRadius: RADIUS.card },
  thumbnail: { ...THUMBNAIL_SIZE, padding: SPACING.xs, borderRadius: RADIUS.thumbnail },
  image: { width: '100%', height: '100%' },
}));
