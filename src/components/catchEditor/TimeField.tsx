import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { getDatePart, getTimePart, toLocalDateTime, toZonedTime } from '../../domain/localTime';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { DateRow } from '../common/DateRow';
import { ListCard } from '../common/ListRow';
import { Column } from '../common/Stack';
import { TimeRow } from './TimeRow';
import { CatchFieldError } from './CatchFieldError';

export function TimeField({ control }: { control: CatchFormControl }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'time' });
  const dateTime = toLocalDateTime(field.value);
  const [date, time] = [getDatePart(dateTime), getTimePart(dateTime)];

  function selectDateTime(selectedDate: string, selectedTime: string) {
    field.onChange(toZonedTime(parseISO(`${selectedDate}T${selectedTime}`)));
    field.onBlur();
  }

  return (
    <Column gap="xs">
      <ListCard>
        <DateRow
          label={t('catches.fields.date')}
          value={date}
          onChange={value => selectDateTime(value, time)}
        />
        <TimeRow value={time} onChange={value => selectDateTime(date, value)} />
      </ListCard>
      <CatchFieldError control={control} name="time" />
    </Column>
  );
}
