import type { MeasuredPass, Pass } from '.';
import { EMPTY_PASS_MEASUREMENTS } from './pass';
import type { EventWithPasses } from './read-models';
import { clampTimestamp, toTimestamp } from './timestamp';

/** Record starts a new pass after a longer pause. */
const MAX_PAUSE_MS = 6 * 60 * 60 * 1000;

/** Each `apply` function returns its `state` argument if the command has no effect. */
export type EventState = Pick<
  EventWithPasses,
  'status' | 'finishedAt' | 'passes'
>;

const updateOpenPass = (
  passes: MeasuredPass[],
  getChanges: (pass: Pass) => Partial<Pass>,
): MeasuredPass[] =>
  passes.map(pass =>
    pass.endedAt === null ? { ...pass, ...getChanges(pass) } : pass,
  );

const closeOpenPass = (passes: MeasuredPass[], nowMs: number): MeasuredPass[] =>
  updateOpenPass(passes, pass => ({
    endedAt: pass.pausedAt ?? clampTimestamp(nowMs, pass.resumedAt),
    pausedAt: null,
  }));

const resumeOpenPass = (
  passes: MeasuredPass[],
  nowMs: number,
): MeasuredPass[] =>
  updateOpenPass(passes, pass => {
    const pausedAt = pass.pausedAt ?? pass.resumedAt;
    const resumedAt = clampTimestamp(nowMs, pausedAt);
    return {
      pausedAt: null,
      resumedAt,
      pauses: [...pass.pauses, { startedAt: pausedAt, endedAt: resumedAt }],
    };
  });

/** What a Record command at `nowMs` would do. */
export const getRecordTarget = (
  passes: Pass[],
  nowMs: number,
): { action: 'start' | 'resume'; passIndex: number } => {
  const lastPass = passes.at(-1);
  const isResumable =
    lastPass?.endedAt === null &&
    (lastPass.pausedAt === null ||
      nowMs - Date.parse(lastPass.pausedAt) <= MAX_PAUSE_MS);
  return isResumable
    ? { action: 'resume', passIndex: lastPass.index }
    : { action: 'start', passIndex: (lastPass?.index ?? 0) + 1 };
};

/** `newPassKeys` is used only if a pass starts. */
export const applyRecord = (
  state: EventState,
  nowMs: number,
  newPassKeys: Pick<Pass, 'id' | 'eventId'>,
): EventState => {
  if (state.status === 'recording') {
    return state;
  }
  const { action, passIndex } = getRecordTarget(state.passes, nowMs);
  const newPass: MeasuredPass = {
    ...newPassKeys,
    index: passIndex,
    startedAt: toTimestamp(nowMs),
    endedAt: null,
    pausedAt: null,
    resumedAt: toTimestamp(nowMs),
    pauses: [],
    trim: null,
    driveStartedAt: null,
    ...EMPTY_PASS_MEASUREMENTS,
  };
  const passes =
    action === 'resume'
      ? resumeOpenPass(state.passes, nowMs)
      : [...closeOpenPass(state.passes, nowMs), newPass];
  return { status: 'recording', finishedAt: null, passes };
};

export const applyPause = (state: EventState, nowMs: number): EventState =>
  state.status === 'recording'
    ? {
        ...state,
        status: 'paused',
        passes: updateOpenPass(state.passes, pass => ({
          pausedAt: clampTimestamp(nowMs, pass.resumedAt),
        })),
      }
    : state;

export const applyStop = (state: EventState, nowMs: number): EventState =>
  state.passes.at(-1)?.endedAt === null
    ? { ...state, status: 'paused', passes: closeOpenPass(state.passes, nowMs) }
    : state;

export const applyFinish = (state: EventState, nowMs: number): EventState =>
  state.status === 'finished'
    ? state
    : {
        status: 'finished',
        finishedAt: toTimestamp(nowMs),
        passes: closeOpenPass(state.passes, nowMs),
      };

export const applyReopen = (state: EventState): EventState =>
  state.status === 'finished'
    ? { ...state, status: 'paused', finishedAt: null }
    : state;

/** Notes a drive in a pass, or with null that the offer to end the pass there has been made. */
export const setDriveStart = (
  state: EventState,
  passId: string,
  driveStartedAt: Pass['driveStartedAt'],
): EventState => ({
  ...state,
  passes: state.passes.map(pass =>
    pass.id === passId ? { ...pass, driveStartedAt } : pass,
  ),
});

/** Moves the Record command that ended the open pass's latest pause. */
export const setResumeTime = (
  state: EventState,
  timeMs: number,
): EventState => ({
  ...state,
  passes: resumeOpenPass(
    updateOpenPass(state.passes, ({ pauses, resumedAt }) => ({
      pausedAt: pauses.at(-1)?.startedAt ?? resumedAt,
      pauses: pauses.slice(0, -1),
    })),
    timeMs,
  ),
});
