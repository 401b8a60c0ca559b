import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createThemedStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText, Caption } from './AppText';
import { MinusIcon, PlusIcon } from './icons';
import { Touchable } from './Touchable';
import { useIsNarrow } from './use-is-narrow';

const REPEAT_INTERVAL_MS = 100;
/** A held button doubles its step count after this many repeats. */
const REPEATS_PER_DOUBLING = 10;
const MAX_STEP_COUNT = 16;

type StepButtonProps = {
  label: string;
  direction: -1 | 1;
  isEnabled: boolean;
  onStep: (stepCount: number) => void;
};

const StepButton = ({
  label,
  direction,
  isEnabled,
  onStep,
}: StepButtonProps): ReactElement => {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && !isEnabled) {
    setIsHeld(false);
  }
  const emitSteps = useLatestCallback((stepCount: number) =>
    onStep(direction * Math.min(stepCount, MAX_STEP_COUNT)),
  );
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    let repeatCount = 0;
    const intervalId = setInterval(() => {
      emitSteps(2 ** Math.floor(repeatCount / REPEATS_PER_DOUBLING));
      repeatCount += 1;
    }, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [emitSteps, isHeld]);
  const Icon = direction < 0 ? MinusIcon : PlusIcon;
  return (
    <Touchable
      isRepeatable
      aria-label={label}
      disabled={!isEnabled}
      style={[
        styles.button,
        useIsNarrow() && styles.narrowButton,
        direction < 0 ? styles.decrement : styles.increment,
      ]}
      onPress={() => emitSteps(1)}
      onLongPress={() => {
        emitSteps(1);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    >
      <Icon size={20} color={useTheme().accent} />
    </Touchable>
  );
};

type Props = {
  label: string;
  valueText: string;
  decrement: Pick<StepButtonProps, 'label' | 'isEnabled'>;
  increment: Pick<StepButtonProps, 'label' | 'isEnabled'>;
  /** `stepCount` is negative for a decrement. */
  onStep: (stepCount: number) => void;
};

/** Each half of the box is a button, which repeats while it is held. */
export const Stepper = ({
  label,
  valueText,
  decrement,
  increment,
  onStep,
}: Props): ReactElement => {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.stepper}>
      <View
        accessible
        role="group"
        aria-label={`${label} ${valueText}`}
        style={styles.value}
      >
        <Caption maxFontSizeMultiplier={1.2}>{label}</Caption>
        <AppText
          variant="value"
          maxFontSizeMultiplier={1.2}
          style={isNarrow && styles.narrowText}
        >
          {valueText}
        </AppText>
      </View>
      <StepButton {...decrement} direction={-1} onStep={onStep} />
      <StepButton {...increment} direction={1} onStep={onStep} />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  stepper: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.recordingControl,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.divider,
  },
  value: { alignItems: 'center' },
  narrowText: { fontSize: 14 },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  narrowButton: { paddingHorizontal: 2 },
  decrement: { left: 0, alignItems: 'flex-start' },
  increment: { right: 0, alignItems: 'flex-end' },
}));
