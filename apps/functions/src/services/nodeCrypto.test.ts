import { generateKeyPair } from '@waxwing/core/crypto/keyPair';
import { describe, expect, it } from 'vitest';
import { generateOpaqueKeyPair, nodeCrypto } from './nodeCrypto';

describe('generateOpaqueKeyPair', () => {
  it('derives the secret that a peer derives from its public key', async () => {
    const keyPair = await generateOpaqueKeyPair();
    const peer = await generateKeyPair(nodeCrypto);

    expect(keyPair.deriveSharedSecret(peer.publicKey)).toEqual(
      nodeCrypto.deriveSharedSecret(peer.privateKey, keyPair.publicKey),
    );
  });
});
