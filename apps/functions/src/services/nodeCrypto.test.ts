import { restoreKeyPair } from '@waxwing/core/crypto/keyPair';
import { describe, expect, it } from 'vitest';
import { generateNodeKeyPair, nodeCrypto } from './nodeCrypto';

describe('generateNodeKeyPair', () => {
  it('returns the key pair that its private key restores', async () => {
    const keyPair = await generateNodeKeyPair();

    expect(await restoreKeyPair(nodeCrypto, Buffer.from(keyPair.privateKey))).toEqual(keyPair);
  });
});
