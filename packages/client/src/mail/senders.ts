import { AppError } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import { imageSenderSchema, type ImageSender, type MailMessage } from '@waxwing/core/mail/schema';
import { z } from 'zod';
import { applyTimeout } from '../async';
import type { Collection } from '../sync/collection';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { getRecordKey } from '../sync/mutation';
import type { MailContext } from './mailContext';

const UNSUBSCRIBE_TIMEOUT_MS = 20 * SECOND_MS;

export interface Senders {
  /** By address. A group is not empty when that sender's images load without asking. */
  imageSenders: GroupIndex<ImageSender>;
  setImagesAllowed(address: string, isAllowed: boolean): Promise<void>;
  /**
   * Adds an authenticated sender's address to the contact whom the warning names, or to a new contact.
   * That ends the warning on all of their mail.
   */
  trustSender(message: MailMessage): Promise<void>;
  /** RFC 8058: posts to the list's one-click URL. */
  unsubscribe(oneClickUrl: string): Promise<void>;
}

export function createSenders(
  { services, api, sync, contacts }: MailContext,
  messages: Collection<MailMessage>,
): Senders {
  const allowedSenders = sync.addCollection({
    name: 'mailImageSenders',
    decode: (document) => imageSenderSchema.parse(document),
    describe: ({ address }) => `Images from ${address}`,
  });
  const imageSenders = createGroupIndex(allowedSenders, {
    getKeys: ({ address }) => [address],
    compare: () => 0,
  });
  const enqueueRecheck = sync.defineAction('recheckMailSender', z.string(), (address) =>
    api.callOperation('recheckMailSender', { address }),
  );

  /** Resolves with the contact's id. */
  async function addToContacts({ fromAddr, fromName, phishWarning }: MailMessage): Promise<string> {
    await contacts.records.waitUntilLoaded();
    const contact =
      phishWarning?.kind === 'name' ? contacts.records.get(phishWarning.contactId ?? '') : undefined;
    if (!contact)
      return contacts.records.create({
        name: fromName || fromAddr,
        emails: [fromAddr],
        phones: [],
        company: '',
        notes: '',
      });
    if (!contact.emails.includes(fromAddr))
      await contacts.records.update(contact.id, { emails: [...contact.emails, fromAddr] });
    return contact.id;
  }

  return {
    imageSenders,

    async setImagesAllowed(address, isAllowed) {
      const entries = imageSenders.getGroup(address);
      if (!isAllowed) await sync.commit(entries.map(({ id }) => allowedSenders.buildDelete(id)));
      else if (entries.length === 0) await allowedSenders.create({ address });
    },

    async trustSender(message) {
      if (!message.isAuthenticated)
        throw new AppError('no-access', `The sender of messageId ${message.id} is not authenticated`);
      const contactId = await addToContacts(message);
      await messages.waitForRecord(message.id);
      await enqueueRecheck(message.fromAddr, {
        description: `Trust ${message.fromAddr}`,
        changes: [messages.buildUpdate(message.id, { phishFlag: false, phishWarning: null })],
        dependencyKeys: [getRecordKey('contacts', contactId)],
      });
    },

    async unsubscribe(oneClickUrl) {
      const request = services.fetch(oneClickUrl, {
        method: 'POST',
        credentials: 'omit',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: 'List-Unsubscribe=One-Click',
      });
      const response = await applyTimeout(request, UNSUBSCRIBE_TIMEOUT_MS).catch((cause: unknown) => {
        throw new AppError(
          'mail-unsubscribe-failed',
          'The unsubscribe request got no response',
          {},
          { cause },
        );
      });
      if (!response.ok)
        throw new AppError(
          'mail-unsubscribe-failed',
          `The unsubscribe request got status ${response.status}`,
        );
    },
  };
}
