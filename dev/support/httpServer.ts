import { createServer, type RequestListener } from 'node:http';

import { closeServer, listenOnPort, LOOPBACK_HOST } from './ports';

export interface RunningHttpServer {
  port: number;
  url: string;
  stop(): Promise<void>;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  requestedPort?: number,
): Promise<RunningHttpServer> {
  // Without a keep-alive timeout, a busy process never reuses a socket that is just closing.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest);
  const port = await listenOnPort(server, requestedPort);
  return {
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
    stop() {
      const closed = closeServer(server);
      server.closeAllConnections();
      return closed;
    },
  };
}
