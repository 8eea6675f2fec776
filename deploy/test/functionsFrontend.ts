import { buffer } from 'node:stream/consumers';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { startHttpServer, type RunningHttpServer } from '@waxwing/dev/support/httpServer';

interface FrontendState {
  functionsUrl: string;
  /** The frontend's own response to each delivery, which then never reaches the functions. */
  deliveryStatus: number | null;
  /** Drops the connection instead of every nth response to a delivery. */
  lostResponseInterval: number;
  deliveryCount: number;
  acknowledgedCount: number;
}

export interface FunctionsFrontend extends RunningHttpServer {
  state: FrontendState;
  reset(): void;
}

/** Simulates the platform's load balancer: it keeps one address, and answers 503 for a stopped function. */
export async function startFunctionsFrontend(functionsUrl: string): Promise<FunctionsFrontend> {
  const initialState: FrontendState = {
    functionsUrl,
    deliveryStatus: null,
    lostResponseInterval: Infinity,
    deliveryCount: 0,
    acknowledgedCount: 0,
  };
  const state = { ...initialState };

  async function forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const isDelivery = request.method === 'POST';
    const body = isDelivery ? await buffer(request) : undefined;
    if (isDelivery && state.deliveryStatus !== null)
      return void response.writeHead(state.deliveryStatus).end();
    const upstreamResponse = await fetch(`${state.functionsUrl}${request.url}`, {
      method: request.method,
      headers: { Authorization: request.headers.authorization ?? '', 'Content-Type': 'application/gzip' },
      body,
    });
    const text = await upstreamResponse.text();
    if (isDelivery && ++state.deliveryCount % state.lostResponseInterval === 0)
      return void response.destroy();
    if (isDelivery && upstreamResponse.ok) state.acknowledgedCount++;
    response.writeHead(upstreamResponse.status, Object.fromEntries(upstreamResponse.headers)).end(text);
  }

  const server = await startHttpServer((request, response) => {
    forwardRequest(request, response).catch(() => response.writeHead(503).end());
  });
  return { ...server, state, reset: () => void Object.assign(state, initialState) };
}
