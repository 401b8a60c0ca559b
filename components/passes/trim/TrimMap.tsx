import { compact } from 'es-toolkit/array';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCoordinateBounds, unionBounds } from '../../../geometry/bounds';
import { extendFrame } from '../../../geometry/framing';
import type { Bounds, Coordinate } from '../../../models';
import type { FindMarker } from '../../../models/find';
import type {
  IndexedTrack,
  SplitTrack,
  TrimEdge,
} from '../../../models/pass-trim';
import { useTheme } from '../../../stylesheets/theme';
import { EmbeddedMap } from '../../map/EmbeddedMap';

const KEPT_WIDTH_DP = 4;
const TRIMMED_WIDTH_DP = 2;
/** The camera stays still until the trim has been unchanged for this long. */
const REFIT_DELAY_MS = 500;

type Props = {
  track: IndexedTrack;
  split: SplitTrack;
  /** The edge that the pin marks. */
  activeEdge: TrimEdge;
  markers: FindMarker[];
};

/** The kept lines, with the rest of the track unless it is too distant. */
const getTrimBounds = (
  keptLines: Coordinate[][],
  trackBounds: Bounds | null,
): Bounds | null =>
  keptLines.length === 0
    ? trackBounds
    : extendFrame(
        compact(keptLines.map(getCoordinateBounds)).reduce(unionBounds),
        trackBounds,
      );

export const TrimMap = memo(({ track, split, activeEdge, markers }: Props) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { keptLines, trimmedLines, endpoints } = split;
  const trackBounds = useMemo(
    () => getCoordinateBounds(track.coordinates),
    [track],
  );
  const [bounds, setBounds] = useState(() =>
    getTrimBounds(keptLines, trackBounds),
  );
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setBounds(getTrimBounds(keptLines, trackBounds)),
      REFIT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [keptLines, trackBounds]);

  return (
    <EmbeddedMap
      bounds={bounds}
      layers={[
        {
          key: 'trimmed',
          type: 'shapes',
          lines: trimmedLines,
          style: {
            strokeColor: theme.trimmedPath,
            strokeWidthDp: TRIMMED_WIDTH_DP,
          },
        },
        {
          key: 'kept',
          type: 'shapes',
          lines: keptLines,
          style: {
            strokeColor: theme.footprintFill,
            strokeWidthDp: KEPT_WIDTH_DP,
          },
        },
      ]}
      dotMarkers={markers}
      hasFitButton
      pin={endpoints?.[activeEdge]}
      pinLabel={t(`trim.${activeEdge}.label`)}
      style={styles.map}
    />
  );
});

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 150 } });
