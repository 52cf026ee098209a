import { getYearRange } from '../domain/localTime';
import type { DailyCatchGroup } from '../domain/yearlyReport';
import type { SqlExecutor } from '../platform/database';
import { buildWhereClause } from './catchRepository';

export function listDailyCatchGroups(
  executor: SqlExecutor,
  year: number,
): Promise<DailyCatchGroup[]> {
  const { whereClause, parameters } = buildWhereClause({ dateRange: getYearRange(year) });
  return executor.execute(
    `SELECT iif(spot.id IS NULL, catch.spot_water_id, spot.water_id) AS waterId,
       coalesce(spot.name, catch.spot_name) AS spotName,
       species_id AS speciesId, substr(local_time, 1, 10) AS date,
       sum(is_kept IS 1) AS keptCount,
       count(weight_g) FILTER (WHERE is_kept = 1) AS weighedCount,
       total(weight_g) FILTER (WHERE is_kept = 1) AS keptWeightG,
       sum(is_kept IS 0) AS releasedCount,
       sum(is_kept IS NULL) AS unmarkedCount
     FROM catch LEFT JOIN spot ON spot.id = catch.spot_id ${whereClause}
     GROUP BY waterId, spotName, speciesId, date`,
    parameters,
  );
}
