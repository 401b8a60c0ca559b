import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FindDraft } from '../../models';
import { MAX_NOTE_LENGTH } from '../../models/validation';
import { TextField } from '../forms/TextField';

const MIN_COUNTED_LENGTH = 0.8 * MAX_NOTE_LENGTH;

type Props<Output> = {
  form: UseFormReturn<FindDraft, unknown, Output>;
  length: number;
};

/** Shows the length near the limit, and the error as soon as it is exceeded. */
export const NotesField = <Output,>({
  form,
  length,
}: Props<Output>): ReactElement => {
  const { t } = useTranslation();
  useEffect(() => {
    if (length > MAX_NOTE_LENGTH || form.getFieldState('notes').invalid) {
      form.trigger('notes');
    }
  }, [form, length]);
  return (
    <TextField
      control={form.control}
      name="notes"
      label={t('finds.notes')}
      hint={
        length >= MIN_COUNTED_LENGTH
          ? t('finds.notesLength', { length, maxLength: MAX_NOTE_LENGTH })
          : undefined
      }
      multiline
    />
  );
};
