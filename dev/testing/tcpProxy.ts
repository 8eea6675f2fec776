import net from 'node:net';
import { PassThrough, pipeline, Transform } from 'node:stream';

import { closeServer, listenOnPort, LOOPBACK_HOST } from '../support/ports';

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are closed at once. */
  setConnected(isConnected: boolean): void;
  /** Passes `passedChunkCount` more chunks of responses, then resets the connection instead of the next. */
  loseResponse(passedChunkCount: number): void;
  stop(): Promise<void>;
}

/** An error in a connection's response filter drops that connection. */
export async function startTcpProxy(
  targetPort: number,
  createResponseFilter: () => Transform = () => new PassThrough(),
): Promise<TcpProxy> {
  const clientSockets = new Set<net.Socket>();
  let isAccepting = true;
  let chunkCountBeforeLoss = Infinity;

  function createLossFilter(): Transform {
    return new Transform({
      transform(chunk, _encoding, callback) {
        if (chunkCountBeforeLoss-- > 0) return callback(null, chunk);
        chunkCountBeforeLoss = Infinity;
        callback(new Error('Simulated loss of a response'));
      },
    });
  }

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
    pipeline(targetSocket, createResponseFilter(), createLossFilter(), clientSocket, closeOnError);
  });

  return {
    port: await listenOnPort(server),
    setConnected,
    loseResponse: (passedChunkCount) => void (chunkCountBeforeLoss = passedChunkCount),
    stop() {
      setConnected(false);
      return closeServer(server);
    },
  };
}
