import { DomainError } from '@keyturn/domain';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';

function parseValues(values, parsers, t) {
  const parsedValues = { ...values };
  const errors = {};
  for (const [field, parse] of Object.entries(parsers)) {
    try {
      parsedValues[field] = parse(values[field], field, values);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errors[field] = { type: error.code, message: translateError(t, error) };
    }
  }
  return { values: parsedValues, errors };
}

/**
 * Returns a react-hook-form form with `submit`, `isSubmitting`, `formError` and `hasUnsavedEdits`.
 * A double tap submits once, and a failure keeps what was typed.
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {Record<string, (value: *, field: string, values: object) => *>} [options.parsers] The
 *   domain's field parsers, so that form and server apply the same rules.
 * @param {(parsedValues: object) => Promise<void>} options.onSubmit An error that it throws appears
 *   beside the field `error.details.field`, or else as `formError`.
 */
export function useAppForm({ defaultValues, parsers = {}, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: (values) => parseValues(values, parsers, t) });
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error.details?.field;
      form.setError(field in defaultValues ? field : 'root', { message: translateError(t, error) });
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const { errors, isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    submit: submitForm,
    isSubmitting,
    isSubmittingRef,
    hasUnsavedEdits: isDirty,
    formError: errors.root?.message,
  };
}
