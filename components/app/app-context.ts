import { createContext } from 'react';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import type { UnitSystem } from '../../models';
import type { Services } from '../../services/types';
import { useRequiredContext } from '../generic/use-required-context';
import type { MapSurfaceProps } from '../map/map-surface';
import type { DatePickerProps } from '../forms/date-picker-props';

/** The components that an entry point supplies. */
export type PlatformComponents = {
  /** Null when the map provider has no key. */
  ProviderMap: ComponentType<MapSurfaceProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
};

export const AppContext = createContext<
  (PlatformComponents & { services: Services }) | null
>(null);
AppContext.displayName = 'AppContext';

export const usePlatformComponents = (): PlatformComponents =>
  useRequiredContext(AppContext);

export const useServices = (): Services =>
  useRequiredContext(AppContext).services;

export const useUnits = (): UnitSystem =>
  useStore(useServices().settings.store, settings => settings.units);
