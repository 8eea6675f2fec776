import { createPushService } from '../push/pushService';
import type { ServerServices } from '../services/serverServices';
import { loadPreferences } from '../settings/preferences';

export async function notifyNewMail(services: ServerServices, memberId: string): Promise<void> {
  const { notifyMail } = await loadPreferences(services.firestore, memberId);
  if (notifyMail) await createPushService(services).send(memberId, { title: 'New message' });
}
