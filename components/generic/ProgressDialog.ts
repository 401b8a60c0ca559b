import { createContext, useLayoutEffect } from 'react';
import { useRequiredContext } from './use-required-context';

export type ProgressDialogProps = {
  title: string;
  message?: string;
  /** From 0 to 1; null while the amount of work is unknown. */
  progress: number | null;
  /** Omitted while the work cannot be canceled. */
  onCancel?: () => void;
};

export const ProgressContext = createContext<
  ((props: ProgressDialogProps | null) => void) | null
>(null);
ProgressContext.displayName = 'ProgressContext';

/** Blocks the app while it is mounted. `DialogProvider` draws it, since iOS presents one modal at a time. */
export const ProgressDialog = (props: ProgressDialogProps): null => {
  const setProgressProps = useRequiredContext(ProgressContext);
  useLayoutEffect(() => {
    setProgressProps(props);
    return () => setProgressProps(null);
  }, [props, setProgressProps]);
  return null;
};
