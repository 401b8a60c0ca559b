import { useEffect, useRef } from 'react';
import type { FindDraft } from '../../models';
import { logFailure } from '../../services/concurrency/background-tasks';
import { useServices } from '../app/app-context';
import { useStableValue } from '../generic/use-stable-value';

type DraftStorage = {
  saveFind: (draft: FindDraft) => Promise<string>;
  discardDraft: () => void;
};

/** Keeps the stored draft equal to `unsavedDraft` until the find is saved or the draft is discarded. */
export const useDraftStorage = (
  unsavedDraft: FindDraft | null,
): DraftStorage => {
  const { finds } = useServices();
  const draft = useStableValue(unsavedDraft);
  const isClosedRef = useRef(false);
  useEffect(() => {
    if (!isClosedRef.current) {
      // After a failure the form still holds its values, and Save reports the fault.
      logFailure('store the find draft', finds.storeDraft(draft));
    }
  }, [draft, finds]);
  return {
    saveFind: async values => {
      isClosedRef.current = true;
      try {
        return await finds.saveFind(values);
      } catch (error) {
        isClosedRef.current = false;
        throw error;
      }
    },
    discardDraft: () => {
      isClosedRef.current = true;
      logFailure('discard the find draft', finds.discardDraft());
    },
  };
};
