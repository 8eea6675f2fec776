import { isBlankMessage } from '@waxwing/core/chat/message';
import type { MessageContent } from '@waxwing/core/chat/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';
import { createSegmentStore } from '../storage/segmentStore';
import { createRecordMap, type RecordSource } from '../sync/recordMap';

export type ChatDraft = Pick<MessageContent, 'text' | 'attachments' | 'replyToId'>;
type SavedDraft = ChatDraft & { updatedAt: number };

/** The composer's unsent content by conversation id. It stays on this device. */
export interface ChatDrafts extends RecordSource<SavedDraft> {
  /** `isLoaded` also turns true after a failed load, which `saveDraft` then reports. */
  status: StoreApi<{ isLoaded: boolean }>;
  saveDraft(conversationId: string, draft: ChatDraft): Promise<void>;
}

export function createChatDrafts({ storage, connection, runInBackground }: SessionContext): ChatDrafts {
  const segments = createSegmentStore<SavedDraft>(storage, 'chatDrafts');
  const { setRecords, ...records } = createRecordMap<SavedDraft>();
  const status = createStore<{ isLoaded: boolean }>(() => ({ isLoaded: false }));
  const loading = segments.load((ids) => setRecords(ids.map((id) => [id, segments.get(id)])));
  runInBackground('Loading chat drafts', () => loading.finally(() => status.setState({ isLoaded: true })));

  return {
    ...records,
    status,
    async saveDraft(conversationId, draft) {
      await loading;
      if (isBlankMessage(draft)) segments.delete(conversationId);
      else segments.set(conversationId, { ...draft, updatedAt: connection.getServerTime() });
      setRecords([[conversationId, segments.get(conversationId)]]);
      await segments.flush();
    },
  };
}
