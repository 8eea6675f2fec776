import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Makes the return key move to the field `name`, with the keyboard staying open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  name: FieldPath<Values>,
): TextInputProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}
