import type { Jurisdiction, RegionCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { OptionPicker } from './OptionPicker';

interface RegionPickerProps<Code> {
  /** `STATE_CODES`, `REGION_CODES` or `JURISDICTIONS`. */
  codes: readonly Code[];
  value: Code | null;
  onChange(code: Code): void;
  label?: string;
}

export function RegionPicker<Code extends RegionCode | Jurisdiction>({
  codes,
  label,
  ...props
}: RegionPickerProps<Code>) {
  const { t } = useLocale();
  const getName = (code: RegionCode | Jurisdiction) => t(`regions.names.${code}`);
  return (
    <OptionPicker
      label={label ?? t('regions.state')}
      placeholder={t('regions.chooseState')}
      options={codes.map(code => ({ value: code, label: getName(code) }))}
      {...props}
    />
  );
}
