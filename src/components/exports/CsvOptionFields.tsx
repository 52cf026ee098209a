import { LANGUAGES } from '../../domain/language';
import { useLocale } from '../../hooks/useLocale';
import type { CsvOptions } from '../../services/exportCatchCsv';
import { ListCard } from '../common/ListRow';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

interface CsvOptionFieldsProps {
  options: CsvOptions;
  onChange(options: CsvOptions): void;
}

export function CsvOptionFields({ options, onChange }: CsvOptionFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('exports.csv.dialect')}>
        <SegmentedControl
          label={t('exports.csv.dialect')}
          options={LANGUAGES.map(value => ({ value, label: t(`exports.csv.dialects.${value}`) }))}
          value={options.dialect}
          onChange={dialect => onChange({ ...options, dialect })}
        />
      </Section>
      <ListCard>
        <SwitchRow
          icon="map-marker-outline"
          title={t('exports.csv.coordinates')}
          subtitle={t('exports.csv.coordinatesMessage')}
          isOn={options.hasCoordinates}
          onChange={hasCoordinates => onChange({ ...options, hasCoordinates })}
        />
      </ListCard>
    </>
  );
}
