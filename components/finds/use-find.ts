import type { UseQueryResult } from '@tanstack/react-query';
import type { FindDetail } from '../../models/find';
import { useServiceQuery } from '../app/queries';

export const useFind = (findId: string): UseQueryResult<FindDetail | null> =>
  useServiceQuery(['find', findId], ({ finds }) => finds.getFind(findId));
