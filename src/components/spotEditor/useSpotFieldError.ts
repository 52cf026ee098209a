import type { ControllerFieldState } from 'react-hook-form';
import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH } from '../../domain/spot';
import { useLocale } from '../../hooks/useLocale';
import type { en } from '../../i18n/strings/map';

/** Translates the message of a `spotFormSchema` issue. */
export function useSpotFieldError({ error }: ControllerFieldState): string | undefined {
  const { t, formatNumber } = useLocale();
  return (
    error &&
    t(`map.errors.${error.message as keyof typeof en.errors}`, {
      maxNameLength: MAX_SPOT_NAME_LENGTH,
      maxNoteLength: formatNumber(MAX_SPOT_NOTE_LENGTH),
    })
  );
}
