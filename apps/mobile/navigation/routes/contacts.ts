import type { FeatureRoutes } from '../types';

export type ContactsParamList = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string; prefill?: { name?: string; email?: string } } | undefined;
};

export const contactsRoutes: FeatureRoutes<keyof ContactsParamList> = {
  screens: {},
};
