import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildSyncedDocument,
  buildSyncedUpdate,
  NON_OWNER_CALLERS,
  OWNER_ID,
  startRulesTest,
} from '@waxwing/dev/testing/rulesTest';
import { doc, getDoc, setDoc, updateDoc, type DocumentReference } from 'firebase/firestore';
import { afterAll, describe, it } from 'vitest';

const rules = await startRulesTest();
afterAll(() => rules.stop());

async function seedDocument(
  collection: string,
  caller: keyof typeof rules.callers,
): Promise<DocumentReference> {
  const documentPath = `${collection}/${OWNER_ID}_${randomUUID()}`;
  await rules.seedDocument(documentPath, buildSyncedDocument({ status: 'running' }));
  return doc(rules.callers[caller], documentPath);
}

describe('an import report', () => {
  it('is readable by its owner', async () =>
    assertSucceeds(getDoc(await seedDocument('mailImports', 'owner'))));

  it.each(NON_OWNER_CALLERS)('is not readable by %s', async (caller) =>
    assertFails(getDoc(await seedDocument('mailImports', caller))),
  );

  it('cannot be created by a client', () =>
    assertFails(setDoc(doc(rules.callers.owner, `mailImports/${OWNER_ID}_new`), buildSyncedDocument({}))));

  it('cannot be changed by its owner', async () =>
    assertFails(
      updateDoc(await seedDocument('mailImports', 'owner'), buildSyncedUpdate({ status: 'done' })),
    ));
});

describe('an import job', () => {
  it('is not readable by its owner', async () =>
    assertFails(getDoc(await seedDocument('mailImportJobs', 'owner'))));

  it('cannot be created by a client', () =>
    assertFails(setDoc(doc(rules.callers.owner, `mailImportJobs/${OWNER_ID}_new`), buildSyncedDocument({}))));
});
