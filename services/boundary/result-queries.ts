import { z } from 'zod';
import { createBoundaryCoverage } from '../../models/boundary-coverage';
import type { BoundaryCoverage } from '../../models/boundary-coverage';
import type { Database, SqlStatement } from '../dependencies';
import { queryFirstRow } from '../storage/sql';

/** How a land's stored result relates to its current boundary. Each flag is 0 or 1. */
export type ResultState = {
  boundaryJson: string | null;
  coveredSince: string | null;
  hasResult: number;
  /** All blocks are stored, and belong to `boundaryJson`. */
  isComplete: number;
};

const IS_COMPLETE =
  '(results.boundaryJson IS lands.boundaryJson AND boundaryAreaM2 IS NOT NULL)';
const LANDS_WITH_RESULTS =
  'lands LEFT JOIN boundary_results AS results ON results.id = lands.id';

/** Null for a deleted land. */
export const readResultState = (
  database: Database,
  landId: string,
): Promise<ResultState | null> =>
  queryFirstRow(
    database,
    `SELECT lands.boundaryJson AS boundaryJson, lands.coveredSince AS coveredSince,
       results.id IS NOT NULL AS hasResult, ${IS_COMPLETE} AS isComplete
     FROM ${LANDS_WITH_RESULTS} WHERE lands.id = ?`,
    [landId],
  );

const areasSchema = z.object({
  boundaryAreaM2: z.number().positive(),
  coveredAreaM2: z.number().nonnegative(),
  searchedAreaM2: z.number().nonnegative(),
});

export type StoredCoverage = {
  landId: string;
  /** Null if it is missing or corrupt, or belongs to another boundary or date. */
  coverage: BoundaryCoverage | null;
  /** A refresh of the land is due. */
  isDirty: boolean;
};

/** Reads the lands that have a boundary: one, or all. */
export const readStoredCoverages = async (
  database: Database,
  landId?: string,
): Promise<StoredCoverage[]> => {
  const rows = await database.queryRows<{
    landId: string;
    isCurrent: number;
    isDirty: number;
  }>(
    `SELECT lands.id AS landId, boundaryAreaM2, results.coveredAreaM2 AS coveredAreaM2, searchedAreaM2,
       ${IS_COMPLETE} AND results.coveredSince IS lands.coveredSince AS isCurrent,
       EXISTS (SELECT 1 FROM dirty_lands WHERE dirty_lands.landId = lands.id) AS isDirty
     FROM ${LANDS_WITH_RESULTS}
     WHERE lands.boundaryJson IS NOT NULL ${landId ? 'AND lands.id = ?' : ''}`,
    landId ? [landId] : [],
  );
  return rows.map(row => {
    const areas = row.isCurrent ? areasSchema.safeParse(row).data : undefined;
    return {
      landId: row.landId,
      coverage: areas ? createBoundaryCoverage(areas) : null,
      isDirty: row.isDirty === 1,
    };
  });
};

/** Completes the result with the sums of its blocks, unless it has been deleted meanwhile. */
export const buildResultUpdate = (
  landId: string,
  boundaryAreaM2: number,
  coveredSince: string | null,
): SqlStatement => {
  const assignSum = (column: string): string =>
    `${column} = (SELECT TOTAL(boundary_blocks.${column}) FROM boundary_blocks
                  WHERE landId = boundary_results.id)`;
  return {
    sql: `UPDATE boundary_results SET boundaryAreaM2 = ?, coveredSince = ?,
          ${assignSum('coveredAreaM2')}, ${assignSum('searchedAreaM2')} WHERE id = ?`,
    parameters: [boundaryAreaM2, coveredSince, landId],
  };
};
