import { isBlankMessage } from '@waxwing/core/chat/message';
import type { MessageContent } from '@waxwing/core/chat/schema';
import { createSegmentStore } from '../storage/segmentStore';
import type { SessionContext } from '../sessionContext';
import { createRecordMap, type RecordSource } from '../sync/recordMap';

export type ChatDraft = Pick<MessageContent, 'text' | 'attachments' | 'replyToId'>;
type SavedDraft = ChatDraft & { updatedAt: number };

/** The composer's unsent content by conversation id. It stays on this device. */
export interface ChatDrafts extends RecordSource<SavedDraft> {
  loadDraft(conversationId: string): Promise<ChatDraft | undefined>;
  saveDraft(conversationId: string, draft: ChatDraft): Promise<void>;
}

export function createChatDrafts({ storage, connection, runInBackground }: SessionContext): ChatDrafts {
  const segments = createSegmentStore<SavedDraft>(storage, 'chatDrafts');
  const { setRecords, ...records } = createRecordMap<SavedDraft>();
  const loading = segments.load((ids) => setRecords(ids.map((id) => [id, segments.get(id)])));
  runInBackground('Loading chat drafts', () => loading);

  return {
    ...records,
    async loadDraft(conversationId) {
      await loading;
      return records.get(conversationId);
    },
    async saveDraft(conversationId, draft) {
      await loading;
      if (isBlankMessage(draft)) segments.delete(conversationId);
      else segments.set(conversationId, { ...draft, updatedAt: connection.getServerTime() });
      setRecords([[conversationId, segments.get(conversationId)]]);
      await segments.flush();
    },
  };
}
