import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Clock } from '../../services/dependencies';
import {
  createPositionError,
  ERROR_MODELS,
  offsetCoordinate,
} from '../scenarios';
import { createRandom } from '../scenarios/random';
import { controlStore, isWalkerMoving, recorderStore } from './controls';
import type { FixGenerator } from './fix-generator';

export const WALKER_ORIGIN = { lat: 52.2431, lng: 0.9172 };

const MIN_DRIVING_SPEED_MPS = 5;
const STEP_INTERVAL_MS = 1000;
const ERROR_SEED = 1;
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

/** A searcher who walks lanes, drives east or follows the last arrow key, whether watched or not. */
export const createWalker = (clock: Clock): FixGenerator => {
  const store = createStore(
    persist(() => ({ eastM: 0, northM: 0, stepIndex: 0 }), {
      name: 'swathmap-walker',
    }),
  );
  const random = createRandom(ERROR_SEED);
  const getEastErrorM = createPositionError(ERROR_MODELS.phone, random);
  const getNorthErrorM = createPositionError(ERROR_MODELS.phone, random);
  let steeredHeadingDeg: number | null = null;
  let speedMps = 0;
  let lastStepAtMs = clock.getTimeMs();

  const getHeadingDeg = (stepIndex: number): number =>
    steeredHeadingDeg ??
    (speedMps >= MIN_DRIVING_SPEED_MPS ? 90 : getLaneHeadingDeg(stepIndex));

  const advanceWalker = (timeMs: number): void => {
    let { eastM, northM, stepIndex } = store.getState();
    for (
      ;
      lastStepAtMs + STEP_INTERVAL_MS <= timeMs;
      lastStepAtMs += STEP_INTERVAL_MS
    ) {
      const headingRad = (getHeadingDeg(stepIndex) * Math.PI) / 180;
      eastM += speedMps * Math.sin(headingRad);
      northM += speedMps * Math.cos(headingRad);
      stepIndex += Number(speedMps > 0);
    }
    store.setState({ eastM, northM, stepIndex });
  };

  const updateSpeed = (): void => {
    const newSpeedMps = isWalkerMoving()
      ? controlStore.getState().walkerSpeedMps
      : 0;
    if (newSpeedMps !== speedMps) {
      advanceWalker(clock.getTimeMs());
      speedMps = newSpeedMps;
    }
  };
  updateSpeed();
  controlStore.subscribe(updateSpeed);
  recorderStore.subscribe(updateSpeed);

  window.addEventListener('keydown', ({ key, target }) => {
    const headingDeg = STEERING_HEADINGS_DEG[key];
    if (
      headingDeg !== undefined &&
      !(target as Element).matches('input, textarea, select')
    ) {
      steeredHeadingDeg = headingDeg;
    }
  });

  return timestampMs => {
    advanceWalker(timestampMs);
    const { eastM, northM, stepIndex } = store.getState();
    const { gpsError, signal } = controlStore.getState();
    const errorScale = gpsError === 'none' ? 0 : 1;
    const fix = {
      ...offsetCoordinate(
        WALKER_ORIGIN,
        eastM + errorScale * getEastErrorM(),
        northM + errorScale * getNorthErrorM(),
      ),
      accuracyM: signal === 'weak' ? 40 : 4,
      headingDeg: speedMps > 0 ? getHeadingDeg(stepIndex) : null,
      speedMps,
      timestampMs,
    };
    return signal === 'none' ? [] : [fix];
  };
};
