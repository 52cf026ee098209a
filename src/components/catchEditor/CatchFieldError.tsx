import { useFormState } from 'react-hook-form';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { FieldError } from '../common/TextField';
import { useFieldError } from './useFieldError';

interface CatchFieldErrorProps {
  control: CatchFormControl;
  name: 'speciesId' | 'time';
}

/** Subscribes to the errors in place of its field, which would otherwise render on every submit. */
export function CatchFieldError({ control, name }: CatchFieldErrorProps) {
  const { errors } = useFormState({ control, name });
  return <FieldError message={useFieldError({ error: errors[name] })} />;
}
