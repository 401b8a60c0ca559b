import { useState } from 'react';
import type { MapStyle } from '../../models';
import type { Services } from '../../services/types';
import { useServices } from '../app/app-context';

export type MapOptions = {
  mapStyle: MapStyle;
  isCompassOn: boolean;
  isOtherCoverageShown: boolean;
  areEarlierFindsShown: boolean;
  isUncoveredShown: boolean;
};

export type UpdateMapOptions = (changes: Partial<MapOptions>) => void;

/** The user's changes by event id, kept in memory for as long as the services are. */
const savedChanges = new WeakMap<
  Services,
  Record<string, Partial<MapOptions> | undefined>
>();

/** An Event map's switches, which survive leaving the map and returning. */
export const useMapOptions = (
  eventId: string,
): [MapOptions, UpdateMapOptions] => {
  const services = useServices();
  const [options, setOptions] = useState<MapOptions>(() => ({
    mapStyle: services.settings.store.getState().defaultMapStyle,
    isCompassOn: false,
    isOtherCoverageShown: true,
    areEarlierFindsShown: true,
    isUncoveredShown: false,
    ...savedChanges.get(services)?.[eventId],
  }));
  const updateOptions: UpdateMapOptions = changes => {
    const changesByEvent = savedChanges.get(services);
    savedChanges.set(services, {
      ...changesByEvent,
      [eventId]: { ...changesByEvent?.[eventId], ...changes },
    });
    setOptions(current => ({ ...current, ...changes }));
  };
  return [options, updateOptions];
};
