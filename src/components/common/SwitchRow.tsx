import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        // The native Switch ignores `aria-label`.
        <Switch
          accessibilityLabel={rowProps.title}
          hitSlop={12}
          value={isOn}
          onValueChange={onChange}
        />
      }
    />
  );
}
