import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import type { FindDraft } from '../../models';
import { useServices } from '../app/app-context';

/** Stores an unsaved draft when the app leaves the foreground, where it may be killed. */
export const useDraftStorage = (
  getUnsavedDraft: () => FindDraft | null,
): void => {
  const { finds, deviceStore } = useServices();
  const readUnsavedDraft = useEffectEvent(getUnsavedDraft);
  useEffect(
    () =>
      deviceStore.subscribe((state, previousState) => {
        const draft =
          previousState.isAppActive && !state.isAppActive && readUnsavedDraft();
        if (draft) {
          // After a failure the form still holds its values, and Save reports the fault.
          finds.storeDraft(draft).catch(noop);
        }
      }),
    [deviceStore, finds],
  );
};
