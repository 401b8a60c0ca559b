import { VERSION_1_STATEMENTS } from './version-1';
import { VERSION_2_STATEMENTS } from './version-2';

/** Element N upgrades schema version N to N + 1. Append only: a released element never changes. */
export const MIGRATIONS = [VERSION_1_STATEMENTS, VERSION_2_STATEMENTS];
