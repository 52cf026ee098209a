import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Calendar, de, enGB, registerTranslation } from 'react-native-paper-dates';
import { getDeviceDate, getYear, type LocalDate } from '../../domain/localTime';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { formatRelativeDate } from '../../i18n/phrases';
import { createThemedStyles } from '../../theme/themeContext';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

registerTranslation('de', de);
registerTranslation('en', enGB);

const EARLIEST_YEAR = 1970;

interface DateRowProps {
  label: string;
  value: LocalDate;
  onChange(value: LocalDate): void;
}

/** Picks a day up to today. */
export function DateRow({ label, value, onChange }: DateRowProps) {
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  const sheet = useModal();

  function selectDate({ date }: { date: Date | undefined }) {
    sheet.close();
    if (date) {
      onChange(getDeviceDate(date));
    }
  }

  return (
    <>
      <ListRow
        icon="calendar-blank-outline"
        title={label}
        value={formatRelativeDate(locale, value, today)}
        onPress={sheet.open}
      />
      <Sheet title={label} {...sheet.modalProps}>
        <View style={styles.calendar}>
          <Calendar
            mode="single"
            locale={locale.language}
            date={parseISO(value)}
            validRange={{ endDate: parseISO(today) }}
            startYear={EARLIEST_YEAR}
            endYear={getYear(today)}
            startWeekOnMonday
            onChange={selectDate}
          />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: { height: 440, flexShrink: 1, backgroundColor: colors.surface },
}));
