import { screen } from '@testing-library/react-native';
import { findButton, pressButton, setUpApp } from '../support/app-harness';

const app = setUpApp();

describe('after a drive to the next field', () => {
  beforeEach(async () => {
    await app.launchOnEventMap();
    await app.startRecording();
    await app.runInAct(async () => {
      await app.device.walkLine([0, 0], [50, 0]);
      await app.device.walkLine([50, 0], [550, 0], { stepM: 20 });
      await app.device.walkLine([550, 0], [800, 0]);
    });
  });

  test('Finish offers to end the pass at the drive, and says what that leaves out', async () => {
    await pressButton('Finish event');
    await pressButton('Finish');
    await screen.findByText(/^You drove away at .+ End this pass there\?$/);
    expect(screen.getByText(/^The 250 m recorded after/)).toBeOnTheScreen();
    await pressButton('End pass there');
    await pressButton('Back to map');
    expect(await screen.findByLabelText('Covered 77 m²')).toBeOnTheScreen();
  });

  test('an offer that was declined at Stop does not return at Finish', async () => {
    await pressButton('Stop');
    await pressButton('Keep whole pass');
    await pressButton('Finish event');
    await pressButton('Finish');
    await pressButton('Back to map');
    expect(await screen.findByLabelText('Distance 300 m')).toBeOnTheScreen();
  });
});

test('the conflict dialog names another land', async () => {
  await app.launchOnEventMap();
  const eventId = await app.createEvent(await app.createLand('East Beach'));
  await app.runInAct(() => app.services.recording.recordEvent(eventId));
  await pressButton('Record');
  expect(
    await screen.findByText('“Morning pass” is recording on East Beach'),
  ).toBeOnTheScreen();
});

test('on iOS, the message before the background prompt cannot be declined', async () => {
  app.device.permissions.location.background = 'requestable';
  await app.launchOnEventMap();
  await pressButton('Record');
  await findButton('Continue');
  expect(screen.queryByText('Not now')).toBeNull();
  await pressButton('Continue');
  await screen.findByText('Recording');
  expect(app.device.permissions.requestCounts.background).toBe(1);
});
