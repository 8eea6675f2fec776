import type { settingsOperations } from '@waxwing/core/settings/operations';
import { resolveEditTime } from '@waxwing/core/sync/mergeFields';
import { deleteOwnAccount } from '../admin/membership';
import { loadAccount } from '../auth/accounts';
import { loadVerifiedDevices, revokeDevice } from '../auth/devices';
import { cancelKeyReset } from '../auth/keyReset';
import { confirmPassphrase } from '../auth/proofs';
import type { OperationHandlers } from '../feature';
import { applyQueuedEdit } from '../sync/documents';
import { buildNameFields } from '../workspace/members';
import {
  changeLoginAddress,
  requestLoginAddressCode,
  requestPassphraseCode,
  setPassphrase,
  setRecoveryCode,
} from './credentials';

export const settingsHandlers: OperationHandlers<typeof settingsOperations> = {
  requestPassphraseCode,
  setPassphrase,
  setRecoveryCode,
  requestLoginAddressCode,
  changeLoginAddress,
  cancelKeyReset: (context) => cancelKeyReset(context, context.caller.memberId),

  async getAccountSecurity({ services, caller }) {
    const { loginEmail, recoveryLock, keyReset } = await loadAccount(services.firestore, caller.memberId);
    return { loginEmail, keyReset, hasRecoveryCode: recoveryLock !== null };
  },

  async setDisplayName({ services: { firestore, clock }, caller }, { displayName, editedAt }) {
    await firestore.runTransaction(async (transaction) => {
      const member = await transaction.get(firestore.doc(`members/${caller.memberId}`));
      applyQueuedEdit(
        transaction,
        member,
        buildNameFields(displayName),
        resolveEditTime(editedAt, clock.now()),
      );
    });
  },

  listDevices: async ({ services, caller }) => ({
    devices: await loadVerifiedDevices(services.firestore, caller.memberId),
  }),

  async revokeDevice({ services: { firestore }, caller: { memberId } }, { deviceId }) {
    await firestore.runTransaction((transaction) =>
      revokeDevice(firestore, transaction, { memberId, deviceId }),
    );
  },

  async deleteAccount(context, { verifier }) {
    await confirmPassphrase(context, verifier);
    await deleteOwnAccount(context);
  },
};
