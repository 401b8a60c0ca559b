import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceQuery } from '../app/queries';
import { QueryFallback } from '../app/QueryFallback';
import { Screen } from '../app/Screen';
import { useExportDialog } from '../exchange/use-export-dialog';
import { useShowDialog } from '../generic/DialogProvider';
import {
  EllipsisVerticalIcon,
  FileInputIcon,
  PencilIcon,
  Share2Icon,
} from '../generic/icons';
import { LandLists } from '../lists/LandLists';
import type { ScreenProps } from '../navigation';
import { LandHeader } from './LandHeader';
import { LandTotals } from './LandTotals';

export const LandDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'LandDetail'>): ReactElement => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const showExportDialog = useExportDialog();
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
  const openMenu = (): void => {
    showDialog({
      title: query.data?.land.name ?? t('lands.menu'),
      items: [
        {
          label: t('lands.edit'),
          icon: PencilIcon,
          onPress: () => navigation.navigate('LandForm', { landId }),
        },
        {
          label: t('exchange.export'),
          icon: Share2Icon,
          onPress: () => showExportDialog({ type: 'land', id: landId }),
        },
        {
          label: t('exchange.import'),
          icon: FileInputIcon,
          onPress: () => navigation.navigate('GpxImport', { landId }),
        },
      ],
    });
  };
  return (
    <Screen
      rightAction={{
        label: t('lands.menu'),
        icon: EllipsisVerticalIcon,
        onPress: openMenu,
      }}
    >
      {query.data && !query.isError ? (
        <LandLists
          {...query.data}
          header={<LandHeader land={query.data.land} />}
          footer={<LandTotals {...query.data} />}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
