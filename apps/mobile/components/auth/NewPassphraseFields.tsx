import { limits } from '@waxwing/core/limits';
import { StrengthMeter } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../shared/FormTextField';
import { getNextFieldProps } from '../shared/inputProps';
import { estimateStrength } from './passphraseStrength';

export const EMPTY_NEW_PASSPHRASE = { passphrase: '', confirmation: '' };

const LENGTH_HINT = `At least ${limits.passphraseMinLength} characters. A few unrelated words work well.`;

/** The fields of `newPassphraseFormSchema`, for a form in a `FormProvider`. */
export function NewPassphraseFields({
  label = 'New passphrase',
  onSubmit,
}: {
  label?: string;
  onSubmit: () => void;
}): ReactElement {
  const form = useFormContext<typeof EMPTY_NEW_PASSPHRASE>();
  const { control } = form;
  const passphrase = useWatch({ control, name: 'passphrase' });
  return (
    <>
      <FormTextField
        control={control}
        name="passphrase"
        label={label}
        hint={passphrase ? undefined : LENGTH_HINT}
        isSecure
        autoComplete="new-password"
        {...getNextFieldProps(form, 'confirmation')}
      />
      {passphrase !== '' && <StrengthMeter {...estimateStrength(passphrase)} />}
      <FormTextField
        control={control}
        name="confirmation"
        label={`${label} again`}
        isSecure
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
