import net from 'node:net';
import { PassThrough, pipeline, Transform } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

import { closeServer, listenOnPort, LOOPBACK_HOST } from '../support/ports';

export interface TcpProxy {
  port: number;
  /** While false, open connections are reset and new ones are closed at once. */
  setConnected(isConnected: boolean): void;
  /** Passes `passedChunkCount` more chunks of responses, then resets the connection instead of the next. */
  loseResponse(passedChunkCount: number): void;
  stop(): Promise<void>;
}

interface TcpProxyOptions {
  /** A connection's request filter is ended when the client's side closes, and can then append to the requests. */
  createRequestFilter?: () => Transform;
  /** An error in a connection's response filter drops that connection. */
  createResponseFilter?: () => Transform;
  /** How long the target's side of a connection stays open after the client's has closed. */
  lingerMs?: number;
}

export async function startTcpProxy(
  targetPort: number,
  {
    createRequestFilter = () => new PassThrough(),
    createResponseFilter = () => new PassThrough(),
    lingerMs = 0,
  }: TcpProxyOptions = {},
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
    const requestFilter = createRequestFilter();
    const responseFilter = createResponseFilter();
    // A socket's error also closes it, and either side's failure ends the client's connection.
    for (const socket of [clientSocket, targetSocket]) socket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(requestFilter, { end: false }).pipe(targetSocket, { end: false });
    targetSocket.pipe(responseFilter);
    pipeline(responseFilter, createLossFilter(), clientSocket, () => clientSocket.destroy());

    clientSocket.on('close', () => {
      requestFilter.end();
      targetSocket.unpipe().resume().unref();
      void delay(lingerMs, undefined, { ref: false }).then(() => targetSocket.destroy());
    });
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
