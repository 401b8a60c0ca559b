import type { UseQueryResult } from '@tanstack/react-query';
import type { BoundaryCoverage } from '../../models/boundary-coverage';
import { useServiceQuery } from '../app/queries';

export const useCoverage = (
  landId: string,
): UseQueryResult<BoundaryCoverage | null> =>
  useServiceQuery(
    ['coverage', landId],
    ({ boundaries }) => boundaries.getCoverage(landId),
    {
      isPolledWhileRecording: true,
    },
  );
