import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `server` and resolves to its port. Port 0 selects a free one. */
export async function listenOnPort(server: net.Server, port = 0, host = LOOPBACK_HOST): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server on ${host}:${port} has no TCP address`);
  }
  return address.port;
}

export async function closeServer(server: net.Server): Promise<void> {
  await once(server.close(), 'close');
}

/** Holds every port until all are chosen, so that no two are equal. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const probes = names.map((name) => ({ name, server: net.createServer() }));
  const entries = await Promise.all(
    probes.map(async ({ name, server }) => [name, await listenOnPort(server)] as const),
  );
  await Promise.all(probes.map(({ server }) => closeServer(server)));
  return Object.fromEntries(entries) as Record<Name, number>;
}

export async function isPortInUse(port: number, host: string): Promise<boolean> {
  const server = net.createServer();
  try {
    await listenOnPort(server, port, host);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    throw error;
  }
  await closeServer(server);
  return false;
}
