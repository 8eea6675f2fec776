import { z } from 'zod';

/** Addresses ignore case and surrounding spaces. */
export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid email address')
  .regex(z.regexes.html5Email, 'Enter a valid email address')
  .regex(/@.+\./, 'Enter a valid email address');

export function isValidAddress(address: string): boolean {
  return emailAddressSchema.safeParse(address).success;
}

export function getLocalPart(address: string): string {
  return address.replace(/@[^@]*$/, '');
}

/** `maya+news@alder.example` becomes `maya@alder.example`. */
export function removeAddressTag(address: string): string {
  return address.replace(/^([^+@]+)\+[^@]*@/, '$1@');
}

export function getAddressDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1).toLowerCase();
}
