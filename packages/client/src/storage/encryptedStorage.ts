import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { KB } from '@waxwing/core/limits';
import { waitForState } from '../async';
import type { ClientServices } from '../services';
import { createStore } from 'zustand/vanilla';

const STORAGE_FORMAT_VERSION = 1;
/** Android cannot read a value near 2 MB. */
const MAX_VALUE_LENGTH = 256 * KB;

/** A stored value is `<version>:<base64>`, or `<version>:@<generation>:<partCount>` when it is split. */
const SPLIT_MARKER = '@';

/** JSON values, encrypted with the device's storage key. Writes to one key must not overlap. */
export interface EncryptedStorage {
  /** Returns null only when the key was never written. A failed read rejects. */
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Waits for running writes and refuses later ones. */
  close(): Promise<void>;
  erase(): Promise<void>;
}

type StorageServices = Pick<ClientServices, 'crypto' | 'keyValueStore'>;

function getPartKeys(storeKey: string, content: string | null): string[] {
  if (!content?.startsWith(SPLIT_MARKER)) return [];
  const [generation, partCount] = content.split(':');
  return Array.from({ length: Number(partCount) }, (_, partIndex) => `${storeKey}${generation}/${partIndex}`);
}

export function createEncryptedStorage(
  { crypto, keyValueStore }: StorageServices,
  prefix: string,
  storageKey: Uint8Array,
): EncryptedStorage {
  const versionPrefix = `${STORAGE_FORMAT_VERSION}:`;
  const activity = createStore(() => ({ writeCount: 0, isClosed: false }));

  async function readContent(storeKey: string): Promise<string | null> {
    const value = await keyValueStore.getItem(storeKey);
    if (value !== null && !value.startsWith(versionPrefix)) {
      throw new AppError('unsupported-format', `Storage key ${storeKey} has an unknown format version`);
    }
    return value?.slice(versionPrefix.length) ?? null;
  }

  async function read<Value>(key: string): Promise<Value | null> {
    const storeKey = prefix + key;
    const content = await readContent(storeKey);
    if (content === null) return null;
    const partKeys = getPartKeys(storeKey, content);
    const parts = await Promise.all(partKeys.map((partKey) => keyValueStore.getItem(partKey)));
    try {
      const sealed = decodeBase64(partKeys.length > 0 ? parts.join('') : content);
      return JSON.parse(
        decodeUtf8(await crypto.decryptAesGcm(storageKey, sealed, encodeUtf8(storeKey))),
      ) as Value;
    } catch (cause) {
      throw new AppError('decryption-failed', `Storage key ${storeKey} is damaged`, {}, { cause });
    }
  }

  // Parts get new keys and the main value is written last, so a crash leaves the old value whole.
  async function writeParts(storeKey: string, ciphertext: string): Promise<string> {
    const content = `${SPLIT_MARKER}${crypto.createId()}:${Math.ceil(ciphertext.length / MAX_VALUE_LENGTH)}`;
    for (const [partIndex, partKey] of getPartKeys(storeKey, content).entries()) {
      const start = partIndex * MAX_VALUE_LENGTH;
      await keyValueStore.setItem(partKey, ciphertext.slice(start, start + MAX_VALUE_LENGTH));
    }
    return content;
  }

  async function writeValue(storeKey: string, json: string): Promise<void> {
    const ciphertext = encodeBase64(
      await crypto.encryptAesGcm(storageKey, encodeUtf8(json), encodeUtf8(storeKey)),
    );
    const isSplit = versionPrefix.length + ciphertext.length > MAX_VALUE_LENGTH;
    await keyValueStore.setItem(
      storeKey,
      versionPrefix + (isSplit ? await writeParts(storeKey, ciphertext) : ciphertext),
    );
  }

  async function replaceValue(key: string, json: string | null): Promise<void> {
    const storeKey = prefix + key;
    if (activity.getState().isClosed)
      throw new AppError('cancelled', `Storage closed before writing ${storeKey}`);
    activity.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
    try {
      const oldPartKeys = getPartKeys(storeKey, await readContent(storeKey));
      await (json === null ? keyValueStore.removeItem(storeKey) : writeValue(storeKey, json));
      if (oldPartKeys.length > 0) await keyValueStore.multiRemove(oldPartKeys);
    } catch (cause) {
      throw new AppError('device-storage-failed', `Writing storage key ${storeKey} failed`, {}, { cause });
    } finally {
      activity.setState(({ writeCount }) => ({ writeCount: writeCount - 1 }));
    }
  }

  function close(): Promise<void> {
    activity.setState({ isClosed: true });
    return waitForState(activity, ({ writeCount }) => writeCount === 0);
  }

  async function erase(): Promise<void> {
    await close();
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(prefix)));
  }

  return {
    read,
    write: (key, value) => replaceValue(key, JSON.stringify(value)),
    remove: (key) => replaceValue(key, null),
    close,
    erase,
  };
}
