import { View } from 'react-native';
import { OPTION_LETTERS } from '../../domain/exam/question';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';

interface OptionListProps {
  options: string[];
  chosenIndex: number | undefined;
  /** Reveals the solution and ends the choice. */
  correctIndex?: number;
  onChoose?(index: number): void;
}

interface OptionProps {
  index: number;
  text: string;
  isChosen: boolean;
}

function SelectableOption({ index, text, isChosen, onPress }: OptionProps & { onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={text}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <View style={[styles.marker, isChosen && styles.chosenMarker]}>
        <AppText
          variant="label"
          color={isChosen ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.3}
        >
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </Touchable>
  );
}

function RevealedOption({
  index,
  text,
  isChosen,
  isCorrect,
}: OptionProps & { isCorrect: boolean }) {
  const styles = useStyles();
  const { t } = useLocale();
  const tone = isCorrect ? 'success' : isChosen ? 'error' : null;
  return (
    <View accessible style={[styles.option, tone && styles[tone]]}>
      <View style={[styles.marker, tone && styles[`${tone}Marker`]]}>
        {tone ? (
          <Icon name={isCorrect ? 'check-bold' : 'close-thick'} size={18} color="background" />
        ) : (
          <AppText variant="label" color="onSurfaceMuted" maxFontSizeMultiplier={1.3}>
            {OPTION_LETTERS[index]}
          </AppText>
        )}
      </View>
      <Column isFlexible>
        {tone && (
          <AppText variant="captionStrong" color={tone}>
            {t(isCorrect ? 'exam.rightAnswer' : 'exam.yourAnswer')}
          </AppText>
        )}
        <AppText color={tone ? 'onSurface' : 'onSurfaceMuted'}>{text}</AppText>
      </Column>
    </View>
  );
}

export function OptionList({ options, chosenIndex, correctIndex, onChoose }: OptionListProps) {
  const { t } = useLocale();
  const optionProps = options.map((text, index) => ({
    index,
    text,
    isChosen: index === chosenIndex,
  }));
  if (correctIndex !== undefined) {
    return (
      <Column gap="sm">
        {optionProps.map(props => (
          <RevealedOption key={props.index} {...props} isCorrect={props.index === correctIndex} />
        ))}
      </Column>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('exam.options')} gap="sm">
      {optionProps.map(props => (
        <SelectableOption key={props.index} {...props} onPress={() => onChoose?.(props.index)} />
      ))}
    </Column>
  );
}

const MARKER_SIZE = 30;

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primaryText, backgroundColor: colors.surfaceVariant },
  success: { borderColor: colors.success, backgroundColor: colors.successContainer },
  error: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  chosenMarker: { backgroundColor: colors.primary },
  successMarker: { backgroundColor: colors.success },
  errorMarker: { backgroundColor: colors.error },
  text: { flex: 1 },
}));
