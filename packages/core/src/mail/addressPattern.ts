import { z } from 'zod';
import { removeDuplicates } from '../arrays';
import { getAddressDomain, isValidAddress, removeAddressTag } from '../emailAddress';

/** Keeps the list within the 30 values of a Firestore `in` filter. */
const MAX_DOMAIN_LABEL_COUNT = 20;

export function isDomainPattern(pattern: string): boolean {
  return !pattern.includes('@');
}

/** An address, a domain, or empty. */
export const addressPatternSchema = z
  .string()
  .transform((text) => text.trim().toLowerCase().replace(/^\*?@/, ''))
  .refine(
    (pattern) => pattern === '' || isValidAddress(isDomainPattern(pattern) ? `name@${pattern}` : pattern),
    'Enter an email address or a domain',
  );

/** The patterns that cover a lower-case address: itself, itself without a tag, its domain and its parents. */
export function getMatchingPatterns(address: string): string[] {
  const labels = getAddressDomain(address).split('.').slice(-MAX_DOMAIN_LABEL_COUNT);
  const domains = labels.slice(0, -1).map((_label, labelIndex) => labels.slice(labelIndex).join('.'));
  return removeDuplicates([address, removeAddressTag(address), ...domains]);
}
