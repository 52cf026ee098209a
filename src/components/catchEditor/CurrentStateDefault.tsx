import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  createEmptyLocation,
  type CatchFormInput,
  type CatchFormOutput,
} from '../../domain/catchForm';
import type { Jurisdiction } from '../../domain/region';
import { useDataQuery } from '../../hooks/useData';
import { useUserPosition } from '../../hooks/useUserPosition';
import { findJurisdiction } from '../../services/findJurisdiction';

interface CurrentStateDefaultProps {
  form: UseFormReturn<CatchFormInput, unknown, CatchFormOutput>;
  tripJurisdiction: Jurisdiction | null;
}

/**
 * Replaces the assumed state with the state at the GPS position, unless the user has chosen a
 * location. It is a component, so that the position's queries do not render the form again.
 */
export function CurrentStateDefault({ form, tripJurisdiction }: CurrentStateDefaultProps) {
  const { position, isUpToDate } = useUserPosition();
  const currentPosition = isUpToDate ? position : null;
  const { data: jurisdiction } = useDataQuery(
    ['content', 'jurisdiction', currentPosition, tripJurisdiction],
    async runtime =>
      currentPosition && findJurisdiction(runtime, currentPosition, tripJurisdiction),
  );
  useEffect(() => {
    const isDifferent = jurisdiction && jurisdiction !== form.getValues('location.stateCode');
    if (isDifferent && !form.getFieldState('location').isDirty) {
      form.resetField('location', { defaultValue: createEmptyLocation(jurisdiction) });
    }
  }, [form, jurisdiction]);
  return null;
}
