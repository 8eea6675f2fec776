export const PASSPHRASE_INPUT_PROPS = { isSecure: true, autoComplete: 'current-password' } as const;

/** For `useFormSubmit`: shows the server's answer to a passphrase beside its field. */
export function mapPassphraseErrors<Name extends string>(
  fieldName: Name,
): Record<'passphrase-incorrect' | 'passphrase-attempts-exceeded', Name> {
  return { 'passphrase-incorrect': fieldName, 'passphrase-attempts-exceeded': fieldName };
}
