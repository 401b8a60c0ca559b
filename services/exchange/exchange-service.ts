import type { Collaborators } from '../collaborators';
import type { ServiceContext } from '../service-context';
import type { ExchangeService } from './types';

export const createExchangeService = (
  _context: ServiceContext,
  _collaborators: Collaborators,
): ExchangeService => ({});
