const EXTENSION_MARKER = /\s*(?:;ext=|ext\.?|x)\s*(?=\d+$)/i;

/** Keeps only what a dialler accepts. A comma is a pause, after which it dials the extension. */
export function getCallUrl(phone: string): string {
  // `+44 (0)20` shows the national prefix, which is not dialled after a country code.
  const withoutNationalPrefix = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  const digits = withoutNationalPrefix.replace(EXTENSION_MARKER, ',').replace(/[^\d+,*#]/g, '');
  return `tel:${digits.replaceAll('#', '%23')}`;
}
