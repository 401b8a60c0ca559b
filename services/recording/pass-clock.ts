import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Pass } from '../../models';
import { getRecordTarget } from '../../models/event-state';
import type { Clock, DeviceClock } from '../dependencies';

/** A smaller difference between two clocks is latency or a routine adjustment. */
const TOLERANCE_MS = 3000;
/** Fixes are live when this many in a row arrive at the intervals of their timestamps. */
const LIVE_FIX_COUNT = 3;
const MAX_LIVE_INTERVAL_MS = 10_000;
/** Fix timestamps that are further apart than this do not time an interval. */
const MAX_ANCHOR_AGE_MS = 24 * 60 * 60 * 1000;

export const passClockStateSchema = z.object({
  /** The pass's time minus the device clock. */
  correctionMs: z.number(),
  /** The latest live fix: its own timestamp, and its delivery on both clocks. */
  anchor: z
    .object({
      timestampMs: z.number(),
      deviceTimeMs: z.number(),
      passTimeMs: z.number(),
    })
    .nullable(),
});
type PassClockState = z.infer<typeof passClockStateSchema>;

/** The device clock, except that during a recording it ignores changes made since the pass began. */
export type PassClock = Clock & {
  /**
   * Returns the time of a Record command for an event with `passes`. The state carries over only if
   * the command resumes `lastPassId`, the pass that this clock timed last.
   */
  startCorrection: (passes: Pass[], lastPassId: string | undefined) => number;
  /** The state keeps following clock changes until the next `startCorrection`. */
  stopCorrection: () => void;
  getState: () => PassClockState;
  restoreState: (state: PassClockState) => void;
  /** Takes the timestamp of each fix as it arrives. */
  timeFix: (timestampMs: number) => { receivedAtMs: number; delayMs: number };
  /** True while fixes suggest a change that occurred in their absence, and are not yet live. */
  isRevisionPending: () => boolean;
  /** The sum of the steps that this clock has taken because fixes revealed such a change. */
  getRevisionMs: () => number;
};

type Reading = { deviceTimeMs: number; uptimeMs: number };

const getElapsed = (from: Reading, to: Reading): Reading => ({
  deviceTimeMs: to.deviceTimeMs - from.deviceTimeMs,
  uptimeMs: to.uptimeMs - from.uptimeMs,
});

/**
 * Uptime stops while a phone sleeps, so it shows every backward change, but a forward one only
 * while the phone is known to be awake. Fix timestamps show the rest, if they come from satellites.
 */
export const createPassClock = (
  deviceClock: DeviceClock,
  deviceStore: StoreApi<{ isAppActive: boolean }>,
): PassClock => {
  const hasUptime = deviceClock.getUptimeMs !== undefined;
  const readDeviceClock = (): Reading => ({
    deviceTimeMs: deviceClock.getTimeMs(),
    uptimeMs: Math.round(deviceClock.getUptimeMs?.() ?? 0),
  });
  let state: PassClockState = { correctionMs: 0, anchor: null };
  let isCorrecting = false;
  let revisionMs = 0;
  let lastReading = readDeviceClock();
  let wasAppActive = deviceStore.getState().isAppActive;
  let lastFix: (Reading & { timestampMs: number }) | null = null;
  let liveFixCount = 0;
  /** Whether the device clock has run on without a jump or a lack of fixes since the anchor. */
  let isContinuous = false;
  /** The device clock minus the timestamp of a live fix. */
  let fixOffsetMs = 0;

  const updateCorrection = (): Reading => {
    const reading = readDeviceClock();
    const elapsed = getElapsed(lastReading, reading);
    const changeMs = elapsed.deviceTimeMs - elapsed.uptimeMs;
    const isForwardChange =
      hasUptime && wasAppActive && changeMs > TOLERANCE_MS;
    if (isForwardChange || changeMs < -TOLERANCE_MS) {
      state.correctionMs -= changeMs;
    }
    lastReading = reading;
    wasAppActive = deviceStore.getState().isAppActive;
    return reading;
  };
  deviceStore.subscribe(() => updateCorrection());

  const isRevisionPending = (): boolean => {
    const { anchor } = state;
    if (isContinuous || !anchor || !lastFix) {
      return false;
    }
    const elapsedMs = lastFix.timestampMs - anchor.timestampMs;
    const deviceElapsedMs = lastFix.deviceTimeMs - anchor.deviceTimeMs;
    return (
      elapsedMs > 0 &&
      elapsedMs < MAX_ANCHOR_AGE_MS &&
      Math.abs(deviceElapsedMs - elapsedMs) > TOLERANCE_MS
    );
  };

  const moveAnchor = (timestampMs: number, deviceTimeMs: number): void => {
    if (state.anchor && isRevisionPending()) {
      const elapsedMs = timestampMs - state.anchor.timestampMs;
      const correctionMs = state.anchor.passTimeMs + elapsedMs - deviceTimeMs;
      revisionMs += correctionMs - state.correctionMs;
      state.correctionMs = correctionMs;
    }
    const offsetMs = deviceTimeMs - timestampMs;
    fixOffsetMs = Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0;
    const passTimeMs = deviceTimeMs + state.correctionMs;
    state.anchor = { timestampMs, deviceTimeMs, passTimeMs };
    isContinuous = true;
  };

  const toAppTimeMs = ({ deviceTimeMs }: Reading): number =>
    deviceTimeMs + (isCorrecting ? state.correctionMs : 0);

  return {
    getTimeMs: () => toAppTimeMs(updateCorrection()),
    startCorrection: (passes, lastPassId) => {
      const { deviceTimeMs } = updateCorrection();
      const pass = passes.at(-1);
      const { action } = getRecordTarget(
        passes,
        deviceTimeMs + state.correctionMs,
      );
      if (action === 'start' || pass?.id !== lastPassId) {
        state = { correctionMs: 0, anchor: null };
      }
      if (pass?.pausedAt) {
        const minCorrectionMs = Date.parse(pass.pausedAt) - deviceTimeMs;
        state.correctionMs = Math.max(state.correctionMs, minCorrectionMs);
      }
      isCorrecting = true;
      return deviceTimeMs + state.correctionMs;
    },
    stopCorrection: () => {
      isCorrecting = false;
    },
    getState: () => ({ ...state }),
    restoreState: ({ correctionMs, anchor }) => {
      state = { correctionMs, anchor };
    },
    timeFix: timestampMs => {
      const reading = updateCorrection();
      const previousFix = lastFix ?? { ...reading, timestampMs };
      const intervalMs = timestampMs - previousFix.timestampMs;
      const deliveryIntervalMs = getElapsed(previousFix, reading).deviceTimeMs;
      const isLive =
        intervalMs <= MAX_LIVE_INTERVAL_MS &&
        Math.abs(deliveryIntervalMs - intervalMs) < intervalMs / 2;
      if (!lastFix || intervalMs !== 0) {
        liveFixCount = isLive ? liveFixCount + 1 : 1;
      }
      isContinuous &&=
        deliveryIntervalMs >= 0 && deliveryIntervalMs <= MAX_LIVE_INTERVAL_MS;
      lastFix = { ...reading, timestampMs };
      if (isLive && liveFixCount >= LIVE_FIX_COUNT) {
        moveAnchor(timestampMs, reading.deviceTimeMs);
      }
      return {
        receivedAtMs: toAppTimeMs(reading),
        delayMs: Math.max(0, reading.deviceTimeMs - timestampMs - fixOffsetMs),
      };
    },
    isRevisionPending,
    getRevisionMs: () => revisionMs,
  };
};
