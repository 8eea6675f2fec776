import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { memoizedCrypto } from '@waxwing/dev/fakes/memoizedCrypto';
import {
  fixturesDirectory,
  restoreDevice,
  restoreServer,
  type AccountFixture,
} from '@waxwing/dev/fixtures/accountFixture';
import { readDownloadedText, readStoredText } from '@waxwing/dev/fixtures/readAccount';
import { startTestBackend, type TestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice } from '@waxwing/dev/testing/testWorkspace';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

// A fixture's passphrase was derived at the real cost.
memoizedCrypto.deriveScryptKey = nodeCrypto.deriveScryptKey;

const DEVICE_ONLY_TEXTS = ['markerchatdraft'];

const findMissing = (expectedTexts: string[], text: string): string[] =>
  expectedTexts.filter((expected) => !text.includes(expected));

describe.each(readdirSync(fixturesDirectory))('the account in %s', (fileName) => {
  const fixture = JSON.parse(readFileSync(path.join(fixturesDirectory, fileName), 'utf8')) as AccountFixture;
  let backend: TestBackend;
  let phone: MemberDevice;

  beforeEach(async () => {
    backend = await startTestBackend();
    await restoreServer(backend, fixture);
    phone = await restoreDevice(backend, fixture);
  });
  afterEach(() => backend.stop());

  it('opens on its phone without a network', async () => {
    expect(findMissing(fixture.offlineTexts, await readStoredText(phone.session))).toEqual([]);
    expect(phone.session.sync.queue.store.getState().mutations).toHaveLength(fixture.queuedMutationCount);
    expect(phone.logger.entries).toEqual([]);
  });

  it('opens completely on a new device once the phone has replayed its queue', async () => {
    const expectedTexts = [...fixture.offlineTexts, ...fixture.downloadedTexts].filter(
      (text) => !DEVICE_ONLY_TEXTS.includes(text),
    );
    phone.goOnline();
    await phone.waitUntilReplayed();

    const tablet = await addDevice(phone);

    const readAllText = async (): Promise<string> =>
      (await readStoredText(tablet.session)) + (await readDownloadedText(tablet.session));
    await expect
      .poll(async () => findMissing(expectedTexts, await readAllText()), { interval: 200 })
      .toEqual([]);
    expect([backend, phone, tablet].flatMap(({ logger }) => logger.entries)).toEqual([]);
  });
});
