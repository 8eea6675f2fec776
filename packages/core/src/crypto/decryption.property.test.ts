import { PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import { nodeCrypto as crypto } from '@waxwing/functions/services/nodeCrypto';
import fc from 'fast-check';
import { assert, expect, it } from 'vitest';
import { z } from 'zod';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { createBlobReference, decryptChunk, encryptChunk } from './blob';
import { decryptItem, decryptItemWithKey, encryptItem } from './item';
import { generateKeyPair } from './keyPair';
import { createKeyWrapper } from './keyWrapping';

const author = createKeyWrapper(crypto, await generateKeyPair(crypto));
const reader = createKeyWrapper(crypto, await generateKeyPair(crypto));
const context = { kind: 'note', itemId: 'note-1', authorId: 'author' };
const schema = z.object({ text: z.string() });
const TYPED_FAILURE = {
  name: 'AppError',
  code: expect.stringMatching(/^(decryption-failed|unsupported-format)$/),
};

async function encryptText(text: string) {
  const { item, itemKey } = await encryptItem(crypto, author, {
    context,
    privateFields: { text },
    readers: { reader },
  });
  const { cipherBody, wrappedKeys } = item;
  assert(wrappedKeys.reader);
  return {
    itemKey,
    context,
    schema,
    cipherBody,
    wrappedKey: wrappedKeys.reader,
    authorPublicKey: author.publicKey,
  };
}

const item = await encryptText('The launch plan');

/** The bytes with one of them changed, cut short, or replaced altogether. */
function buildDamageArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const indexArbitrary = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc
      .tuple(indexArbitrary, fc.integer({ min: 1, max: 255 }))
      .map(([changedIndex, mask]) =>
        bytes.map((byte, index) => (index === changedIndex ? byte ^ mask : byte)),
      ),
    indexArbitrary.map((length) => bytes.slice(0, length)),
    fc.uint8Array({ maxLength: 200 }),
  );
}

function buildDamagedBase64Arbitrary(base64: string): fc.Arbitrary<string> {
  return fc.oneof(
    buildDamageArbitrary(decodeBase64(base64)).map(encodeBase64),
    fc.string({ unit: 'binary' }),
  );
}

function assertAlwaysRefused<Input>(
  arbitrary: fc.Arbitrary<Input>,
  decrypt: (input: Input) => Promise<unknown>,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      await expect(decrypt(input)).rejects.toMatchObject(TYPED_FAILURE);
    }),
    PROPERTY_OPTIONS,
  );
}

it('decrypts any text to itself', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      expect(await decryptItem(crypto, reader, await encryptText(text))).toEqual({ text });
    }),
    PROPERTY_OPTIONS,
  ));

it('refuses any damaged cipherBody', () =>
  assertAlwaysRefused(buildDamagedBase64Arbitrary(item.cipherBody), (cipherBody) =>
    decryptItem(crypto, reader, { ...item, cipherBody }),
  ));

it('refuses any damaged cipherBody when given its item key', () =>
  assertAlwaysRefused(buildDamagedBase64Arbitrary(item.cipherBody), (cipherBody) =>
    decryptItemWithKey(crypto, item.itemKey, { ...item, cipherBody }),
  ));

it('refuses any damaged sealedKey', () =>
  assertAlwaysRefused(buildDamagedBase64Arbitrary(item.wrappedKey.sealedKey), (sealedKey) =>
    decryptItem(crypto, reader, { ...item, wrappedKey: { ...item.wrappedKey, sealedKey } }),
  ));

it("refuses any bytes in place of the author's public key", () =>
  assertAlwaysRefused(
    fc.oneof(fc.uint8Array({ minLength: 32, maxLength: 32 }), fc.uint8Array()),
    (authorPublicKey) => decryptItem(crypto, reader, { ...item, authorPublicKey }),
  ));

it('refuses any damaged chunk', async () => {
  const plaintext = encodeUtf8('The launch plan');
  const blob = createBlobReference(crypto, plaintext.length);
  const ciphertext = await encryptChunk(crypto, blob, 0, plaintext);

  await assertAlwaysRefused(buildDamageArbitrary(ciphertext), (damaged) =>
    decryptChunk(crypto, blob, 0, damaged),
  );
});
