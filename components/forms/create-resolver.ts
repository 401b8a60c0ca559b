import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { getSwathLimits } from '../../models/swath-entry';
import type { SwathEntry } from '../../models/swath-entry';
import type { Violation } from '../../models/validation';
import { i18n } from '../../translation';
import { getSwathUnitLabel } from '../../translation/measurements';

const EXAMPLE_WIDTH = 1.5;

const translateIssue = (
  issue: z.core.$ZodIssue,
  fieldValue: unknown,
): string => {
  const violation =
    issue.code === 'custom'
      ? (issue.params as Violation | undefined)
      : undefined;
  switch (violation?.rule) {
    case 'required':
      return i18n.t('form.nameRequired');
    case 'maxLength':
      return i18n.t('form.maxLength', violation);
    case 'multipleSeparators':
      return i18n.t('form.multipleSeparators');
    case 'notNumeric':
    case 'swathRange': {
      const { units } = fieldValue as SwathEntry;
      return i18n.t(`form.${violation.rule}`, {
        ...getSwathLimits(units),
        unit: getSwathUnitLabel(units),
        example: EXAMPLE_WIDTH,
      });
    }
    case undefined:
      return i18n.t('form.invalid');
  }
};

/** Validates a form with a model schema, and words each field's issue for the user. */
export const createResolver =
  <Values extends FieldValues, Output>(
    schema: z.ZodType<Output>,
  ): Resolver<Values, unknown, Output> =>
  values => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const entries = result.error.issues.map(issue => {
      const fieldName = String(issue.path[0]);
      return [
        fieldName,
        { type: issue.code, message: translateIssue(issue, values[fieldName]) },
      ];
    });
    return {
      values: {},
      errors: Object.fromEntries(entries) as FieldErrors<Values>,
    };
  };
