import type { Conditions } from '../../domain/conditions';
import type { IconName } from '../common/Icon';

export const CONDITION_ICONS: Record<Conditions[keyof Conditions], IconName> = {
  rising: 'arrow-top-right',
  stable: 'arrow-right',
  falling: 'arrow-bottom-right',
  fallingFast: 'arrow-down',
  calm: 'minus',
  light: 'wave',
  strong: 'waves',
  storm: 'weather-windy',
  clear: 'weather-sunny',
  cloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
};
