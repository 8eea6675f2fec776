import net from 'node:net';

import { closeServer, listenOnPort, LOOPBACK_HOST } from '../support/ports';

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are closed at once. */
  setConnected(isConnected: boolean): void;
  stop(): Promise<void>;
}

export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<net.Socket>();
  let isAccepting = true;

  function forward(source: net.Socket, destination: net.Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function setConnected(isConnected: boolean): void {
    isAccepting = isConnected;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAccepting) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    forward(clientSocket, targetSocket);
    forward(targetSocket, clientSocket);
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
