import type { UseQueryResult } from '@tanstack/react-query';
import type { BoundaryCoverage } from '../../models/boundary-coverage';
import { useServiceQuery } from '../app/queries';

export type CoverageQuery = UseQueryResult<BoundaryCoverage | null>;

/** During a recording, each read also brings the land's footprint up to date. */
export const useCoverage = (landId: string): CoverageQuery =>
  useServiceQuery(
    ['coverage', landId],
    ({ boundaries }) => boundaries.getCoverage(landId),
    {
      isPolledWhileRecording: true,
    },
  );
