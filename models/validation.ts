import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MIN_SWATH_M = 0.3;
export const MAX_SWATH_M = 10;

/** Stored in an issue's `params`. Forms translate it; services throw the issue's `message`. */
export type Violation =
  | { rule: 'required' }
  | { rule: 'maxLength'; maxLength: number; length: number }
  | { rule: 'swathRange' }
  | { rule: 'notNumeric' }
  | { rule: 'multipleSeparators' };

export const addViolation = (
  context: z.RefinementCtx,
  violation: Violation,
  message: string,
): void => context.addIssue({ code: 'custom', message, params: violation });

export const countCodePoints = (text: string): number => [...text].length;

/** Whitespace, joiners, direction marks, fillers and variation selectors. */
const INVISIBLE_TEXT_PATTERN =
  /^(?:[\s\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f])*$/;
const OUTER_SPACE_PATTERN = /^[\s\u200b\u2060]+|[\s\u200b\u2060]+$/g;

/** Removes outer spaces, zero-width ones too. Text with no visible character becomes empty. */
export const trimText = (text: string): string =>
  INVISIBLE_TEXT_PATTERN.test(text)
    ? ''
    : text.replace(OUTER_SPACE_PATTERN, '');

const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .overwrite(trimText)
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length > maxLength) {
        addViolation(
          context,
          { rule: 'maxLength', maxLength, length },
          `must have at most ${maxLength} code points, received ${length}`,
        );
      }
    });

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).superRefine(
  (text, context) => {
    if (text === '') {
      addViolation(context, { rule: 'required' }, 'must not be empty');
    }
  },
);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).transform(
  text => text || null,
);

/** Stored text is checked only for length, in UTF-16 units, so that a stricter input rule invalidates none. */
export const storedNameSchema = z
  .string()
  .min(1)
  .max(2 * MAX_NAME_LENGTH);
export const storedNoteSchema = z
  .string()
  .max(2 * MAX_NOTE_LENGTH)
  .nullable();

export const swathSchema = z.number().superRefine((swathM, context) => {
  if (swathM < MIN_SWATH_M || swathM > MAX_SWATH_M) {
    addViolation(
      context,
      { rule: 'swathRange' },
      `must be between ${MIN_SWATH_M} and ${MAX_SWATH_M}, received ${swathM}`,
    );
  }
});

/** Returns the normalized `input`, or throws a `RangeError` that names each invalid field. */
export const parseInput = <Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  throw new RangeError(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}`)
      .join('; '),
  );
};
