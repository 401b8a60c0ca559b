import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventList } from '../events/EventList';
import { PencilIcon } from '../generic/icons';
import { useServiceQuery } from '../app/queries';
import { QueryFallback } from '../app/QueryFallback';
import { Screen } from '../app/Screen';
import type { ScreenProps } from '../navigation';
import { LandHeader } from './LandHeader';
import { LandTotals } from './LandTotals';

export const LandDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'LandDetail'>): ReactElement => {
  const { t } = useTranslation();
  const { landId } = route.params;
  const query = useServiceQuery(
    ['land', landId],
    async services => {
      const [land, events] = await Promise.all([
        services.lands.getLand(landId),
        services.events.listEvents(landId),
      ]);
      return land && { land, events };
    },
    { isPolledWhileRecording: true },
  );
  return (
    <Screen
      rightAction={{
        label: t('lands.edit'),
        icon: PencilIcon,
        onPress: () => navigation.navigate('LandForm', { landId }),
      }}
    >
      {query.data && !query.isError ? (
        <EventList
          events={query.data.events}
          header={<LandHeader land={query.data.land} />}
          footer={<LandTotals {...query.data} />}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
