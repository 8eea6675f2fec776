import { removeDuplicates } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import { recordSchema, type SyncedRecord } from '@waxwing/core/sync/document';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import type { SyncEngine } from '../sync/syncEngine';
import type { Directory } from '../workspace/directory';
import { createPrivateCodec, type OwnKeys } from './privateCodec';

const pinFieldsSchema = z.object({
  memberId: z.string(),
  /** The only key of this member that anything is encrypted to. */
  keyId: z.string(),
  /** The keys whose items count as written by this member. */
  acceptedKeyIds: z.array(z.string()),
  /** The key whose safety number the user compared. */
  verifiedKeyId: z.string().nullable(),
});

export type KeyPin = SyncedRecord & z.infer<typeof pinFieldsSchema>;
export type KeyStatus = 'not-joined' | 'unverified' | 'verified' | 'changed';

/** Trust on first use, synced encrypted between a member's devices. */
export interface KeyPins {
  /** Subscribe to it, and to the members, to follow `getKeyStatus`. */
  records: Collection<KeyPin>;
  getPin(memberId: string): KeyPin | undefined;
  getKeyStatus(memberId: string): KeyStatus;
  isKeyAccepted(memberId: string, keyId: string): boolean;
  /** Accepts `keyId`, which is the key that the user was shown, and resumes what waited for that. */
  acceptKey(memberId: string, keyId: string, options?: { isVerified: boolean }): Promise<void>;
  /** Pins the member's current key unless they have a pin. It needs a connection when they have none. */
  ensurePin(memberId: string): Promise<KeyPin>;
}

export function createKeyPins(
  ownKeys: OwnKeys,
  sync: SyncEngine,
  { members, publicKeys }: Directory,
): KeyPins {
  const records = sync.addCollection<KeyPin>({
    name: 'keyPins',
    // A server that could delete a pin could substitute a key unnoticed.
    isAppendOnly: true,
    fieldGroups: [['keyId', 'acceptedKeyIds', 'verifiedKeyId']],
    describe: () => 'Security key',
    ...createPrivateCodec(ownKeys, {
      kind: 'keyPin',
      publicSchema: recordSchema,
      privateSchema: pinFieldsSchema,
    }),
  });

  // The own key id is part of the id, because pins from before a key reset are unreadable.
  const getPinId = (memberId: string): string =>
    `${ownKeys.memberId}_${ownKeys.keyWrapper.keyId}_${memberId}`;
  const getPin = (memberId: string): KeyPin | undefined => records.get(getPinId(memberId));

  function createPinFields(memberId: string, keyId: string): z.infer<typeof pinFieldsSchema> {
    const history = publicKeys.getAll().filter(({ ownerId }) => ownerId === memberId);
    const acceptedKeyIds = removeDuplicates([...history.map(({ id }) => id), keyId]);
    return { memberId, keyId, acceptedKeyIds, verifiedKeyId: null };
  }

  async function ensurePin(memberId: string): Promise<KeyPin> {
    await records.waitUntilLoaded();
    if (!getPin(memberId)) await Promise.all([records.requireSynced(), publicKeys.requireSynced()]);
    if (!getPin(memberId)) {
      const keyId = members.get(memberId)?.keyId ?? (await members.fetch(memberId))?.keyId;
      if (keyId) await records.create(createPinFields(memberId, keyId), { id: getPinId(memberId) });
    }
    const pin = getPin(memberId);
    if (!pin)
      throw new AppError('member-without-keys', `memberId ${memberId} has no public key`, { memberId });
    return pin;
  }

  const runningPins = new Map<string, Promise<KeyPin>>();

  return {
    records,
    getPin,

    getKeyStatus(memberId) {
      const keyId = members.get(memberId)?.keyId;
      const pin = getPin(memberId);
      if (!keyId) return 'not-joined';
      if (pin && pin.keyId !== keyId) return 'changed';
      return pin?.verifiedKeyId === keyId ? 'verified' : 'unverified';
    },

    isKeyAccepted: (memberId, keyId) =>
      memberId === ownKeys.memberId
        ? keyId === ownKeys.keyWrapper.keyId
        : (getPin(memberId)?.acceptedKeyIds.includes(keyId) ?? false),

    async acceptKey(memberId, keyId, { isVerified } = { isVerified: false }) {
      await records.waitUntilLoaded();
      const defaults = createPinFields(memberId, keyId);
      const acceptedKeyIds = removeDuplicates([...(getPin(memberId) ?? defaults).acceptedKeyIds, keyId]);
      await records.upsert(getPinId(memberId), defaults, {
        keyId,
        acceptedKeyIds,
        verifiedKeyId: isVerified ? keyId : null,
      });
      sync.replayer.retry();
    },

    // A page of one author's messages is decrypted in parallel, and must create one pin.
    ensurePin(memberId) {
      const running =
        runningPins.get(memberId) ?? ensurePin(memberId).finally(() => runningPins.delete(memberId));
      runningPins.set(memberId, running);
      return running;
    },
  };
}
