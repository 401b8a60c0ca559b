import type { Dependencies } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { createAccessMonitor } from './access-monitor';
import type { AccessMonitor } from './access-monitor';
import { createHeadingFeed } from './heading-feed';
import { createPositionFeed } from './position-feed';
import type { PositionFeed } from './position-feed';
import type { LocationService } from './types';

export const createLocationService = async (
  context: ServiceContext,
  { permissionClient, locationSource, headingSource }: Dependencies,
): Promise<{
  location: LocationService;
  accessMonitor: AccessMonitor;
  positionFeed: PositionFeed;
}> => {
  const { deviceStore } = context;
  const accessMonitor = await createAccessMonitor(context, permissionClient);
  const positionFeed = createPositionFeed(
    context,
    locationSource,
    accessMonitor,
  );
  const headingFeed = createHeadingFeed(
    headingSource,
    accessMonitor.store,
    deviceStore,
  );
  return {
    accessMonitor,
    positionFeed,
    location: {
      store: accessMonitor.store,
      watchPosition: positionFeed.watchPosition,
      watchHeading: headingFeed.watchHeading,
      requestForegroundAccess: accessMonitor.requestForegroundAccess,
      requestBackgroundAccess: accessMonitor.requestBackgroundAccess,
      declineBackgroundAccess: accessMonitor.declineBackgroundAccess,
      openDeviceSettings: () => permissionClient.openSettings(),
      openLocationSettings: () =>
        accessMonitor.store.getState().access === 'services-disabled'
          ? permissionClient.openLocationSettings()
          : permissionClient.openSettings(),
    },
  };
};
