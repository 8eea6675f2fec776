import { exportPreview } from '@waxwing/dev/build/exportPreview';
import { ensureTestEmulators } from '@waxwing/dev/emulators/testEmulators';
import { startHttpServer } from '@waxwing/dev/support/httpServer';
import express from 'express';

export default async function startServers(): Promise<() => Promise<void>> {
  const [previewDirectory, stopEmulators] = await Promise.all([exportPreview(), ensureTestEmulators()]);
  const previewServer = await startHttpServer(
    express()
      .use(express.static(previewDirectory, { maxAge: '1h' }))
      .use((_request, response) => response.sendFile('index.html', { root: previewDirectory })),
  );
  process.env.PLAYWRIGHT_TEST_BASE_URL = previewServer.url;

  return async () => {
    await previewServer.stop();
    await stopEmulators();
  };
}
