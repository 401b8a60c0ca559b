import { CommonActions, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { Coordinate, MapStyle, MarkerStyle } from '../models';
import type { PassKey } from '../services/events/types';

export type RouteParams = {
  Lands: undefined;
  LandDetail: { landId: string };
  /** Save moves `movedEventId` to the new land. */
  LandForm: { landId?: string; movedEventId?: string };
  LandMap: { landId: string };
  BoundaryEditor: { landId: string; mapStyle?: MapStyle };
  GpxImport: { landId: string };
  /** Save moves `movedPass` into the new event. */
  EventForm: { landId: string; eventId?: string; movedPass?: PassKey };
  TrimPass: { eventId: string; passId: string };
  /** `findId` opens that find's preview, and `savedFindId` announces that find's number. */
  EventMap: { eventId: string; findId?: string; savedFindId?: string };
  EventSummary: { eventId: string };
  /** `isRestored` opens the stored draft. `placedPosition` is the result of FindPosition. */
  FindForm: {
    eventId: string;
    findId?: string;
    position?: Coordinate;
    placedPosition?: Coordinate;
    isRestored?: boolean;
  };
  FindPosition: {
    eventId: string;
    findId: string | null;
    position: Coordinate | null;
    marker: MarkerStyle;
  };
  Finds: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

type EventMapTarget = { landId: string; eventId: string; findId?: string };
type RouteEntry = {
  name: string;
  params?: { landId?: string; eventId?: string; findId?: string | null };
};

export const useAppNavigation = (): NativeStackNavigationProp<RouteParams> =>
  useNavigation<NativeStackNavigationProp<RouteParams>>();

/** The whole stack of an Event map: Back leads to its land, then to the Lands list. */
export const getEventMapRoutes = ({
  landId,
  eventId,
  findId,
}: EventMapTarget): RouteEntry[] => [
  { name: 'Lands' },
  { name: 'LandDetail', params: { landId } },
  { name: 'EventMap', params: { eventId, findId } },
];

const isSameScreen = (route: RouteEntry, other: RouteEntry): boolean =>
  route.name === other.name &&
  route.params?.landId === other.params?.landId &&
  route.params?.eventId === other.params?.eventId;

/** Opens an Event map from any screen, reusing mounted screens, so that the stack never grows. */
export const useOpenEventMap = (): ((target: EventMapTarget) => void) => {
  const navigation = useAppNavigation();
  return useCallback(
    target =>
      navigation.dispatch(state => {
        const routes = getEventMapRoutes(target).map(route => ({
          ...route,
          key: state.routes.find(mounted => isSameScreen(route, mounted))?.key,
        }));
        return CommonActions.reset({ index: routes.length - 1, routes });
      }),
    [navigation],
  );
};
