import { isStorageFullError } from '../../services/errors';

/** Returns and forgets the messages of the warnings so far. */
export const takeWarnings = () =>
  jest
    .mocked(console.warn)
    .mock.calls.splice(0)
    .map(args => args.join(': '));

// The app logs each failure. A warning that a test has not taken fails it, except for a full disk.
beforeEach(() => {
  jest
    .spyOn(console, 'warn')
    .mockImplementation(() => {})
    .mockClear();
});

afterEach(() => {
  expect(
    takeWarnings().filter(message => !isStorageFullError(message)),
  ).toEqual([]);
});
