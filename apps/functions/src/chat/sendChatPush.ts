import type { DocumentData } from 'firebase-admin/firestore';
import type { ServerServices } from '../services/serverServices';

export async function notifyChatReaders(_services: ServerServices, _message: DocumentData): Promise<void> {}
