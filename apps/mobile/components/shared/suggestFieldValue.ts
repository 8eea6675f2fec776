import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets a field unless it holds text that the user entered. */
export function suggestFieldValue<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values, unknown, Output>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  if (form.getFieldState(name).isTouched && form.getValues(name) !== '') return;
  form.setValue(name, value, { shouldValidate: form.formState.isSubmitted });
}
