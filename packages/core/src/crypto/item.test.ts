import { generateOpaqueKeyPair, nodeCrypto as crypto } from '@waxwing/functions/services/nodeCrypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { concatBytes, decodeBase64, encodeBase64, encodeHex, encodeUtf8 } from '../encoding';
import {
  createEphemeralAuthor,
  decryptItem,
  decryptItemWithKey,
  encryptItem,
  type EncryptionResult,
  type ReaderKeys,
} from './item';
import { generateKeyPair, restoreKeyPair } from './keyPair';
import { createKeyWrapper } from './keyWrapping';

// The private keys of RFC 7748, section 6.1.
const ALICE_PRIVATE_KEY = '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a';
const BOB_PRIVATE_KEY = '5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb';

const alice = createKeyWrapper(crypto, await restoreKeyPair(crypto, Buffer.from(ALICE_PRIVATE_KEY, 'hex')));
const bob = createKeyWrapper(crypto, await restoreKeyPair(crypto, Buffer.from(BOB_PRIVATE_KEY, 'hex')));
const carol = createKeyWrapper(crypto, await generateKeyPair(crypto));

const schema = z.object({ text: z.string() });
const context = { kind: 'chat', itemId: 'message-1', authorId: 'alice', conversationId: 'conversation-1' };
const storedVector = {
  cipherBody: 'AbAnFMyGfbqfR9hhR/lPvQuxn3X9z3d/c9JYg6q6gK3lSBHOth5axvRIRXOHhGw9xZijPA==',
  wrappedKey: {
    authorKeyId: '300c9c9603b92a4b39ed3958bf924011',
    readerKeyId: 'f35e5616160a30bf3c6e79fa73c576d4',
    sealedKey:
      'jtB1KhtabuJyfNMtKmDZmt/GQhEJSHG99fVIEQae5sDr1N1QfI4wOImJZVK1DkvRRj9+CvgNSISkkMtOZTzEZCTFYUsx8CgtyzY+34/6gD1Ypjtf4PKhM1MaOavi4r6aNf3OWo3M5FY=',
  },
};
const decryptionFailure = { code: 'decryption-failed' };

function decryptVector(overrides: object = {}, reader = bob): Promise<{ text: string }> {
  return decryptItem(crypto, reader, {
    context,
    schema,
    authorPublicKey: alice.publicKey,
    ...storedVector,
    ...overrides,
  });
}

function encryptText(text: string, readers: ReaderKeys, author = alice): Promise<EncryptionResult> {
  return encryptItem(crypto, author, { context, privateFields: { text }, readers });
}

function flipLastBit(base64: string): string {
  const bytes = decodeBase64(base64);
  return encodeBase64(bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte)));
}

describe('format version 1', () => {
  it('derives the public key of RFC 7748', () => {
    expect(encodeHex(alice.publicKey)).toBe(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    );
  });

  it('derives the stored key id', () => {
    expect(alice.keyId).toBe(storedVector.wrappedKey.authorKeyId);
  });

  it('decrypts the stored vector', async () => {
    expect(await decryptVector()).toEqual({ text: 'Grüße 👋' });
  });
});

describe('encryptItem', () => {
  it('gives each reader a key to one body', async () => {
    const { item } = await encryptText('hello', { bob, carol });

    const fields = await decryptVector(
      { cipherBody: item.cipherBody, wrappedKey: item.wrappedKeys.carol },
      carol,
    );

    expect(fields).toEqual({ text: 'hello' });
  });

  it('returns an item key that opens the body', async () => {
    const { item, itemKey } = await encryptText('hello', { bob });

    const fields = await decryptItemWithKey(crypto, itemKey, {
      context,
      schema,
      cipherBody: item.cipherBody,
    });

    expect(fields).toEqual({ text: 'hello' });
  });

  it('publishes the key of an ephemeral author', async () => {
    const { item } = await encryptText(
      'hello',
      { bob },
      createEphemeralAuthor(crypto, await generateOpaqueKeyPair()),
    );
    const wrappedKey = item.wrappedKeys.bob;
    const authorPublicKey = decodeBase64(wrappedKey?.ephemeralPublicKey ?? '');

    expect(await decryptVector({ cipherBody: item.cipherBody, wrappedKey, authorPublicKey })).toEqual({
      text: 'hello',
    });
  });
});

describe('decryptItem', () => {
  it.each(['kind', 'itemId', 'authorId', 'conversationId'])('rejects another %s', async (field) => {
    await expect(decryptVector({ context: { ...context, [field]: 'other' } })).rejects.toMatchObject(
      decryptionFailure,
    );
  });

  it('rejects an altered body', async () => {
    await expect(decryptVector({ cipherBody: flipLastBit(storedVector.cipherBody) })).rejects.toMatchObject(
      decryptionFailure,
    );
  });

  it('rejects an altered wrapped key', async () => {
    const wrappedKey = {
      ...storedVector.wrappedKey,
      sealedKey: flipLastBit(storedVector.wrappedKey.sealedKey),
    };

    await expect(decryptVector({ wrappedKey })).rejects.toMatchObject(decryptionFailure);
  });

  it('rejects a body that is not base64', async () => {
    await expect(decryptVector({ cipherBody: '?' })).rejects.toMatchObject(decryptionFailure);
  });

  it('rejects a member who is not a reader', async () => {
    await expect(decryptVector({}, carol)).rejects.toMatchObject(decryptionFailure);
  });

  it('rejects an item attributed to another author key', async () => {
    await expect(decryptVector({ authorPublicKey: carol.publicKey })).rejects.toMatchObject(
      decryptionFailure,
    );
  });

  it('rejects a wrapped key reflected back to its author', async () => {
    await expect(decryptVector({ authorPublicKey: bob.publicKey }, alice)).rejects.toMatchObject(
      decryptionFailure,
    );
  });

  it('rejects a body that another reader wrote under the same item key', async () => {
    const { item, itemKey } = await encryptText('pay 10', { bob, carol });
    const associatedData = encodeUtf8('[1,"chat","message-1","alice","conversation-1"]');
    const forged = await crypto.encryptAesGcm(itemKey, encodeUtf8('{"text":"pay 1000"}'), associatedData);
    const cipherBody = encodeBase64(concatBytes([Uint8Array.of(1), forged]));

    await expect(decryptVector({ cipherBody, wrappedKey: item.wrappedKeys.bob })).rejects.toMatchObject(
      decryptionFailure,
    );
  });
});

describe('decryptItemWithKey', () => {
  it('reports an unknown format version', async () => {
    const cipherBody = encodeBase64(Uint8Array.of(2, 0, 0));

    await expect(
      decryptItemWithKey(crypto, new Uint8Array(32), { context, schema, cipherBody }),
    ).rejects.toMatchObject({ code: 'unsupported-format' });
  });
});
