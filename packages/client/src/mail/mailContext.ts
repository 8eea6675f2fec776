import type { BlobsFeature } from '../blobs/blobsFeature';
import type { ContactsFeature } from '../contacts/contactsFeature';
import type { SessionContext } from '../sessionContext';
import type { SettingsFeature } from '../settings/settingsFeature';

export interface MailContext extends SessionContext {
  blobs: BlobsFeature;
  settings: SettingsFeature;
  contacts: ContactsFeature;
}
