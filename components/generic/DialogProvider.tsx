import { createContext, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRequiredContext } from './use-required-context';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { MenuRow } from './MenuRow';
import type { MenuItem } from './MenuRow';

type DialogOptions = {
  title: string;
  message?: string;
  items?: MenuItem[];
  confirmLabel?: string;
  /** Runs after `confirmLabel` is pressed, while the dialog shows activity. It must not reject. */
  confirmAction?: () => Promise<void>;
  isDestructive?: boolean;
  /** Defaults to Cancel with `confirmLabel`, and to Close without. */
  dismissLabel?: string;
};

/** Replaces the open dialog. Resolves true if the user presses `confirmLabel`. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

type DialogRequest = DialogOptions & {
  resolve: (isConfirmed: boolean) => void;
  isBusy?: boolean;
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
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const showDialog = useMemo((): ShowDialog => {
    let resolvePrevious: DialogRequest['resolve'] | undefined;
    return options =>
      new Promise(resolve => {
        resolvePrevious?.(false);
        resolvePrevious = resolve;
        Keyboard.dismiss();
        setRequest({ ...options, resolve });
      });
  }, []);

  const closeDialog = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequest(current =>
      current?.resolve === request?.resolve ? null : current,
    );
  };

  const confirmDialog = async (): Promise<void> => {
    if (request?.confirmAction) {
      setRequest({ ...request, isBusy: true });
      await request.confirmAction();
    }
    closeDialog(true);
  };

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && (
        <Dialog
          isBusy={request.isBusy}
          title={request.title}
          message={request.message}
          onDismiss={() => closeDialog(false)}
        >
          {request.items?.map((item, index) => (
            <MenuRow
              key={index}
              {...item}
              onPress={() => {
                // One batch, so a dialog that the item opens reuses the native modal.
                closeDialog(false);
                item.onPress();
              }}
            />
          ))}
          {request.confirmLabel !== undefined && (
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={confirmDialog}
            />
          )}
          <Button
            label={
              request.dismissLabel ??
              t(request.confirmLabel ? 'common.cancel' : 'common.close')
            }
            variant="outline"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </DialogContext>
  );
};
