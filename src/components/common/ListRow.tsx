import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of `value`. */
  picker?: ReactNode;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?(): void;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  isSelected,
  ...props
}: ListRowProps) {
  const isOption = isSelected !== undefined;
  const hasPicker = props.picker !== undefined;
  const content = (
    <>
      {props.leading ?? (icon && <Icon name={icon} size={22} color="onSurfaceMuted" />)}
      <View style={styles.body}>
        <Column style={[styles.text, hasPicker && styles.pickerText]}>
          <AppText variant="bodyStrong" color={isSelected ? 'primaryText' : 'onSurface'}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </Column>
        {value ? <AppText color="onSurfaceVariant">{value}</AppText> : null}
        {props.picker}
      </View>
      {isSelected && <Icon name="check" size={22} color="primaryText" />}
      {props.trailing ??
        (onPress && !isOption && <Icon name="chevron-right" size={22} color="onSurfaceMuted" />)}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, hasPicker && styles.pickerRow]}>{content}</View>;
  }
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card with a divider between its rows. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pickerRow: { paddingVertical: SPACING.xs / 2 },
  pickerText: { paddingVertical: SPACING.sm - 2 },
  text: { flexGrow: 1, flexShrink: 1 },
  // A value or picker that does not fit beside the title moves below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  card: { gap: 0, paddingVertical: 0 },
});
