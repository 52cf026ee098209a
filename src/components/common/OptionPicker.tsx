import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { createThemedStyles } from '../../theme/themeContext';
import { FONTS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Button } from './Button';
import { Chip, ChipLabel } from './Chip';
import { Column } from './Stack';
import { Sheet } from './Sheet';

interface OptionPickerProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  onChange(value: Value): void;
}

function getChipText<Value extends string>({
  options,
  value,
  placeholder,
  label,
}: OptionPickerProps<Value>) {
  return options.find(option => option.value === value)?.label ?? placeholder ?? label;
}

function renderItems(options: { value: string; label: string }[]) {
  return options.map(option => <Picker.Item key={option.value} {...option} />);
}

/** The iOS picker is an inline wheel, so it needs a sheet and a confirmation. */
function WheelPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const { t } = useLocale();
  const sheet = useModal();
  const [wheelValue, setWheelValue] = useState<Value>();
  const chipText = getChipText(props);

  function openSheet() {
    setWheelValue(value ?? options[0]?.value);
    sheet.open();
  }

  function confirmSelection() {
    sheet.close(() => wheelValue !== undefined && onChange(wheelValue));
  }

  return (
    <>
      <Chip
        hasMenu
        label={chipText}
        accessibilityLabel={`${label}: ${chipText}`}
        onPress={openSheet}
      />
      <Sheet title={label} {...sheet.modalProps}>
        <Column gap="md" style={styles.sheetContent}>
          <Picker
            testID="wheel"
            selectedValue={wheelValue}
            onValueChange={setWheelValue}
            itemStyle={styles.wheelItem}
          >
            {renderItems(options)}
          </Picker>
          <Button variant="primary" label={t('common.done')} onPress={confirmSelection} />
        </Column>
      </Sheet>
    </>
  );
}

/** The Android picker opens its own list, so it lies invisibly over the chip. */
function DialogPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const chipText = getChipText(props);
  return (
    <View style={styles.touchTarget}>
      <View aria-hidden>
        <ChipLabel hasMenu label={chipText} />
      </View>
      <Picker<Value | null>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={selectedValue => selectedValue && onChange(selectedValue)}
        style={styles.invisiblePicker}
      >
        {renderItems(value === null ? [{ value: '', label: chipText }, ...options] : options)}
      </Picker>
    </View>
  );
}

/** A chip that opens the system's picker. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

const useStyles = createThemedStyles(colors => ({
  sheetContent: { padding: SPACING.lg, paddingTop: 0 },
  wheelItem: { fontFamily: FONTS.medium, color: colors.onSurface },
  touchTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  invisiblePicker: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    opacity: 0,
    color: colors.onSurface,
    backgroundColor: colors.surface,
  },
}));
