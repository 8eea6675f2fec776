import { randomUUID } from 'node:crypto';

import { getAuthoredId } from '@waxwing/core/chat/conversationId';
import type { GroupEventContent } from '@waxwing/core/chat/group';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/core/limits';
import { buildDocument } from '@waxwing/functions/sync/documents';

import {
  buildMessageContent,
  getChatId,
  getMemberIds,
  receiveMessage,
  storeEnvelope,
} from '../testing/chatBuilders';
import type { MemberDevice } from '../testing/testDevice';
import type { Company } from './company';

const GROUP_AGE_MS = 9 * DAY_MS;

interface SeededChat {
  id: string;
  sendMessage(sender: MemberDevice, ageMs: number, text: string, replyToId?: string): Promise<string>;
  markReadBy(...readers: MemberDevice[]): Promise<void>;
}

/** The rules fix `sentAt` to the present, so the Admin SDK stores the history. A `title` makes a group. */
async function startChat(
  { backend }: Company,
  members: [MemberDevice, MemberDevice, ...MemberDevice[]],
  title = '',
): Promise<SeededChat> {
  const [creator, peer] = members;
  const { memberId: creatorId, workspaceId } = creator.account;
  const isGroup = title !== '';
  const id = isGroup ? getAuthoredId(creatorId, randomUUID()) : getChatId(creator, peer);
  const memberIds = getMemberIds(...members);
  const address = { conversationId: id, readerIds: memberIds };
  const createdAt = Date.now() - GROUP_AGE_MS;

  const fields = { kind: isGroup ? 'group' : 'direct', title, memberIds, eventCount: Number(isGroup) };
  const ownership = { workspaceId, ownerId: workspaceId, readerIds: memberIds };
  await backend.firestore.doc(`conversations/${id}`).create(buildDocument(ownership, fields, createdAt));
  if (isGroup) {
    const group = { title, memberIds };
    const content: GroupEventContent = { sequence: 1, change: { kind: 'created', ...group }, group };
    await storeEnvelope(backend, creator, { ...address, kind: 'chatGroupEvent', content, sentAt: createdAt });
  }

  return {
    id,
    async sendMessage(sender, ageMs, text, replyToId) {
      const content = buildMessageContent(text, { replyToId: replyToId ?? null });
      const messageId = await storeEnvelope(backend, sender, {
        ...address,
        content,
        sentAt: Date.now() - ageMs,
      });
      await Promise.all(members.map((member) => receiveMessage(member, messageId)));
      return messageId;
    },
    async markReadBy(...readers) {
      await Promise.all(readers.map(({ session }) => session.chat.markRead(id)));
    },
  };
}

async function seedLaunchTeam(company: Company): Promise<void> {
  const { maya, dana, priya, tomas, yuki } = company;
  const chat = await startChat(company, [maya, dana, priya, tomas, yuki], 'Launch team');
  await chat.sendMessage(
    priya,
    26 * HOUR_MS,
    'The launch page is ready for review: https://alder.example/launch',
  );
  const questionId = await chat.sendMessage(
    maya,
    25 * HOUR_MS,
    'Looks great. Can we lock the date this week?',
  );
  await chat.markReadBy(maya, priya, yuki);
  await priya.session.chat.setReaction(questionId, '👍');
  await yuki.session.chat.setReaction(questionId, '👍');
  await chat.sendMessage(
    tomas,
    9 * MINUTE_MS,
    'Stock arrives on the 20th, so any day after that works.',
    questionId,
  );
  await chat.sendMessage(yuki, 4 * MINUTE_MS, 'Just heard back from the editor.');
  await chat.sendMessage(yuki, 3 * MINUTE_MS, 'Press date is confirmed');
}

async function seedFinance(company: Company): Promise<void> {
  const { maya, dana, tomas } = company;
  const chat = await startChat(company, [dana, maya, tomas], 'Finance');
  await chat.sendMessage(dana, 6 * DAY_MS + HOUR_MS, 'Month end is close. Please send me any open invoices.');
  await chat.sendMessage(tomas, 6 * DAY_MS, 'Invoices are filed');
  await chat.markReadBy(maya, dana, tomas);
}

async function seedDirectChats(company: Company): Promise<void> {
  const { maya, dana, priya, tomas, yuki } = company;

  const withDana = await startChat(company, [maya, dana]);
  await withDana.sendMessage(dana, DAY_MS, 'The forecast is in Files. Shout if the numbers look odd.');
  const questionId = await withDana.sendMessage(
    maya,
    35 * MINUTE_MS,
    'Did you just email me about a wire transfer?',
  );
  await withDana.sendMessage(maya, 34 * MINUTE_MS, 'The address looks off.');
  await withDana.sendMessage(
    dana,
    31 * MINUTE_MS,
    'That was not me. Please do not pay anything.',
    questionId,
  );
  await withDana.sendMessage(maya, 29 * MINUTE_MS, 'Thanks, I will report it');
  await withDana.markReadBy(maya, dana);

  const withPriya = await startChat(company, [maya, priya]);
  await withPriya.sendMessage(priya, 2 * HOUR_MS, 'I have two options for the packaging.');
  await withPriya.markReadBy(maya);
  await withPriya.sendMessage(priya, 8 * MINUTE_MS, 'Can you look before ten?');

  const withTomas = await startChat(company, [maya, tomas]);
  await withTomas.sendMessage(tomas, 5 * DAY_MS + HOUR_MS, 'The supplier can do the review in person.');
  await withTomas.sendMessage(maya, 5 * DAY_MS, 'See you Thursday');
  await withTomas.markReadBy(maya);

  const withYuki = await startChat(company, [maya, yuki]);
  await withYuki.sendMessage(yuki, 7 * DAY_MS, 'Café Linden can seat forty people.');
  await withYuki.markReadBy(maya);
  await maya.session.chat.drafts.saveDraft(withYuki.id, {
    text: 'About the venue',
    attachments: [],
    replyToId: null,
  });
}

export async function seedChat(company: Company): Promise<void> {
  await Promise.all(company.devices.map(({ session }) => session.chat.states.waitUntilSynced()));
  await Promise.all([seedLaunchTeam(company), seedFinance(company), seedDirectChats(company)]);
}
