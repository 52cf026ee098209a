import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

interface ChoiceProps {
  value: string;
  onChange(value: string): void;
}

function NumberGrid({
  title,
  numbers,
  value,
  onChange,
}: ChoiceProps & { title: string; numbers: string[] }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {numbers.map(number => (
          <Touchable
            key={number}
            role="radio"
            aria-label={`${title} ${number}`}
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, number === value && styles.selectedCell]}
          >
            <AppText variant="figure" color={number === value ? 'onPrimary' : 'onSurface'}>
              {number}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

/** Picks a time of day as `HH:mm` in two taps; choosing the minute closes the sheet. */
export function TimeRow({ value, onChange }: ChoiceProps) {
  const { t } = useLocale();
  const sheet = useModal();
  const [hour, minute] = [value.slice(0, 2), value.slice(3)];
  const label = t('catches.fields.time');

  function selectMinute(selectedMinute: string) {
    sheet.close();
    onChange(`${hour}:${selectedMinute}`);
  }

  return (
    <>
      <ListRow icon="clock-outline" title={label} value={value} onPress={sheet.open} />
      <Sheet title={`${label} ${value}`} {...sheet.modalProps}>
        <ScrollContent>
          <NumberGrid
            title={t('catches.hour')}
            numbers={HOURS}
            value={hour}
            onChange={selectedHour => onChange(`${selectedHour}:${minute}`)}
          />
          <NumberGrid
            title={t('catches.minute')}
            numbers={MINUTES}
            value={minute}
            onChange={selectMinute}
          />
        </ScrollContent>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  cell: {
    width: '16.66%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
