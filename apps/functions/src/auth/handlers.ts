import type { authOperations } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import type { OperationHandlers } from '../feature';
import { loadAccount } from './accounts';
import { createWorkspace, requestWorkspaceCode } from './createWorkspace';
import { getDeviceReference } from './devices';
import { getOwnKeyReset, requestKeyReset } from './keyReset';
import { completeKeyReset, setUpKeys, verifyDevice } from './keySetup';
import { requestLoginCode, verifyLoginCode } from './signIn';
import { finishSignOut, signOutDevice } from './signOut';

export const authHandlers: OperationHandlers<typeof authOperations> = {
  getServiceDomain: async ({ services }) => ({ serviceDomain: services.config.serviceDomain }),
  createWorkspace: ({ services }, input) => createWorkspace(services, input),
  verifyLoginCode: ({ services }, input) => verifyLoginCode(services, input),
  verifyDevice,

  requestWorkspaceCode: ({ services }, form) => requestWorkspaceCode(services, form),
  requestLoginCode: ({ services }, { loginEmail }) => requestLoginCode(services, loginEmail),
  setUpKeys,

  async checkDeviceRevoked({ services }, { deviceId }) {
    const device = await getDeviceReference(services.firestore, deviceId).get();
    return { isRevoked: device.get('status') === 'revoked' };
  },

  async getKeySalt({ services, caller }) {
    const { passphraseLock } = await loadAccount(services.firestore, caller.memberId);
    if (!passphraseLock) throw new AppError('member-without-keys', `memberId ${caller.memberId} has no keys`);
    return { keySalt: passphraseLock.keySalt };
  },

  async getKeyReset(context) {
    const account = await loadAccount(context.services.firestore, context.caller.memberId);
    return { reset: getOwnKeyReset(context, account) };
  },

  requestKeyReset,
  completeKeyReset,
  signOutDevice,
  finishSignOut: ({ services }, input) => finishSignOut(services, input),
};
