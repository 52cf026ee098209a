import { toCatchFilter } from '../domain/catch';
import type { DateRange } from '../domain/localTime';
import {
  calculateCatchTotals,
  mergeBaitSpellings,
  type BaitTotal,
  type CatchBreakdown,
  type CatchStatistics,
  type SpeciesTotal,
  type SpotTotal,
} from '../domain/statistics';
import { sumBy } from '../domain/sumBy';
import type { SqlExecutor } from '../platform/database';
import { buildWhereClause, listBestCatches } from './catchRepository';
import { selectSpotName } from './spotRepository';

/**
 * Defines the table `period`, with each year or month that has catches, the latest first, and a
 * final NULL. One index seek per row replaces sorting all catches.
 */
function definePeriods(format: 'YYYY' | 'YYYY-MM'): string {
  const selectLatest = `SELECT substr(max(local_time), 1, ${format.length}) FROM catch`;
  return `WITH RECURSIVE period(prefix) AS (
    ${selectLatest}
    UNION ALL
    SELECT (${selectLatest} WHERE local_time < prefix) FROM period WHERE prefix IS NOT NULL
  )`;
}

/** The years that have catches, the latest first. */
export async function listCatchYears(executor: SqlExecutor): Promise<number[]> {
  const rows = await executor.execute<{ year: string }>(
    `${definePeriods('YYYY')} SELECT prefix AS year FROM period WHERE prefix IS NOT NULL`,
  );
  return rows.map(row => Number(row.year));
}

function listSpeciesTotals(executor: SqlExecutor, dateRange?: DateRange): Promise<SpeciesTotal[]> {
  const { whereClause, parameters } = buildWhereClause({ dateRange });
  return executor.execute(
    `SELECT species_id AS speciesId, count(*) AS catchCount, count(weight_g) AS weighedCount,
       total(weight_g) AS totalWeightG
     FROM catch ${whereClause} GROUP BY species_id ORDER BY catchCount DESC, species_id`,
    parameters,
  );
}

async function listBaitTotals(executor: SqlExecutor, dateRange?: DateRange): Promise<BaitTotal[]> {
  const { whereClause, parameters } = buildWhereClause({ dateRange });
  const totals = await executor.execute<BaitTotal>(
    `SELECT bait, count(*) AS catchCount FROM catch ${whereClause}
     GROUP BY bait HAVING bait IS NOT NULL ORDER BY catchCount DESC, bait`,
    parameters,
  );
  return mergeBaitSpellings(totals);
}

function listSpotTotals(executor: SqlExecutor, dateRange?: DateRange): Promise<SpotTotal[]> {
  const { whereClause, parameters } = buildWhereClause({ dateRange });
  return executor.execute(
    `SELECT spotId, catchCount, ${selectSpotName('spotId')} AS spotName
     FROM (
       SELECT spot_id AS spotId, count(*) AS catchCount FROM catch ${whereClause} GROUP BY spot_id
     )
     WHERE spotId IS NOT NULL ORDER BY catchCount DESC, spotName`,
    parameters,
  );
}

async function countCatchesByMonth(executor: SqlExecutor, year: number | null) {
  // As text, day 32 sorts after every time in the month.
  const fromMonth = "FROM catch WHERE local_time BETWEEN prefix AND prefix || '-32'";
  const rows = await executor.execute<{ month: number; dayCount: number; catchCount: number }>(
    `${definePeriods('YYYY-MM')}
     SELECT CAST(substr(prefix, 6) AS INTEGER) AS month,
       sum((SELECT count(*) ${fromMonth})) AS catchCount,
       sum((SELECT count(DISTINCT substr(local_time, 1, 10)) ${fromMonth})) AS dayCount
     FROM period WHERE prefix LIKE ? GROUP BY month`,
    [`${year ?? ''}%`],
  );
  return {
    dayCount: sumBy(rows, row => row.dayCount),
    countsByMonth: Array.from(
      { length: 12 },
      (_, index) => rows.find(row => row.month === index + 1)?.catchCount ?? 0,
    ),
  };
}

async function countCatchesByHour(executor: SqlExecutor, dateRange?: DateRange) {
  const { whereClause, parameters } = buildWhereClause({ dateRange });
  const rows = await executor.execute<{ hour: number; catchCount: number }>(
    `SELECT CAST(substr(local_time, 12, 2) AS INTEGER) AS hour, count(*) AS catchCount
     FROM catch ${whereClause} GROUP BY hour`,
    parameters,
  );
  return Array.from(
    { length: 24 },
    (_, hour) => rows.find(row => row.hour === hour)?.catchCount ?? 0,
  );
}

/** A `year` of null covers all catches. */
export async function getCatchStatistics(
  executor: SqlExecutor,
  year: number | null,
): Promise<CatchStatistics> {
  const { dateRange } = toCatchFilter({ year });
  const speciesTotals = await listSpeciesTotals(executor, dateRange);
  const speciesIds = speciesTotals.map(total => total.speciesId);
  return {
    ...calculateCatchTotals(speciesTotals),
    ...(await countCatchesByMonth(executor, year)),
    bestCatches: await listBestCatches(executor, speciesIds, dateRange),
  };
}

/** A `year` of null covers all catches. */
export async function getCatchBreakdown(
  executor: SqlExecutor,
  year: number | null,
): Promise<CatchBreakdown> {
  const { dateRange } = toCatchFilter({ year });
  return {
    countsByHour: await countCatchesByHour(executor, dateRange),
    speciesTotals: await listSpeciesTotals(executor, dateRange),
    baitTotals: await listBaitTotals(executor, dateRange),
    spotTotals: await listSpotTotals(executor, dateRange),
  };
}
