import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  createEmptyLocation,
  type CatchFormInput,
  type CatchFormOutput,
} from '../../domain/catchForm';
import type { Jurisdiction } from '../../domain/region';
import { useCurrentJurisdiction } from '../../hooks/useRules';

interface CurrentStateDefaultProps {
  form: UseFormReturn<CatchFormInput, unknown, CatchFormOutput>;
  tripJurisdiction: Jurisdiction | null;
}

/**
 * Replaces the assumed state with the state at the GPS position, unless the user has chosen a
 * location. It is a component, so that the position's queries do not render the form again.
 */
export function CurrentStateDefault({ form, tripJurisdiction }: CurrentStateDefaultProps) {
  const jurisdiction = useCurrentJurisdiction(tripJurisdiction);
  useEffect(() => {
    const isDifferent = jurisdiction && jurisdiction !== form.getValues('location.stateCode');
    if (isDifferent && !form.getFieldState('location').isDirty) {
      form.resetField('location', { defaultValue: createEmptyLocation(jurisdiction) });
    }
  }, [form, jurisdiction]);
  return null;
}
