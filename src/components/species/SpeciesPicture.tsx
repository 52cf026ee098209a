import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { getSpeciesPicturePath, type SpeciesPictureVariant } from '../../domain/species';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';

interface SpeciesPictureProps {
  speciesId: string;
  /** `list` is a thumbnail; the others fill the width. */
  variant?: SpeciesPictureVariant;
  /** Without it the picture is decorative. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const THUMBNAIL_SIZE = { width: 84, height: 56 };

export function SpeciesPicture({
  speciesId,
  variant = 'list',
  accessibilityLabel,
  style,
}: SpeciesPictureProps) {
  const styles = useStyles();
  const uri = useRuntime().assets.getImageUri(getSpeciesPicturePath(speciesId, variant));
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      style={[styles.plate, variant === 'list' ? styles.thumbnail : styles.wide, style]}
    >
      <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={styles.image} />
    </View>
  );
}

/** The round picture of an empty state. */
export function SpeciesMedallion({ speciesId }: { speciesId: string }) {
  return <SpeciesPicture speciesId={speciesId} variant="detail" style={useStyles().medallion} />;
}

const useStyles = createThemedStyles(colors => ({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.illustrationBackground,
  },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: RADIUS.thumbnail },
  wide: { width: '100%', aspectRatio: 2, borderRadius: RADIUS.card },
  medallion: { width: '62%', maxWidth: 200, aspectRatio: 1, borderRadius: RADIUS.pill },
  image: { width: '94%', height: '94%' },
}));
