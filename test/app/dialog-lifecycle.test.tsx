import { act, renderHook, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useProgressTask } from '../../components/app/use-progress-task';
import {
  DialogProvider,
  useShowDialog,
} from '../../components/generic/DialogProvider';
import '../../translation';

afterEach(() => jest.restoreAllMocks());

test('after the provider unmounts, its open request and any later one resolve false', async () => {
  const { result, unmount } = renderHook(useShowDialog, {
    wrapper: DialogProvider,
  });
  const options = { title: 'Restore this backup?', confirmLabel: 'Restore' };
  let response;
  act(() => {
    response = result.current(options);
  });
  unmount();
  expect(await response).toBe(false);
  expect(await result.current(options)).toBe(false);
});

test.each(['android', 'ios'] as const)(
  'on %s, a task that has closed its dialog neither blocks nor closes that of a later task',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { result } = renderHook(useProgressTask, { wrapper: DialogProvider });
    const startTask = (title: string) => {
      let task;
      act(() => {
        result.current(
          title,
          ({ onProgress }, { closeDialog }) =>
            new Promise(resolveTask => {
              onProgress(0);
              task = { closeDialog, resolveTask };
            }),
        );
      });
      return task;
    };
    const { closeDialog, resolveTask } = startTask('First');
    const onClosed = jest.fn();
    await act(async () => {
      closeDialog().then(onClosed);
    });
    expect(onClosed).toHaveBeenCalledTimes(platform === 'ios' ? 0 : 1);
    await act(async () => screen.UNSAFE_queryByType(Modal)?.props.onDismiss());
    expect(onClosed).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

    startTask('Second');
    await act(async () => resolveTask());
    expect(screen.getByText('Second')).toBeOnTheScreen();
  },
);
