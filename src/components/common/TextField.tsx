import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, useColors, useThemeName } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';

interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  inputStyle: TextInputProps['style'];
  isInvalid?: boolean;
  /** Drawn over the input, which fills the box so that a tap anywhere focuses it. */
  children: ReactNode;
}

function InputBox({ inputStyle, isInvalid, children, onFocus, onBlur, ...props }: InputBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        placeholderTextColor={colors.onSurfaceMuted}
        selectionColor={colors.primaryText}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={1.5}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputStyle]}
        {...props}
      />
      {children}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="label" color="error">
      {message}
    </AppText>
  ) : null;
}

interface TextFieldProps extends Omit<InputBoxProps, 'inputStyle' | 'isInvalid' | 'children'> {
  label: string;
  error?: string;
  /** Makes it a field for a figure, with large digits. */
  unit?: string;
}

export function TextField({ label, error, unit, ...props }: TextFieldProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="xs">
      <InputBox
        aria-label={label}
        accessibilityHint={unit}
        isInvalid={Boolean(error)}
        inputStyle={[
          styles.labelled,
          Boolean(unit) && [styles.figure, isCompact && styles.compactFigure],
          props.multiline && styles.multiline,
        ]}
        {...props}
      >
        <View aria-hidden style={styles.label}>
          <AppText variant="overline" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
        {unit ? (
          <View aria-hidden style={styles.unit}>
            <AppText variant="secondary">{unit}</AppText>
          </View>
        ) : null}
      </InputBox>
      <FieldError message={error} />
    </Column>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      inputStyle={styles.search}
    >
      <View style={styles.searchIcon}>
        <Icon name="magnify" size={22} color="onSurfaceMuted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </InputBox>
  );
}

const INSET = SPACING.lg - 2;

const useStyles = createThemedStyles(colors => ({
  box: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
  input: { ...TYPOGRAPHY.body, color: colors.onSurface, outlineWidth: 0, outlineStyle: 'solid' },
  labelled: { paddingLeft: INSET, paddingRight: INSET, paddingTop: 30, paddingBottom: 10 },
  figure: {
    ...TYPOGRAPHY.title,
    fontSize: 26,
    lineHeight: 30,
    paddingRight: 40,
    paddingBottom: SPACING.sm,
  },
  compactFigure: { fontSize: 18 },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  label: { position: 'absolute', top: 10, left: INSET, pointerEvents: 'none' },
  unit: { position: 'absolute', right: INSET, bottom: SPACING.md, pointerEvents: 'none' },
  search: { minHeight: TOUCH_TARGET, paddingLeft: 44, paddingRight: TOUCH_TARGET },
  searchIcon: { position: 'absolute', left: INSET, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
