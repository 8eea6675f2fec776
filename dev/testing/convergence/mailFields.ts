import type { MoveTarget } from '@waxwing/client/mail/mailActions';
import { imageSenderSchema } from '@waxwing/core/mail/schema';
import { EMPTY_RULE } from '@waxwing/core/mail/rules';

import { writeDraft } from '../mail';
import { RECEIVED_SUBJECT, type EditContext } from './editContext';
import { mapMember, mapOwnRecords, mapRecords, type Field, type FieldKind } from './fieldKind';

const SENDER_DOMAIN = '@senders.example';

async function createAlias({ device }: EditContext, localPart: string): Promise<string> {
  const aliasId = device.session.services.crypto.createId();
  const memberIds = [device.account.memberId];
  await device.session.mail.aliases.save(aliasId, { kind: 'alias', localPart, groupName: '', memberIds });
  return aliasId;
}

function buildSenderField(address: string, updatedAt: number): Field {
  return { id: address, value: address.replace(SENDER_DOMAIN, ''), updatedAt };
}

export const mailFieldKinds = {
  draft: {
    isRestoredByEdit: true,
    // The draft of an interrupted send has recipients, and is skipped.
    getFields: mapOwnRecords(
      ({ mail }) => mail.messages,
      ({ status, to, subject }) => (status === 'draft' && to.length === 0 ? subject : null),
    ),
    async create({ device }, subject) {
      const draft = await writeDraft(device, { subject });
      await device.session.mail.drafts.save(draft);
      return draft.id;
    },
    async update({ device }, id, subject) {
      const { drafts } = device.session.mail;
      await drafts.save({ ...(await drafts.open(id)), subject });
    },
    remove: ({ device }, id) => device.session.mail.deleteMessages([id]),
  },

  mailFolder: {
    values: ['inbox', 'archive', 'spam', 'trash'],
    getFields: mapOwnRecords(
      ({ mail }) => mail.messages,
      ({ status, subject, folder }) =>
        status === 'received' && subject === RECEIVED_SUBJECT ? folder : null,
    ),
    async update({ device: { session } }, id, target) {
      const { folder = 'inbox', threadId = '' } = session.mail.messages.get(id) ?? {};
      await session.mail.moveThreads({ folder, threadIds: [threadId] }, target as MoveTarget);
    },
  },

  label: {
    getFields: mapOwnRecords(
      ({ mail }) => mail.labels,
      ({ name }) => name,
    ),
    create: ({ device }, name) => device.session.mail.labels.save({ name, color: 'blue' }),
    update: ({ device }, id, name) => device.session.mail.labels.save({ name, color: 'teal' }, id),
    remove: ({ device }, id) => device.session.mail.labels.removeWithRules(id),
  },

  rule: {
    getFields: mapOwnRecords(
      ({ mail }) => mail.rules,
      ({ subject }) => subject,
    ),
    create({ device: { session } }, subject) {
      const labelId = session.mail.labels.getAll().at(-1)?.id ?? null;
      return session.mail.rules.save({ ...EMPTY_RULE, subject, labelId, starred: true });
    },
    update: ({ device }, id, subject) =>
      device.session.mail.rules.save({ ...EMPTY_RULE, subject, starred: true }, id),
    remove: ({ device }, id) => device.session.mail.rules.remove(id),
  },

  block: {
    getFields: ({ device }) =>
      device.session.mail.blocks.getAll().map(({ sender, updatedAt }) => buildSenderField(sender, updatedAt)),
    async create({ device }, localPart) {
      await device.session.mail.blocks.block([localPart + SENDER_DOMAIN]);
      return localPart + SENDER_DOMAIN;
    },
    remove: ({ device }, sender) => device.session.mail.blocks.unblock([sender]),
  },

  imageSender: {
    getFields: ({ device }) =>
      imageSenderSchema
        .array()
        .parse(device.session.sync.getCollections().get('mailImageSenders')?.getAll())
        .map(({ address, updatedAt }) => buildSenderField(address, updatedAt)),
    async create({ device }, localPart) {
      await device.session.mail.senders.setImagesAllowed(localPart + SENDER_DOMAIN, true);
      return localPart + SENDER_DOMAIN;
    },
    remove: ({ device }, address) => device.session.mail.senders.setImagesAllowed(address, false),
  },

  autoReply: {
    getFields: mapMember(
      ({ device }) => device.session.mail.autoReplies.get(device.account.memberId)?.text ?? '',
    ),
    update: ({ device }, _id, text) =>
      device.session.mail.autoReplies.save({ isEnabled: false, text, startAt: 0, endAt: null }),
  },

  alias: {
    getFields: mapRecords(
      ({ mail }) => mail.aliases.records,
      ({ localPart }) => localPart,
    ),
    create: createAlias,
    remove: ({ device }, id) => device.session.mail.aliases.remove(id),
  },
} satisfies Record<string, FieldKind>;
