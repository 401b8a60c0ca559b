import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { logError } from '../../services/errors';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';
import { createResolver } from './create-resolver';
import { getFailureAdvice } from './failure-messages';

type Options<Values, Output, Result> = {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** True when `initialValues` are themselves unsaved, as in a restored draft. */
  isInitiallyUnsaved?: boolean;
  saveValues: (output: Output, values: Values) => Promise<Result>;
  /** Navigates away from the form; defaults to Back. */
  onSaved?: (result: Result) => void;
  /** Called when navigation removes the form, but not when the whole app unmounts. */
  onClose?: () => void;
};

export type SaveControls = {
  saveForm: () => Promise<void>;
  /** The message for the user after a failed save. */
  saveError: string | null;
};

type EntityForm<Values extends FieldValues, Output> = SaveControls & {
  form: UseFormReturn<Values, unknown, Output>;
  /** Applies changes that the user made outside a text field. */
  updateValues: (changes: Partial<Values>) => void;
  /** Runs `navigate` without the discard confirmation. */
  leaveForm: (navigate: () => void) => void;
};

/** Validation, one save at a time, a save error that keeps the input, and the discard confirmation. */
export const useEntityForm = <Values extends FieldValues, Output, Result>({
  schema,
  initialValues,
  isInitiallyUnsaved = false,
  saveValues,
  onSaved,
  onClose,
}: Options<Values, Output, Result>): EntityForm<Values, Output> => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const [saveError, setSaveError] = useState<string | null>(null);
  const isLeavingRef = useRef(false);
  const form = useForm<Values, unknown, Output>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createResolver(schema),
  });

  const updateValues = (changes: Partial<Values>): void => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<Values>, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  };

  const leaveForm = (navigate: () => void): void => {
    isLeavingRef.current = true;
    navigate();
  };

  const isUnsaved = form.formState.isDirty || isInitiallyUnsaved;
  useEffect(
    () =>
      isUnsaved || !onClose
        ? undefined
        : navigation.addListener('beforeRemove', onClose),
    [isUnsaved, navigation, onClose],
  );
  usePreventRemove(isUnsaved, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await showDialog({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        dismissLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      onClose?.();
      navigation.dispatch(data.action);
    }
  });

  const saveForm = useSingleFlight(() =>
    form.handleSubmit(async output => {
      if (isLeavingRef.current) {
        return;
      }
      setSaveError(null);
      try {
        const result = await saveValues(output, form.getValues());
        if (navigation.isFocused()) {
          leaveForm(() => (onSaved ? onSaved(result) : navigation.goBack()));
        }
      } catch (error) {
        logError('save the form', error);
        setSaveError(t('errors.save', { advice: getFailureAdvice(error) }));
      }
    })(),
  );

  return { form, saveForm, saveError, updateValues, leaveForm };
};
