import type { KeyWrapper } from '@waxwing/core/crypto/keyWrapping';
import { hasErrorCode } from '@waxwing/core/errors';
import type { Api } from './api/api';
import { createAdminFeature, type AdminFeature } from './admin/adminFeature';
import { createBlobsFeature, type BlobsFeature } from './blobs/blobsFeature';
import { createCalendarFeature, type CalendarFeature } from './calendar/calendarFeature';
import { createChatFeature, type ChatFeature } from './chat/chatFeature';
import { createContactsFeature, type ContactsFeature } from './contacts/contactsFeature';
import { createFilesFeature, type FilesFeature } from './files/filesFeature';
import { createMailFeature, type MailFeature } from './mail/mailFeature';
import { createNotesFeature, type NotesFeature } from './notes/notesFeature';
import { createSearchFeature, type SearchFeature } from './search/searchFeature';
import { createSettingsFeature, type SettingsFeature } from './settings/settingsFeature';
import { createTasksFeature, type TasksFeature } from './tasks/tasksFeature';
import { createTransferFeature, type TransferFeature } from './transfer/transferFeature';
import { createKeyring } from './keys/keyring';
import type { ClientServices } from './services';
import type { SessionContext } from './sessionContext';
import { createEncryptedStorage } from './storage/encryptedStorage';
import { createConnection } from './sync/connection';
import type { Identity } from './sync/syncContext';
import { createSyncEngine } from './sync/syncEngine';
import { createDirectory } from './workspace/directory';

interface Features {
  blobs: BlobsFeature;
  settings: SettingsFeature;
  contacts: ContactsFeature;
  chat: ChatFeature;
  mail: MailFeature;
  calendar: CalendarFeature;
  tasks: TasksFeature;
  notes: NotesFeature;
  files: FilesFeature;
  search: SearchFeature;
  transfer: TransferFeature;
  admin: AdminFeature;
}

/** Everything that a verified device does for its member. */
export interface Session extends SessionContext, Features {
  /** Ends syncing and keeps the local data, queued changes included. */
  stop(): Promise<void>;
  /** Stops, then removes the member's data from the device. */
  erase(): Promise<void>;
}

export interface SessionCredentials {
  identity: Identity;
  keyWrapper: KeyWrapper;
  /** Encrypts everything that the session stores on the device. */
  storageKey: Uint8Array;
}

/** Each feature receives the earlier features that it uses. */
function createFeatures(context: SessionContext): Features {
  const shared = { ...context, blobs: createBlobsFeature(context), settings: createSettingsFeature(context) };
  const contacts = createContactsFeature(shared);
  const messaging = { ...shared, contacts };
  const content = {
    contacts,
    mail: createMailFeature(messaging),
    chat: createChatFeature(shared),
    calendar: createCalendarFeature(shared),
    tasks: createTasksFeature(shared),
    notes: createNotesFeature(shared),
    files: createFilesFeature(shared),
  };
  const all = { ...shared, ...content };
  return {
    ...all,
    search: createSearchFeature(all),
    transfer: createTransferFeature(all),
    admin: createAdminFeature(all),
  };
}

/** Opens the local data and starts syncing. It does not wait for the network. */
export async function startSession(
  services: ClientServices,
  api: Api,
  { identity, keyWrapper, storageKey }: SessionCredentials,
): Promise<Session> {
  const storage = createEncryptedStorage(services, `waxwing/${identity.memberId}/`, storageKey);
  const connection = createConnection(services, api, storage);
  const syncContext = { services, identity, storage, connection };
  const sync = createSyncEngine(syncContext);
  const directory = createDirectory(services, sync);
  const stopListeners: (() => void | Promise<void>)[] = [];
  const eraseListeners: (() => Promise<void>)[] = [];

  const context: SessionContext = {
    ...syncContext,
    ...directory,
    api,
    sync,
    keyring: createKeyring(
      { crypto: services.crypto, memberId: identity.memberId, keyWrapper },
      sync,
      directory,
    ),
    onStop: (listener) => void stopListeners.push(listener),
    onErase: (listener) => void eraseListeners.push(listener),
    runInBackground(taskName, task) {
      task().catch((error: unknown) => {
        if (!hasErrorCode(error, 'offline', 'cancelled'))
          services.logger.logError(`${taskName} failed`, error);
      });
    },
  };
  const features = createFeatures(context);

  async function stop(): Promise<void> {
    sync.stop();
    for (const listener of stopListeners.splice(0)) await listener();
    await storage.close();
  }

  async function erase(): Promise<void> {
    await stop();
    await storage.erase();
    for (const listener of eraseListeners) await listener();
  }

  try {
    await sync.start();
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...context, ...features, stop, erase };
}
