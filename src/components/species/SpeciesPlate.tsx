import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getSpeciesPicturePath } from '../../domain/species';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesPlateProps {
  speciesId: string;
  variant: 'detail' | 'features';
  style?: StyleProp<ViewStyle>;
}

/** A full-width picture that opens in the image viewer. */
export function SpeciesPlate({ speciesId, variant, style }: SpeciesPlateProps) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const name = useSpeciesNames()(speciesId);
  const uri = useRuntime().assets.getImageUri(getSpeciesPicturePath(speciesId, variant));
  return (
    <Touchable
      aria-label={
        variant === 'features'
          ? t('species.detail.enlargeFeatures')
          : t('species.detail.enlargePicture', { species: name })
      }
      onPress={() => navigation.navigate('ImageViewer', { uri, label: name, isIllustration: true })}
    >
      <SpeciesPicture speciesId={speciesId} variant={variant} style={style} />
      <View style={styles.icon}>
        <Icon name="arrow-expand" size={18} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, opacity: 0.55 },
});
