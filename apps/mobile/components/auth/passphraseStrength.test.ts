import { describe, expect, it } from 'vitest';
import { estimateStrength } from './passphraseStrength';

describe('estimateStrength', () => {
  it.each([
    ['short', 'Too short'],
    ['aaaaaaaaaaaaaaaaaaaaaaaa', 'Weak'],
    ['abcdefghijklmnopqrstuvwxyz', 'Weak'],
    ['Password1234!', 'Weak'],
    ['lantern orchard velvet tide', 'Strong'],
  ])('rates "%s" as %s', (passphrase, expectedLabel) => {
    expect(estimateStrength(passphrase).label).toBe(expectedLabel);
  });
});
