import { noop } from 'es-toolkit/function';
import {
  createContext,
  Fragment,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { DialogProps } from './Dialog';
import { MenuList } from './MenuList';
import type { MenuItem } from './MenuRow';
import { ProgressBar } from './ProgressBar';
import { ProgressContext } from './progress-context';
import type { ProgressDialogProps } from './progress-context';
import { TouchClearance } from './TouchClearance';
import { useRequiredContext } from './use-required-context';

type DialogOptions = {
  title: string;
  message?: string;
  items?: MenuItem[];
  /** Shows activity until another dialog replaces this one. */
  isBusy?: boolean;
  confirmLabel?: string;
  /** Runs after `confirmLabel` is pressed, while the dialog shows activity. It must not reject. */
  confirmAction?: () => Promise<void>;
  /** Also keeps `confirmLabel` away from the control that opened the dialog. */
  isDestructive?: boolean;
  /** Defaults to Cancel with `confirmLabel`, and to Close without. */
  dismissLabel?: string;
};

/** Replaces the open dialog. Resolves true if the user presses `confirmLabel`. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

type DialogRequest = DialogOptions &
  Pick<DialogProps, 'offsetDp'> & {
    id: number;
    resolve: (isConfirmed: boolean) => void;
  };

const DialogContext = createContext<ShowDialog | null>(null);
DialogContext.displayName = 'DialogContext';

export const useShowDialog = (): ShowDialog =>
  useRequiredContext(DialogContext);

export const DialogProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const { t } = useTranslation();
  const [openRequest, setOpenRequest] = useState<DialogRequest | null>(null);
  const [progressProps, setProgressProps] =
    useState<ProgressDialogProps | null>(null);

  const lastRequestRef = useRef<DialogRequest | null>(null);
  const isUnmountedRef = useRef(false);

  // A service outlives the root view, and can hold a lock while it awaits a response.
  useEffect(() => {
    isUnmountedRef.current = false;
    return () => {
      isUnmountedRef.current = true;
      lastRequestRef.current?.resolve(false);
    };
  }, []);

  const showDialog = useCallback<ShowDialog>(
    options =>
      new Promise(resolve => {
        if (isUnmountedRef.current) {
          resolve(false);
          return;
        }
        const previous = lastRequestRef.current;
        previous?.resolve(false);
        lastRequestRef.current = {
          ...options,
          id: (previous?.id ?? 0) + 1,
          resolve,
        };
        Keyboard.dismiss();
        setOpenRequest(lastRequestRef.current);
      }),
    [],
  );

  const renderRequest = (request: DialogRequest): ReactElement => {
    const { id, items, confirmLabel, confirmAction, isDestructive } = request;
    const updateRequest = (changes: Partial<DialogRequest> | null): void =>
      setOpenRequest(current =>
        current?.id === id ? changes && { ...current, ...changes } : current,
      );
    const closeDialog = (isConfirmed: boolean): void => {
      request.resolve(isConfirmed);
      updateRequest(null);
    };
    const dismissDialog = (): void => closeDialog(false);
    const confirmDialog = async (): Promise<void> => {
      if (confirmAction) {
        updateRequest({ isBusy: true });
        await confirmAction();
      }
      closeDialog(true);
    };
    const footer = (
      <Fragment key={id}>
        {confirmLabel !== undefined && (
          <TouchClearance
            onOverlap={offsetDp => isDestructive && updateRequest({ offsetDp })}
          >
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirmDialog}
            />
          </TouchClearance>
        )}
        <Button
          label={
            request.dismissLabel ??
            t(confirmLabel ? 'common.cancel' : 'common.close')
          }
          variant="outline"
          onPress={dismissDialog}
        />
      </Fragment>
    );
    return (
      <Dialog
        title={request.title}
        message={request.message}
        isBusy={request.isBusy}
        offsetDp={request.offsetDp}
        onDismiss={dismissDialog}
        onHidden={progressProps?.onHidden}
        footer={!request.isBusy && footer}
      >
        {items && <MenuList key={id} items={items} onClose={dismissDialog} />}
      </Dialog>
    );
  };

  const renderProgress = ({
    progress,
    onCancel,
    onHidden,
    ...texts
  }: ProgressDialogProps): ReactElement => {
    const percent = Math.floor((progress ?? 0) * 100);
    return (
      <Dialog
        {...texts}
        isBusy={progress === null}
        isVisible={!onHidden}
        onDismiss={noop}
        onHidden={onHidden}
        footer={
          onCancel && (
            <Button
              label={t('common.cancel')}
              variant="outline"
              onPress={onCancel}
            />
          )
        }
      >
        <ProgressBar
          label={t('common.percentDone', { percent })}
          percent={percent}
        />
      </Dialog>
    );
  };

  return (
    <DialogContext value={showDialog}>
      <ProgressContext value={setProgressProps}>{children}</ProgressContext>
      {openRequest
        ? renderRequest(openRequest)
        : progressProps && renderProgress(progressProps)}
    </DialogContext>
  );
};
