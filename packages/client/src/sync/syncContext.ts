import type { ClientServices } from '../services';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import type { Connection } from './connection';

export interface Identity {
  memberId: string;
  workspaceId: string;
  deviceId: string;
}

export interface SyncContext {
  services: ClientServices;
  identity: Identity;
  storage: EncryptedStorage;
  connection: Connection;
}
