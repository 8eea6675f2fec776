import net from 'node:net';
import { PassThrough, pipeline, type Transform } from 'node:stream';

import { closeServer, listenOnPort, LOOPBACK_HOST } from '../support/ports';

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are closed at once. */
  setConnected(isConnected: boolean): void;
  stop(): Promise<void>;
}

/** An error in a connection's response filter drops that connection. */
export async function startTcpProxy(
  targetPort: number,
  createResponseFilter: () => Transform = () => new PassThrough(),
): Promise<TcpProxy> {
  const clientSockets = new Set<net.Socket>();
  let isAccepting = true;

  function setConnected(isConnected: boolean): void {
    isAccepting = isConnected;
    if (!isConnected) clientSockets.forEach((socket) => socket.destroy());
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAccepting) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    clientSocket.on('close', () => clientSockets.delete(clientSocket));
    const targetSocket = net.connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    const closeOnError = (error: Error | null): void => {
      if (error) for (const socket of [clientSocket, targetSocket]) socket.destroy();
    };
    pipeline(clientSocket, targetSocket, closeOnError);
    pipeline(targetSocket, createResponseFilter(), clientSocket, closeOnError);
  });

  return {
    port: await listenOnPort(server),
    setConnected,
    stop() {
      setConnected(false);
      return closeServer(server);
    },
  };
}
