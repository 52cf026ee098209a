import { useLocale } from '../../hooks/useLocale';
import type { en } from '../../i18n/strings/catches';

/** Translates the message of a `createCatchFormSchema` issue. */
export function useFieldError({ error }: { error?: { message?: string } }): string | undefined {
  const { t } = useLocale();
  return error && t(`catches.errors.${error.message as keyof typeof en.errors}`);
}
