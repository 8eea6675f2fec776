import type { LocalFile } from '@waxwing/client/services';
import { ContactDetailScreen } from '../../components/contacts/ContactDetailScreen';
import { ContactEditorScreen } from '../../components/contacts/ContactEditorScreen';
import { ContactImportScreen } from '../../components/contacts/ContactImportScreen';
import { ContactsScreen } from '../../components/contacts/ContactsScreen';
import type { FeatureRoutes } from '../types';

export type ContactsParamList = {
  Contacts: undefined;
  /** `contactId` can also be a member's id. */
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string; prefill?: { name?: string; email?: string } } | undefined;
  ContactImport: { file: LocalFile };
};

export const contactsRoutes: FeatureRoutes<keyof ContactsParamList> = {
  screens: {
    Contacts: { component: ContactsScreen, path: 'contacts' },
    ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId' },
    ContactEditor: { component: ContactEditorScreen, isModal: true },
    ContactImport: { component: ContactImportScreen, isModal: true },
  },
};
