import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import type { SwathEntry } from '../../models/swath-entry';
import { useFieldStyles } from '../../stylesheets/fields';
import { textStyles } from '../../stylesheets/typography';
import { Field } from './Field';

type Props<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Values, Output>): ReactElement => {
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        style={[
          textStyles.input,
          styles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
};

/** A `TextField` for a `SwathEntry` value. */
export const SwathField = <Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement => {
  const { field } = useController({ control: props.control, name: props.name });
  const entry: SwathEntry = field.value;
  return (
    <TextField
      {...props}
      inputMode="decimal"
      selectTextOnFocus
      value={entry.text}
      onChangeText={text => field.onChange({ ...entry, text, exactM: null })}
    />
  );
};
