import { createContext } from 'react';

export type ProgressDialogProps = {
  title: string;
  message?: string;
  /** From 0 to 1; null while the amount of work is unknown. */
  progress: number | null;
  /** Omitted while the work cannot be canceled. */
  onCancel?: () => void;
  /** Hides the dialog, and is called once the system has removed it. */
  onHidden?: () => void;
};

/** Shows, updates or closes the progress dialog. `DialogProvider` draws it, since iOS presents one modal at a time. */
export const ProgressContext = createContext<
  ((props: ProgressDialogProps | null) => void) | null
>(null);
ProgressContext.displayName = 'ProgressContext';
