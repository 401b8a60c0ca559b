import { compact } from 'es-toolkit/array';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getCoordinateBounds,
  getPointBounds,
  unionBounds,
} from '../../../geometry/bounds';
import { extendFrame } from '../../../geometry/framing';
import type { Bounds, Coordinate } from '../../../models';
import type { FindMarker } from '../../../models/find';
import type { SplitTrack, TrimEdge } from '../../../models/pass-trim';
import { useTheme } from '../../../stylesheets/theme';
import { EmbeddedMap } from '../../map/EmbeddedMap';

const KEPT_WIDTH_DP = 4;
const TRIMMED_WIDTH_DP = 2;
/** The camera stays still until the trim has been unchanged for this long. */
const REFIT_DELAY_MS = 500;

type Props = {
  split: SplitTrack;
  /** Framed if the pass has no line. */
  origin: Coordinate | null;
  /** The edge that the pin marks. */
  activeEdge: TrimEdge;
  markers: FindMarker[];
};

/** The kept lines, with each trimmed line that is not too distant. */
const getTrimBounds = ({
  keptLines,
  trimmedLines,
}: SplitTrack): Bounds | null => {
  const trimmedBounds = compact(trimmedLines.map(getCoordinateBounds));
  if (keptLines.length === 0) {
    return trimmedBounds.length === 0
      ? null
      : trimmedBounds.reduce(unionBounds);
  }
  const frame = compact(keptLines.map(getCoordinateBounds)).reduce(unionBounds);
  return trimmedBounds
    .map(bounds => extendFrame(frame, bounds))
    .reduce(unionBounds, frame);
};

export const TrimMap = memo(({ split, origin, activeEdge, markers }: Props) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { keptLines, trimmedLines } = split;
  const [bounds, setBounds] = useState(() => getTrimBounds(split));
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setBounds(getTrimBounds(split)),
      REFIT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [split]);

  return (
    <EmbeddedMap
      bounds={bounds ?? getPointBounds(origin)}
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
      pin={
        activeEdge === 'start' ? keptLines[0]?.[0] : keptLines.at(-1)?.at(-1)
      }
      pinLabel={t(`trim.${activeEdge}.label`)}
      style={styles.map}
    />
  );
});

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 150 } });
