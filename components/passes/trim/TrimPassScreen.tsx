import { isEqual } from 'es-toolkit/predicate';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { Pass } from '../../../models';
import type { FindMarker } from '../../../models/find';
import {
  getActiveDurationS,
  getCountedInterval,
} from '../../../models/pass-duration';
import {
  createTrackIndexer,
  splitTrack,
  toInterval,
  toTimeRange,
} from '../../../models/pass-trim';
import type {
  IndexedTrack,
  TimeRange,
  TrimEdge,
} from '../../../models/pass-trim';
import { commonStyles, SIZES } from '../../../stylesheets/theme';
import { useServices, useUnits } from '../../app/app-context';
import { useOneTimeQuery } from '../../app/queries';
import { QueryFallbackScreen } from '../../app/QueryFallback';
import { Screen } from '../../app/Screen';
import { SaveFooter } from '../../forms/SaveFooter';
import { useEntityForm } from '../../forms/use-entity-form';
import { Caption, Heading } from '../../generic/AppText';
import { Button } from '../../generic/Button';
import { Undo2Icon } from '../../generic/icons';
import type { ScreenProps } from '../../navigation';
import { formatPassLength } from '../pass-texts';
import { TrimControls } from './TrimControls';
import { TrimMap } from './TrimMap';

const trimFormSchema = z.custom<TimeRange>().transform(toInterval);

type Props = {
  pass: Pass;
  /** The whole pass. */
  limits: TimeRange;
  track: IndexedTrack;
  markers: FindMarker[];
};

const TrimForm = ({ pass, limits, track, markers }: Props): ReactElement => {
  const { t } = useTranslation();
  const { passes } = useServices();
  const units = useUnits();
  const [activeEdge, setActiveEdge] = useState<TrimEdge>('end');
  const { form, updateValues, ...saveControls } = useEntityForm({
    schema: trimFormSchema,
    initialValues: pass.trim ? toTimeRange(pass.trim) : limits,
    saveValues: interval => passes.trimPass(pass, interval),
  });
  const { start, end } = form.watch();
  const trim = useMemo(() => ({ start, end }), [start, end]);
  const split = useMemo(() => splitTrack(track, trim), [track, trim]);
  const drawnSplit = useDeferredValue(split);
  const keptLength = formatPassLength(
    {
      activeDurationS: getActiveDurationS(
        [{ ...pass, trim: toInterval(trim) }],
        limits.end,
      ),
      distanceM: split.keptDistanceM,
    },
    units,
  );

  return (
    <Screen isForm footer={<SaveFooter {...saveControls} />}>
      <TrimMap
        split={drawnSplit}
        origin={track.coordinates[0] ?? null}
        activeEdge={activeEdge}
        markers={markers}
      />
      <ScrollView bounces={false} style={styles.panel}>
        <View style={styles.titleRow}>
          <Heading
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={commonStyles.shrink}
          >
            {t('trim.title', { index: pass.index })}
          </Heading>
          {!isEqual(trim, limits) && (
            <Button
              label={t('trim.undo')}
              icon={Undo2Icon}
              variant="text"
              onPress={() => updateValues(limits)}
            />
          )}
        </View>
        <Caption style={styles.hint}>{t('trim.hint')}</Caption>
        <TrimControls
          track={track}
          limits={limits}
          trim={trim}
          onChange={(nextTrim, movedEdge) => {
            updateValues(nextTrim);
            setActiveEdge(movedEdge);
          }}
        />
        <Caption aria-live="polite" style={styles.keptLength}>
          {t('trim.kept', keptLength)}
        </Caption>
      </ScrollView>
    </Screen>
  );
};

export const TrimPassScreen = ({
  route,
}: ScreenProps<'TrimPass'>): ReactElement => {
  const { eventId, passId } = route.params;
  const query = useOneTimeQuery(
    async ({ events, finds, passes, clock }): Promise<Props | null> => {
      const [event, markers] = await Promise.all([
        events.getEvent(eventId),
        finds.listEventMarkers(eventId),
      ]);
      const pass = event?.passes.find(({ id }) => id === passId);
      if (!pass) {
        return null;
      }
      const { track, addPoints } = createTrackIndexer();
      await passes.readPoints(pass, 'all', addPoints);
      const limits = toTimeRange(
        getCountedInterval({ ...pass, trim: null }, clock.getTimeMs()),
      );
      return { pass, limits, track, markers };
    },
  );
  return query.data ? (
    <TrimForm {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SIZES.screenPadding,
  },
  hint: { marginTop: -4, paddingHorizontal: SIZES.screenPadding },
  keptLength: {
    padding: 10,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
