import { newPassphraseSchema } from '@waxwing/core/auth/forms';

export interface PassphraseStrength {
  score: 0 | 1 | 2 | 3 | 4;
  label: string;
}

const COMMON_FRAGMENTS = /passphrase|password|waxwing|qwerty(uiop)?|asdf(ghjkl)?|letmein|welcome|iloveyou/g;
const REPEATED_FRAGMENTS = /(.+?)\1+/gu;
const CHARACTER_CLASSES = [/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/];
const MAX_INSPECTED_LENGTH = 128;

/** Counts the characters that an attacker cannot predict from a common word, a repetition or a sequence. */
function countUnpredictableCharacters(passphrase: string): number {
  const text = passphrase
    .slice(0, MAX_INSPECTED_LENGTH)
    .toLowerCase()
    .replace(COMMON_FRAGMENTS, '*')
    .replace(REPEATED_FRAGMENTS, '$1');
  const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  return codePoints.filter((codePoint, index) => Math.abs(codePoint - (codePoints[index - 1] ?? 0)) > 1)
    .length;
}

/** A hint for the user. Only the minimum length is enforced. */
export function estimateStrength(passphrase: string): PassphraseStrength {
  if (!newPassphraseSchema.safeParse(passphrase).success) return { score: 0, label: 'Too short' };
  const classCount = CHARACTER_CLASSES.filter((pattern) => pattern.test(passphrase)).length;
  const points = countUnpredictableCharacters(passphrase) + 2 * (classCount - 1);
  if (points < 11) return { score: 1, label: 'Weak' };
  if (points < 16) return { score: 2, label: 'Fair' };
  return points < 21 ? { score: 3, label: 'Good' } : { score: 4, label: 'Strong' };
}
