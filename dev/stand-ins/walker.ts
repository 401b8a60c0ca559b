import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { offsetCoordinate } from '../scenarios';
import type { FixGenerator } from './fix-generator';

export const WALKER_ORIGIN = { lat: 52.2431, lng: 0.9172 };

const SPEED_MPS = 1.25;
const STEPS_PER_LANE = 24;
const STEERING_HEADINGS_DEG: Record<string, number | null | undefined> = {
  ArrowUp: 0,
  ArrowRight: 90,
  ArrowDown: 180,
  ArrowLeft: 270,
  l: null,
};

/** Up one lane, a step to the east and down the next, swaying so that some ground is missed. */
const getLaneHeadingDeg = (stepIndex: number): number => {
  const laneIndex = Math.floor(stepIndex / (STEPS_PER_LANE + 1));
  const isTurning = stepIndex % (STEPS_PER_LANE + 1) === STEPS_PER_LANE;
  const swayDeg =
    5 * Math.sin(stepIndex * 0.37) + 3 * Math.sin(stepIndex * 0.83);
  return isTurning ? 90 : (360 + (laneIndex % 2) * 180 + swayDeg) % 360;
};

/** A searcher who walks lanes while recording, or in the direction of the last arrow key. */
export const createWalker = (): FixGenerator => {
  const store = createStore(
    persist(() => ({ eastM: 0, northM: 0, stepIndex: 0 }), {
      name: 'swathmap-walker',
    }),
  );
  let steeredHeadingDeg: number | null = null;

  window.addEventListener('keydown', ({ key, target }) => {
    const headingDeg = STEERING_HEADINGS_DEG[key];
    if (
      headingDeg !== undefined &&
      !(target as Element).matches('input, textarea, select')
    ) {
      steeredHeadingDeg = headingDeg;
    }
  });

  return (timestampMs, isRecording) => {
    const { eastM, northM, stepIndex } = store.getState();
    const headingDeg = steeredHeadingDeg ?? getLaneHeadingDeg(stepIndex);
    if (isRecording) {
      const headingRad = (headingDeg * Math.PI) / 180;
      store.setState({
        eastM: eastM + SPEED_MPS * Math.sin(headingRad),
        northM: northM + SPEED_MPS * Math.cos(headingRad),
        stepIndex: stepIndex + 1,
      });
    }
    return [
      {
        ...offsetCoordinate(WALKER_ORIGIN, eastM, northM),
        accuracyM: 4,
        headingDeg: isRecording ? headingDeg : null,
        speedMps: isRecording ? SPEED_MPS : 0,
        timestampMs,
      },
    ];
  };
};
