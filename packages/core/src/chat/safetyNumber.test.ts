import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';
import { describe, expect, it } from 'vitest';
import { computeSafetyNumber } from './safetyNumber';

const maya = { memberId: 'maya', publicKey: new Uint8Array(32).fill(1) };
const dana = { memberId: 'dana', publicKey: new Uint8Array(32).fill(2) };

// Computed with Python's hashlib. A change would invalidate every number that users have compared.
const SAFETY_NUMBER = '378001116908255258275124114813528872270278373183733141417204';

describe('computeSafetyNumber', () => {
  it('matches the test vector', async () => {
    expect(await computeSafetyNumber(nodeCrypto, maya, dana)).toBe(SAFETY_NUMBER);
  });

  it('is the same on both sides', async () => {
    expect(await computeSafetyNumber(nodeCrypto, dana, maya)).toBe(SAFETY_NUMBER);
  });

  it('differs for the same key under another member id', async () => {
    expect(await computeSafetyNumber(nodeCrypto, maya, { ...dana, memberId: 'priya' })).not.toBe(
      SAFETY_NUMBER,
    );
  });
});
