import { useController } from 'react-hook-form';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { Column } from '../common/Stack';
import { TextField } from '../common/TextField';
import { useFieldError } from './useFieldError';

const FIELDS = {
  lengthCm: { labelKey: 'length', unit: 'cm', inputMode: 'decimal' },
  weightG: { labelKey: 'weight', unit: 'g', inputMode: 'numeric' },
} as const;

interface MeasurementFieldProps {
  control: CatchFormControl;
  name: keyof typeof FIELDS;
  autoFocus?: boolean;
}

export function MeasurementField({ control, name, autoFocus }: MeasurementFieldProps) {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { labelKey, unit, inputMode } = FIELDS[name];
  return (
    <Column isFlexible>
      <TextField
        ref={ref}
        label={t(`catches.fields.${labelKey}`)}
        unit={unit}
        placeholder="–"
        inputMode={inputMode}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={useFieldError(fieldState)}
      />
    </Column>
  );
}
