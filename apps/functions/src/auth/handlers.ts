import type { authOperations } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import type { OperationHandlers } from '../feature';
import { loadAccount } from './accounts';
import { createWorkspace, requestWorkspaceCode } from './createWorkspace';
import { getDeviceReference, writeRevocations } from './devices';
import { setUpKeys, verifyDevice } from './keySetup';
import { requestLoginCode, verifyLoginCode } from './signIn';

export const authHandlers: OperationHandlers<typeof authOperations> = {
  getServiceDomain: async ({ services }) => ({ serviceDomain: services.config.serviceDomain }),
  createWorkspace: ({ services }, input) => createWorkspace(services, input),
  verifyLoginCode: ({ services }, input) => verifyLoginCode(services, input),
  verifyDevice,

  async requestWorkspaceCode({ services }, form) {
    await requestWorkspaceCode(services, form);
    return {};
  },

  async requestLoginCode({ services }, { loginEmail }) {
    await requestLoginCode(services, loginEmail);
    return {};
  },

  async checkDeviceRevoked({ services }, { deviceId }) {
    const device = await getDeviceReference(services.firestore, deviceId).get();
    return { isRevoked: device.get('status') === 'revoked' };
  },

  async getKeySalt({ services, caller }) {
    const { passphraseLock } = await loadAccount(services.firestore, caller.memberId);
    if (!passphraseLock) throw new AppError('member-without-keys', `memberId ${caller.memberId} has no keys`);
    return { keySalt: passphraseLock.keySalt };
  },

  async setUpKeys(context, keys) {
    await setUpKeys(context, keys);
    return {};
  },

  async signOutDevice({ services: { firestore }, caller }) {
    await firestore.runTransaction(async (transaction) =>
      writeRevocations(firestore, transaction, [{ id: caller.deviceId }]),
    );
    return {};
  },
};
