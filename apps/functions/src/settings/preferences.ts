import { defaultPreferences, preferencesSchema, type Preferences } from '@waxwing/core/settings/schema';
import type { Firestore } from 'firebase-admin/firestore';
import { parseRecord } from '../sync/documents';

export async function loadPreferences(firestore: Firestore, memberId: string): Promise<Preferences> {
  const snapshot = await firestore.doc(`settings/${memberId}`).get();
  return parseRecord(snapshot, preferencesSchema) ?? defaultPreferences;
}
