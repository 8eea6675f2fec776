import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { createDocumentMetadata, type DocumentMetadata } from '@waxwing/core/sync/document';
import { deleteApp } from 'firebase-admin/app';
import { FieldValue as AdminFieldValue, getFirestore } from 'firebase-admin/firestore';
import {
  FieldValue,
  serverTimestamp,
  setLogLevel,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

import { initializeEmulatorAdminApp } from '../emulators/adminApp';
import { createUniqueProjectId, loadFirestoreRules, readFirestoreRules } from '../emulators/firestoreProject';
import { getTestEmulatorPorts } from '../emulators/testEmulators';

export const WORKSPACE_ID = 'workspace-1';
export const OTHER_WORKSPACE_ID = 'workspace-2';
export const OWNER_ID = 'owner';
export const OTHER_MEMBER_ID = 'other-member';
export const OUTSIDER_ID = 'outsider';

// The pending and the revoked device are the owner's, so only their status can explain a denial.
const devicesByCaller = {
  owner: { memberId: OWNER_ID, workspaceId: WORKSPACE_ID, status: 'verified' },
  otherMember: { memberId: OTHER_MEMBER_ID, workspaceId: WORKSPACE_ID, status: 'verified' },
  otherWorkspace: { memberId: OUTSIDER_ID, workspaceId: OTHER_WORKSPACE_ID, status: 'verified' },
  pendingDevice: { memberId: OWNER_ID, workspaceId: WORKSPACE_ID, status: 'pending' },
  revokedDevice: { memberId: OWNER_ID, workspaceId: WORKSPACE_ID, status: 'revoked' },
};

/** A signed-in caller's name is also its `deviceId`. */
export type CallerName = keyof typeof devicesByCaller | 'signedOut';

/** The callers that read nothing of the workspace. */
export const UNAUTHORIZED_CALLERS = [
  'otherWorkspace',
  'pendingDevice',
  'revokedDevice',
  'signedOut',
] as const;
export const NON_OWNER_CALLERS = ['otherMember', ...UNAUTHORIZED_CALLERS] as const;
export const ALL_CALLERS = ['owner', ...NON_OWNER_CALLERS] as const;

export interface RulesTest {
  /** For the modular API: `getDoc(doc(rules.callers.owner, 'notes/n1'))`. */
  callers: Record<CallerName, Firestore>;
  /** Bypasses the rules, as the server does. */
  seedDocument(documentPath: string, data: DocumentData): Promise<void>;
  replaceRules(content: string): Promise<void>;
  stop(): Promise<void>;
}

/** A valid new document that only the owner reads. `fields` may override any metadata. */
export function buildSyncedDocument(fields: DocumentData & Partial<DocumentMetadata> = {}): DocumentData {
  const ownership = { workspaceId: WORKSPACE_ID, ownerId: OWNER_ID, readerIds: [OWNER_ID] };
  return { ...createDocumentMetadata(ownership, Date.now()), syncedAt: serverTimestamp(), ...fields };
}

/** The data for `updateDoc` on a document at revision 1. */
export function buildSyncedUpdate(fields: DocumentData): DocumentData {
  return { revision: 2, updatedAt: Date.now(), syncedAt: serverTimestamp(), ...fields };
}

/** The data for `setDoc` that deletes a document at revision 1. */
export function buildSyncedTombstone(metadata: Partial<DocumentMetadata> = {}): DocumentData {
  const deletedAt = Date.now();
  return buildSyncedDocument({ revision: 2, updatedAt: deletedAt, deletedAt, ...metadata });
}

/** The context returns the compat class, which the modular functions accept at run time. */
function getModularFirestore(context: RulesTestContext): Firestore {
  return context.firestore() as unknown as Firestore;
}

/** Each SDK has its own `serverTimestamp()`, the only sentinel that these tests seed. */
function toAdminData(data: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [
      name,
      value instanceof FieldValue ? AdminFieldValue.serverTimestamp() : value,
    ]),
  );
}

export async function startRulesTest(): Promise<RulesTest> {
  // The SDK logs each denial, and these tests expect most requests to be denied.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: createUniqueProjectId(),
    firestore: { rules: readFirestoreRules() },
  });
  // One admin client for the file: `withSecurityRulesDisabled` starts a new client, at 0.1 s, for each call.
  const adminApp = initializeEmulatorAdminApp(environment.projectId, environment.projectId);
  const seedDocument: RulesTest['seedDocument'] = async (documentPath, data) => {
    await getFirestore(adminApp).doc(documentPath).set(toAdminData(data));
  };

  const callers: Record<string, Firestore> = {
    signedOut: getModularFirestore(environment.unauthenticatedContext()),
  };
  for (const [deviceId, device] of Object.entries(devicesByCaller)) {
    await seedDocument(`devices/${deviceId}`, device);
    const claims = { deviceId, workspaceId: device.workspaceId };
    callers[deviceId] = getModularFirestore(environment.authenticatedContext(device.memberId, claims));
  }

  return {
    callers: callers as RulesTest['callers'],
    seedDocument,
    replaceRules: (content) =>
      loadFirestoreRules(getTestEmulatorPorts().firestore, environment.projectId, content),
    async stop() {
      await environment.clearFirestore();
      await environment.cleanup();
      await deleteApp(adminApp);
    },
  };
}
