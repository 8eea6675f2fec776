import { chatStateSchema, envelopeHeaderSchema } from '@waxwing/core/chat/schema';
import type { DocumentData } from 'firebase-admin/firestore';
import { createPushService } from '../push/pushService';
import type { ServerServices } from '../services/serverServices';
import { loadPreferences } from '../settings/preferences';
import { parseRecord } from '../sync/documents';
import { getChatStateReference } from './memberState';

const messageSchema = envelopeHeaderSchema.pick({ conversationId: true, senderId: true, readerIds: true });

export async function notifyChatReaders(services: ServerServices, message: DocumentData): Promise<void> {
  const { firestore } = services;
  const { conversationId, senderId, readerIds } = messageSchema.parse(message);
  const pushService = createPushService(services);

  async function notifyReader(memberId: string): Promise<void> {
    const [{ notifyChat }, stateSnapshot] = await Promise.all([
      loadPreferences(firestore, memberId),
      getChatStateReference(firestore, memberId, conversationId).get(),
    ]);
    if (!notifyChat || parseRecord(stateSnapshot, chatStateSchema)?.isMuted) return;
    await pushService.send(memberId, { title: 'New message', conversationId });
  }

  await Promise.all(readerIds.filter((memberId) => memberId !== senderId).map(notifyReader));
}
