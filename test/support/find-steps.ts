import { screen } from '@testing-library/react-native';
import { findButton, pressButton } from './app-harness';

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectHeading = async (name: string) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

/** Presses Save on a new find, and waits for the Event map. */
export const saveFind = async () => {
  await pressButton('Save');
  await findButton('Add find');
};

/** Steps of the Find form for an `app` from `setUpApp`. */
export const createFindSteps = app => ({
  readFinds: () => app.device.storage.queryRows('SELECT * FROM finds'),

  openFindForm: async () => {
    await app.launchOnEventMap();
    await app.emitPosition([3, 4]);
    await pressButton('Add find');
    await findButton('Save');
  },

  openSavedFind: async (photoCount = 0) => {
    const ids = await app.launchOnEventMap();
    await app.createFind(ids.eventId, 'coin', [0, 0], photoCount);
    await pressButton('Coin');
    await pressButton('Edit');
    await findButton('Save');
    return ids;
  },
});
