import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveTrimEdge, stepTrimTime } from '../../../models/pass-trim';
import type {
  IndexedTrack,
  TimeRange,
  TrimEdge,
} from '../../../models/pass-trim';
import { toCalendarDate } from '../../../models/calendar-date';
import { MAP_COLORS, SIZES } from '../../../stylesheets/theme';
import { formatDate } from '../../../translation/locale-formats';
import { RangeSlider } from '../../generic/RangeSlider';
import { Stepper } from '../../generic/Stepper';

/** A few meters of walking. */
const STEP_MS = 5000;
const EDGES: TrimEdge[] = ['start', 'end'];

type Props = {
  track: IndexedTrack;
  /** The whole pass. */
  limits: TimeRange;
  trim: TimeRange;
  onChange: (trim: TimeRange, movedEdge: TrimEdge) => void;
};

/** A slider for large changes, and a stepper for each edge. */
export const TrimControls = ({
  track,
  limits,
  trim,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isOneDay = toCalendarDate(limits.start) === toCalendarDate(limits.end);
  const getTexts = (edge: TrimEdge): { label: string; valueText: string } => {
    const label = t(`trim.${edge}.label`);
    const time = new Date(trim[edge]);
    return {
      label: isOneDay
        ? label
        : `${label} · ${formatDate(time, 'shortWeekday')}`,
      valueText: formatDate(time, 'timeWithSeconds'),
    };
  };
  const getSteppedTrim = (edge: TrimEdge, stepCount: number): TimeRange =>
    moveTrimEdge(
      trim,
      limits,
      edge,
      stepTrimTime(track, trim[edge], stepCount * STEP_MS),
    );
  const canStep = (edge: TrimEdge, stepCount: number): boolean =>
    getSteppedTrim(edge, stepCount)[edge] !== trim[edge];
  const stepEdge = (edge: TrimEdge, stepCount: number): void =>
    onChange(getSteppedTrim(edge, stepCount), edge);

  return (
    <>
      <RangeSlider
        limits={limits}
        values={trim}
        color={MAP_COLORS.footprint}
        getTexts={getTexts}
        onChange={(edge, timeMs) =>
          onChange(moveTrimEdge(trim, limits, edge, timeMs), edge)
        }
        onStep={stepEdge}
      />
      <View style={styles.steppers}>
        {EDGES.map(edge => (
          <Stepper
            key={edge}
            {...getTexts(edge)}
            decrement={{
              label: t(`trim.${edge}.decrement`),
              isEnabled: canStep(edge, -1),
            }}
            increment={{
              label: t(`trim.${edge}.increment`),
              isEnabled: canStep(edge, 1),
            }}
            onStep={stepCount => stepEdge(edge, stepCount)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.screenPadding,
  },
});
