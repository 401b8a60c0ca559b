import { z } from 'zod';
import { swathSchema } from './validation';

export const MAP_STYLES = [
  'standard',
  'satellite',
  'hybrid',
  'terrain',
] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  defaultSwathM: swathSchema,
  defaultMapStyle: z.enum(MAP_STYLES),
  followDefault: z.boolean(),
  keepScreenOn: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type MapStyle = Settings['defaultMapStyle'];
export type UnitSystem = Settings['units'];
