import { getMessageStatus, type MessageStatus } from '@waxwing/core/chat/message';
import { computeSafetyNumber } from '@waxwing/core/chat/safetyNumber';
import { decodeBase64 } from '@waxwing/core/encoding';
import type { PublicKeyRecord } from '@waxwing/core/workspace/schema';
import { createPushRegistration, type PushRegistration } from '../push/pushRegistration';
import type { ChatContext } from './chatContext';
import { createChatDrafts, type ChatDrafts } from './drafts';
import { createGroups, type Groups } from './groups';
import { createMembership, type Membership } from './membership';
import { createMessageStore, type MessageStore } from './messageStore';
import { createReadState, type ReadState } from './readState';
import { createSending, type Sending } from './sending';
import { createSummaries, type Summaries } from './summaries';

export interface ChatFeature extends MessageStore, Sending, Groups, ReadState, Summaries {
  membership: Membership;
  drafts: ChatDrafts;
  push: PushRegistration;
  /** The delivery status of one of the member's own messages. It changes with `messages` and `receipts`. */
  getMessageStatus(messageId: string): MessageStatus;
  /** The 60 digits of this member's key and `peerKey`. */
  getSafetyNumber(peerKey: PublicKeyRecord): Promise<string>;
}

export function createChatFeature(context: ChatContext): ChatFeature {
  const { memberId } = context.identity;
  const membership = createMembership(context);
  const store = createMessageStore(context, membership);
  const readState = createReadState(context, store);
  const drafts = createChatDrafts(context);

  return {
    ...store,
    ...readState,
    ...createSending(context, membership, store),
    ...createGroups(context, membership),
    ...createSummaries(memberId, { ...membership, ...store, ...readState, drafts }),
    membership,
    drafts,
    push: createPushRegistration(context),
    getMessageStatus: (messageId) =>
      getMessageStatus(store.messages.getConfirmed(messageId) !== undefined, store.receipts.get(messageId)),
    getSafetyNumber: (peerKey) =>
      computeSafetyNumber(
        context.services.crypto,
        { memberId, publicKey: context.keyring.ownKey.publicKey },
        { memberId: peerKey.ownerId, publicKey: decodeBase64(peerKey.publicKey) },
      ),
  };
}
