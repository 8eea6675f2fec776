import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';

import { EXPORT_KINDS } from '@waxwing/client/transfer/export/exportData';
import { limits } from '@waxwing/core/limits';
import { parseQuery } from '@waxwing/core/search/query';
import { getChatId, sendText } from '@waxwing/dev/testing/chatBuilders';
import { dumpFirestore } from '@waxwing/dev/testing/firestoreDump';
import { METADATA_MARKERS, PRIVATE_MARKERS, writeMarkedContent } from '@waxwing/dev/testing/markedContent';
import { listDeviceFiles, readTextFile } from '@waxwing/dev/testing/storage';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, createTestWorkspace, TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const SECRETS = [...Object.values(PRIVATE_MARKERS), TEST_PASSPHRASE];
const ALL_MARKERS = [...SECRETS, ...Object.values(METADATA_MARKERS)];

const backend = await startTestBackend();
afterAll(() => backend.stop());

const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
const [maya, dana] = workspace.devices;
const requests: { url: string; body: unknown }[] = [];

/** The marker as text, as hex, and as base64 at each of the three byte alignments. */
function getEncodings(marker: string): string[] {
  const base64Forms = [0, 1, 2].map((offset) =>
    Buffer.from(marker.slice(offset)).toString('base64').slice(0, -4),
  );
  return [marker, Buffer.from(marker).toString('hex'), ...base64Forms];
}

function findMarkers(markers: string[], contents: unknown[]): string[] {
  const texts = contents.map((content) =>
    content instanceof Uint8Array
      ? Buffer.from(content).toString('latin1')
      : inspect(content, { depth: null, maxArrayLength: null, maxStringLength: null, breakLength: Infinity }),
  );
  return markers.filter((marker) =>
    getEncodings(marker).some((form) => texts.some((text) => text.includes(form))),
  );
}

function listAllFiles(device: MemberDevice): string[] {
  return (['documents', 'cache', 'temporary'] as const).flatMap((directory) =>
    listDeviceFiles(device, directory),
  );
}

async function readAllContent(): Promise<void> {
  const { search, transfer } = maya.session;
  await readTextFile(dana, dana.session.files.records.getAll()[0]?.id ?? '');
  await search.waitUntilCurrent();
  await search.findOnDevice(parseQuery(PRIVATE_MARKERS.noteBody), { kind: null, limit: 5 });
  await (await transfer.exportData(EXPORT_KINDS)).remove();
}

/** The server logs only failures, so its log proves nothing without some. */
async function causeFailures(): Promise<void> {
  backend.push.isUnavailable = true;
  await sendText(maya, getChatId(maya, dana), PRIVATE_MARKERS.chatText);
  await waitUntil(() => backend.logger.entries.length > 0);
  backend.push.isUnavailable = false;

  backend.blobStore.mode = 'fail';
  const delivery = backend.deliverMail({
    from: 'amir@khan.example',
    to: maya.account.email,
    subject: METADATA_MARKERS.inboundSubject,
    text: PRIVATE_MARKERS.inboundBody,
    attachments: [
      { filename: PRIVATE_MARKERS.inboundAttachmentName, content: PRIVATE_MARKERS.inboundAttachment },
    ],
  });
  await expect(delivery).rejects.toMatchObject({ responseCode: 451 });
  backend.blobStore.mode = 'accept';
}

beforeAll(async () => {
  maya.fetch = (input, init) => {
    requests.push({ url: input as string, body: init?.body });
    return fetch(input, init);
  };
  await writeMarkedContent(backend, maya, dana);
  await readAllContent();
  await maya.client.credentials.createRecoveryCode(TEST_PASSPHRASE);
  await causeFailures();
});

describe('after every feature was used', () => {
  it('Firestore holds the metadata and nothing private', async () => {
    expect(findMarkers(ALL_MARKERS, [await dumpFirestore(backend.firestore)])).toEqual(
      Object.values(METADATA_MARKERS),
    );
  });

  it('the blobs hold no marker', () => {
    const chunks = [...backend.blobStore.blobs.values()].flatMap((blob) => [...blob.values()]);

    expect(chunks.length).toBeGreaterThanOrEqual(4);
    expect(findMarkers(ALL_MARKERS, chunks)).toEqual([]);
  });

  it('the pushes hold a fixed title and at most a conversation id', () => {
    const payloads = backend.push.pushes.map(({ payload: { conversationId: _id, ...rest } }) =>
      JSON.stringify(rest),
    );

    expect(new Set(payloads)).toEqual(new Set(['{"title":"New message"}']));
  });

  it('the logs hold no marker', () => {
    expect(
      findMarkers(
        ALL_MARKERS,
        [backend, maya, dana].map(({ logger }) => logger.entries),
      ),
    ).toEqual([]);
  });

  it("the devices' stores hold no marker", () => {
    const stores = [maya, dana].flatMap(({ keyValueStore, secureStore }) => [
      keyValueStore.entries,
      secureStore.entries,
    ]);

    expect(findMarkers(ALL_MARKERS, stores)).toEqual([]);
  });

  it("the devices' files hold no marker, in their names either", () => {
    const filePaths = [maya, dana].flatMap(listAllFiles);

    expect(filePaths).not.toEqual([]);
    expect(
      findMarkers(ALL_MARKERS, [filePaths, ...filePaths.map((filePath) => readFileSync(filePath))]),
    ).toEqual([]);
  });

  it('the requests to the functions held nothing private', () => {
    expect(
      findMarkers(
        SECRETS,
        requests.flatMap(({ url, body }) => [url, body]),
      ),
    ).toEqual([]);
  });

  it('every request went to the functions', () => {
    expect(new Set(requests.map(({ url }) => new URL(url).origin))).toEqual(
      new Set([maya.session.services.functionsUrl]),
    );
  });
});

describe("a picker's plaintext copy", () => {
  it('is deleted when it was not uploaded', async () => {
    const file = await dana.createLocalFile('Contacts.csv', 'Name');

    await dana.session.blobs.discardPickedFiles([file]);

    expect(await dana.fileSystem.getSize(file.uri)).toBeNull();
  });

  it('is kept while its upload has yet to encrypt it', async () => {
    const tablet = await addDevice(dana);
    tablet.goOffline();
    const file = await tablet.createLocalFile(
      'Film.mov',
      new Uint8Array(limits.attachmentBytesPerMessage + 1),
    );
    const { blob } = await tablet.session.blobs.uploadFile(file);

    await tablet.session.blobs.discardPickedFiles([file]);

    await expect.poll(() => tablet.session.blobs.uploads.get(blob.blobId)?.status).toBe('waiting');
  });

  it('is deleted at sign-out, as is every export', async () => {
    const tablet = await addDevice(dana);
    await tablet.createLocalFile('Contacts.csv', 'Name');
    await tablet.session.calendar.exportFile();

    await tablet.client.signOut();

    expect(listAllFiles(tablet)).toEqual([]);
  });
});
