import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** Every document by path, the audit logs included. */
export async function dumpFirestore(firestore: Firestore): Promise<Record<string, DocumentData>> {
  const queries = [...(await firestore.listCollections()), firestore.collectionGroup('auditLog')];
  const results = await Promise.all(queries.map((query) => query.get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])),
  );
}

/** The documents whose path or content holds `text`. */
export async function findDocumentsMentioning(
  firestore: Firestore,
  text: string,
): Promise<Record<string, DocumentData>> {
  const entries = Object.entries(await dumpFirestore(firestore));
  return Object.fromEntries(entries.filter((entry) => JSON.stringify(entry).includes(text)));
}
