import { getYear } from '../../domain/localTime';
import { useToday } from '../../hooks/useClock';
import { useYearlyReport } from '../../hooks/useExports';
import { useLocale } from '../../hooks/useLocale';
import { useCatchYears } from '../../hooks/useStatistics';
import { Chip, ChipRow } from '../common/Chip';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { ReportSummary } from './ReportSummary';

interface ReportFieldsProps {
  year: number;
  onChange(year: number): void;
}

export function ReportFields({ year, onChange }: ReportFieldsProps) {
  const { t } = useLocale();
  const currentYear = getYear(useToday());
  const reportQuery = useYearlyReport(year);
  // A year without catches is offered too, for its nil return.
  const firstYear = Math.min(currentYear - 1, ...(useCatchYears().data ?? []));
  const years = Array.from({ length: currentYear - firstYear + 1 }, (_, age) => currentYear - age);
  return (
    <>
      <Section title={t('exports.report.year')}>
        <ChipRow>
          {years.map(option => (
            <Chip
              key={option}
              label={String(option)}
              isSelected={option === year}
              onPress={() => onChange(option)}
            />
          ))}
        </ChipRow>
      </Section>
      {reportQuery.data ? (
        <ReportSummary report={reportQuery.data} />
      ) : (
        <QueryFallback query={reportQuery} />
      )}
    </>
  );
}
