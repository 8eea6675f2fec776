import { getErrorCode, getErrorMessage, type ErrorCode } from '@waxwing/core/errors';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { logUnexpectedError } from './logUnexpectedError';

export interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  submitError: string | undefined;
}

/** Validates, runs `onValid` once at a time, and shows its failure beside the field that `fieldsByErrorCode` names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): FormSubmit {
  const { logger } = useServices();
  const isPendingRef = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onValid(values);
    } catch (error) {
      const errorCode = getErrorCode(error);
      logUnexpectedError(logger, 'Submitting a form failed', error);
      form.setError(
        fieldsByErrorCode[errorCode] ?? 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit(): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    void form
      .handleSubmit(submitValues)()
      .finally(() => (isPendingRef.current = false));
  }

  return {
    submit,
    isSubmitting: form.formState.isSubmitting,
    submitError: form.formState.errors.root?.message,
  };
}
