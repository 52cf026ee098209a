import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorValue } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';

export type IconName = MaterialDesignIconsIconName;

/** Icons are decorative: the control around one carries the label. Paper draws its icons with this too. */
export function renderIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: ColorValue;
}) {
  return <MaterialDesignIcons aria-hidden name={name as IconName} size={size} color={color} />;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'onSurface' }: IconProps) {
  return renderIcon({ name, size, color: useColors()[color] });
}

/** `count` copies of an icon side by side, as one text, which is cheaper than a view for each. */
export function RepeatedIcon({
  name,
  size,
  color,
  count,
}: Required<IconProps> & { count: number }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]}>
      {String.fromCodePoint(glyphMap[name]).repeat(count - 1)}
    </MaterialDesignIcons>
  );
}
