import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventOverview } from '../../models/read-models';
import { createThemedStyles, SIZES } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { useExportDialog } from '../exchange/use-export-dialog';
import { useShowDialog } from '../generic/DialogProvider';
import { IconButton } from '../generic/IconButton';
import {
  ClipboardListIcon,
  EllipsisVerticalIcon,
  FolderInputIcon,
  PencilIcon,
  Share2Icon,
  TrashIcon,
} from '../generic/icons';
import { RebuildProgress } from './RebuildProgress';
import { EntityOverview } from './EntityOverview';
import { formatEventSubtitle } from './event-texts';
import { StatusLabel } from './StatusLabel';
import { Touchable } from '../generic/Touchable';
import { useConfirmedDelete } from '../forms/use-confirmed-delete';
import { useAppNavigation } from '../navigation';
import { useMoveEvent } from './use-move-event';

export const EventRow = memo(({ event }: { event: EventOverview }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { events } = useServices();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const confirmDelete = useConfirmedDelete();
  const showExportDialog = useExportDialog();
  const moveEvent = useMoveEvent(event);
  const { id: eventId, landId, name } = event;
  const passes = t('counts.passes', { count: event.passCount });

  const deleteEvent = (): void => {
    confirmDelete({
      id: eventId,
      name,
      message: t('events.deleteMessage', {
        passes,
        finds: t('counts.finds', { count: event.findCount }),
        photos: t('counts.photos', { count: event.photoCount }),
      }),
      deleteEntity: () => events.deleteEvent(eventId),
    });
  };

  const openMenu = (): void => {
    showDialog({
      title: name,
      items: [
        {
          label: t('events.summary'),
          icon: ClipboardListIcon,
          onPress: () => navigation.navigate('EventSummary', { eventId }),
        },
        {
          label: t('common.edit'),
          icon: PencilIcon,
          onPress: () => navigation.navigate('EventForm', { landId, eventId }),
        },
        { label: t('events.move'), icon: FolderInputIcon, onPress: moveEvent },
        {
          label: t('exchange.export'),
          icon: Share2Icon,
          onPress: () => showExportDialog({ type: 'event', id: eventId }),
        },
        {
          label: t('common.delete'),
          icon: TrashIcon,
          isDestructive: true,
          onPress: deleteEvent,
        },
      ],
    });
  };

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('EventMap', { eventId })}
      >
        <EntityOverview entity={event} subtitle={formatEventSubtitle(event)}>
          <StatusLabel status={event.status} />
        </EntityOverview>
        <RebuildProgress eventId={eventId} />
      </Touchable>
      <IconButton
        label={t('events.menu', { name })}
        icon={EllipsisVerticalIcon}
        color="secondaryText"
        onPress={openMenu}
      />
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: theme.divider,
  },
  content: {
    flex: 1,
    gap: 6,
    paddingVertical: 11,
    paddingLeft: SIZES.screenPadding,
  },
}));
