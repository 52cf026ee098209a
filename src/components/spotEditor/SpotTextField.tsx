import { useController } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { TextField } from '../common/TextField';
import { useSpotFieldError } from './useSpotFieldError';

export function SpotTextField({
  control,
  name,
}: {
  control: SpotFormControl;
  name: 'name' | 'note';
}) {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useSpotFieldError(fieldState);
  return (
    <TextField
      ref={ref}
      label={t(`map.editor.${name}`)}
      placeholder={t(`map.editor.${name}Placeholder`)}
      multiline={name === 'note'}
      autoComplete="off"
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
