import {
  applyFinish,
  applyPause,
  applyRecord,
  applyReopen,
  applyStop,
  getRecordTarget,
} from '../../models/event-state';
import type { EventState } from '../../models/event-state';
import { getActiveDurationS, getDurationS } from '../../models/pass-duration';

const SIX_HOURS_MS = 6 * 3_600_000;

const COMMANDS: Record<
  string,
  (state: EventState, nowMs: number) => EventState
> = {
  record: (state, nowMs) =>
    applyRecord(state, nowMs, { id: `pass-${nowMs}`, eventId: 'event' }),
  pause: applyPause,
  stop: applyStop,
  finish: applyFinish,
  reopen: applyReopen,
};

/** Applies each `command@seconds` of `script` to a planned event. */
const runScript = (script: string) =>
  script.split(' ').reduce<EventState>(
    (state, step) => {
      const [command, timeS] = step.split('@');
      return COMMANDS[command](state, Number(timeS) * 1000);
    },
    { status: 'planned', finishedAt: null, passes: [] },
  );

test.each([
  ['pause@0 stop@1 reopen@2', 'planned', 0, 0, 0],
  ['finish@0', 'finished', 0, 0, 0],
  ['finish@0 reopen@1', 'paused', 0, 0, 0],
  ['record@0 record@5', 'recording', 1, 100, 100],
  ['record@0 pause@10 pause@20', 'paused', 1, 10, 10],
  ['record@0 pause@10 record@30', 'recording', 1, 100, 80],
  ['record@0 pause@10 stop@30', 'paused', 1, 10, 10],
  ['record@0 stop@10 record@30 finish@35 stop@40', 'finished', 2, 15, 15],
  ['record@0 finish@10 record@90', 'recording', 2, 20, 20],
  ['record@50 stop@10', 'paused', 1, 0, 0],
  ['record@50 pause@60 record@10 finish@20', 'finished', 1, 10, 10],
])(
  '%s is %s with %d passes, %d s in all and %d s active at 100 s',
  (script, status, ...metrics) => {
    const { passes, ...state } = runScript(script);
    expect(state).toEqual({
      status,
      finishedAt: status === 'finished' ? expect.any(String) : null,
    });
    expect([
      passes.length,
      getDurationS(passes, 100_000),
      getActiveDurationS(passes, 100_000),
    ]).toEqual(metrics);
  },
);

test.each([
  ['finish@0', 0, 'start', 1],
  ['record@0 stop@0', 0, 'start', 2],
  ['record@0 pause@0', SIX_HOURS_MS, 'resume', 1],
  ['record@0 pause@0', SIX_HOURS_MS + 1, 'start', 2],
  ['record@0', 2 * SIX_HOURS_MS, 'resume', 1],
])(
  'after %s, Record at %d ms would %s pass %d',
  (script, nowMs, action, passIndex) => {
    expect(getRecordTarget(runScript(script).passes, nowMs)).toEqual({
      action,
      passIndex,
    });
  },
);
