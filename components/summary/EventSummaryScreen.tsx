import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../models/read-models';
import type { FindSummary } from '../../models/find';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { PassList } from '../passes/PassList';
import { useServices } from '../app/app-context';
import { Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import {
  FolderInputIcon,
  MapIcon,
  PencilIcon,
  RotateCcwIcon,
  Share2Icon,
} from '../generic/icons';
import { useServiceQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { RebuildProgress } from '../events/RebuildProgress';
import { useMoveEvent } from '../events/use-move-event';
import { useExportDialog } from '../exchange/use-export-dialog';
import { Screen } from '../app/Screen';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAppNavigation, useOpenEventMap } from '../navigation';
import type { ScreenProps } from '../navigation';
import { LandCoverageSection } from '../boundary/CoverageSummary';
import { FindSummarySection } from '../finds/FindSummarySection';
import { SummaryMetrics } from './SummaryMetrics';
import { SummaryHeader } from './SummaryHeader';

const EventSummary = ({
  event,
  findSummary,
}: {
  event: EventDetail;
  findSummary: FindSummary;
}): ReactElement => {
  const { t } = useTranslation();
  const { recording } = useServices();
  const showExportDialog = useExportDialog();
  const moveEvent = useMoveEvent(event);
  const navigation = useAppNavigation();
  const openEventMap = useOpenEventMap();
  const target = { landId: event.landId, eventId: event.id };
  const reopenEvent = useSingleFlight(async () => {
    await recording.reopenEvent(event.id);
    openEventMap(target);
  });
  return (
    <Screen
      rightAction={{
        label: t('events.edit'),
        icon: PencilIcon,
        onPress: () => navigation.navigate('EventForm', target),
      }}
      footer={
        <View style={commonStyles.wrappingRow}>
          <Button
            label={t('summary.backToMap')}
            icon={MapIcon}
            onPress={() => openEventMap(target)}
            style={styles.action}
          />
          {event.status === 'finished' && (
            <Button
              label={t('summary.reopen')}
              icon={RotateCcwIcon}
              variant="outline"
              onPress={reopenEvent}
              style={styles.action}
            />
          )}
        </View>
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Heading variant="title">{event.name}</Heading>
        <SummaryHeader event={event} />
        <RebuildProgress eventId={event.id} />
        <SummaryMetrics event={event} />
        <LandCoverageSection landId={event.landId} />
        <FindSummarySection event={event} summary={findSummary} />
        <PassList event={event} />
        <View style={commonStyles.wrappingRow}>
          <Button
            label={t('exchange.export')}
            icon={Share2Icon}
            variant="tonal"
            onPress={() => showExportDialog({ type: 'event', id: event.id })}
            style={commonStyles.grow}
          />
          <Button
            label={t('events.move')}
            icon={FolderInputIcon}
            variant="tonal"
            onPress={moveEvent}
            style={commonStyles.grow}
          />
        </View>
      </ScrollView>
    </Screen>
  );
};

export const EventSummaryScreen = ({
  route,
}: ScreenProps<'EventSummary'>): ReactElement => {
  const { eventId } = route.params;
  const query = useServiceQuery(
    ['event-summary', eventId],
    async ({ events, finds }) => {
      const [event, findSummary] = await Promise.all([
        events.getEvent(eventId),
        finds.getFindSummary(eventId),
      ]);
      return event && { event, findSummary };
    },
    { isPolledWhileRecording: true },
  );
  return query.data && !query.isError ? (
    <EventSummary {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};

const styles = StyleSheet.create({
  content: { gap: 16, padding: SIZES.screenPadding },
  action: { flexGrow: 1, minHeight: SIZES.recordingControl },
});
