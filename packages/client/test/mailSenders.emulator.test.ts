import { text as readText } from 'node:stream/consumers';

import { startHttpServer } from '@waxwing/dev/support/httpServer';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const [maya] = (await createTestWorkspace(backend)).devices;
afterAll(() => backend.stop());

describe('senders', () => {
  it('get a one-click POST to unsubscribe', async () => {
    const requests: string[] = [];
    const server = await startHttpServer((request, response) => {
      void readText(request).then((body) => {
        requests.push(`${request.method} ${body}`);
        response.end();
      });
    });

    await maya.session.mail.senders.unsubscribe(server.url).finally(() => server.stop());

    expect(requests).toEqual(['POST List-Unsubscribe=One-Click']);
  });

  it('stay allowed to load images after a restart', async () => {
    await maya.session.mail.senders.setImagesAllowed('news@paper.example', true);
    await maya.waitUntilReplayed();

    await maya.restart();

    await expect
      .poll(() => maya.session.mail.senders.imageSenders.getGroup('news@paper.example'))
      .toHaveLength(1);
  });
});
