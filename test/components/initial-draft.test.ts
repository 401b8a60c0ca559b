import { readInitialDraft } from '../../components/finds/initial-draft';
import { createTestApp, EVENT_INPUT } from '../services/test-app';

test.each(['2026-06-01', EVENT_INPUT.date])(
  'Add find in a finished event of %s defaults to the event that is paused on its land',
  async date => {
    const app = await createTestApp();
    const eventId = await app.events.createEvent(app.landId, {
      ...EVENT_INPUT,
      date,
    });
    await app.recording.finishEvent(eventId);
    await app.recording.recordEvent(app.eventId);
    await app.recording.pauseEvent(app.eventId);
    expect((await readInitialDraft(app, { eventId })).event.id).toBe(
      app.eventId,
    );
  },
);
