import { useController } from 'react-hook-form';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { SegmentedControl } from '../common/SegmentedControl';

/** Optional: tapping the chosen outcome again clears it. */
export function OutcomeField({ control }: { control: CatchFormControl }) {
  const { t } = useLocale();
  const { value, onChange } = useController({ control, name: 'isKept' }).field;
  return (
    <SegmentedControl
      label={t('catches.fields.outcome')}
      options={[
        { value: true, label: t('catches.kept') },
        { value: false, label: t('catches.released') },
      ]}
      value={value}
      onChange={isKept => onChange(isKept === value ? null : isKept)}
    />
  );
}
