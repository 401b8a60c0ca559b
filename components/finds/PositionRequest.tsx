import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinate } from '../../models';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { useNextPosition } from '../location/location-hooks';
import { LocationAccessBanner } from '../location/LocationAccessBanner';

/** After this time the user may have left the find, so a position needs a new request. */
const REQUEST_TIMEOUT_MS = 120_000;

type Props = {
  /** A restored draft starts with an expired request. */
  isRestored: boolean;
  onPosition: (position: Coordinate) => void;
};

/** Obtains the position of a find that has none. */
export const PositionRequest = ({
  isRestored,
  onPosition,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [requestedAtMs, setRequestedAtMs] = useState(
    isRestored ? null : clock.getTimeMs(),
  );

  useNextPosition(requestedAtMs !== null, position => {
    if (
      requestedAtMs !== null &&
      clock.getTimeMs() - requestedAtMs <= REQUEST_TIMEOUT_MS
    ) {
      onPosition(position);
    } else {
      setRequestedAtMs(null);
    }
  });

  return (
    <>
      {requestedAtMs === null ? (
        <Banner
          message={t('finds.positionExpired')}
          action={{
            label: t('location.useCurrentPosition'),
            onPress: () => setRequestedAtMs(clock.getTimeMs()),
          }}
        />
      ) : (
        <Banner message={t('finds.waitingForPosition')} />
      )}
      <LocationAccessBanner />
    </>
  );
};
