import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={colors[color]} />
    </View>
  );
}
