import { parseISO } from 'date-fns';
import {
  DatePickerModal,
  de,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { getDeviceDate } from '../../domain/localTime';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { formatRelativeDate } from '../../i18n/phrases';
import { ListRow } from './ListRow';

registerTranslation('de', de);
registerTranslation('en', enGB);

interface PickerRowProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

/** Picks a `LocalDate` up to today. */
export function DateRow({ label, value, onChange }: PickerRowProps) {
  const locale = useLocale();
  const today = useToday();
  const { open, close, modalProps } = useModal();

  function selectDate({ date }: { date: Date | undefined }) {
    close();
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
        onPress={open}
      />
      {modalProps.isVisible && (
        <DatePickerModal
          visible
          mode="single"
          locale={locale.language}
          label={label}
          saveLabel={locale.t('common.done')}
          date={parseISO(value)}
          validRange={{ endDate: parseISO(today) }}
          startYear={1970}
          endYear={parseISO(today).getFullYear()}
          startWeekOnMonday
          onDismiss={modalProps.onClose}
          onConfirm={selectDate}
        />
      )}
    </>
  );
}

/** Picks a time of day as `HH:mm`. */
export function TimeRow({ label, value, onChange }: PickerRowProps) {
  const { t, language } = useLocale();
  const { open, close, modalProps } = useModal();
  const [hours, minutes] = value.split(':').map(Number);

  function selectTime(time: { hours: number; minutes: number }) {
    close();
    onChange([time.hours % 24, time.minutes].map(part => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <>
      <ListRow icon="clock-outline" title={label} value={value} onPress={open} />
      {modalProps.isVisible && (
        <TimePickerModal
          visible
          use24HourClock
          locale={language}
          label={label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={hours}
          minutes={minutes}
          onDismiss={modalProps.onClose}
          onConfirm={selectTime}
        />
      )}
    </>
  );
}
