import { Button, FieldError } from '@waxwing/ui';
import type { ReactElement } from 'react';
import type { FormSubmit } from './useFormSubmit';

/** The `footer` of a `FormScreen`: the submit button, below a failure that belongs to no field. */
export function SubmitFooter({
  label = 'Save',
  submit,
  isSubmitting,
  submitError,
}: FormSubmit & { label?: string }): ReactElement {
  return (
    <>
      <FieldError message={submitError} />
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
