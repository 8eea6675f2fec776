import './muteDebugLog';

import type { IncomingMessage } from 'node:http';

import { createFunctions, type WaxwingFunctions } from '@waxwing/functions/createFunctions';
import type { ServerServices } from '@waxwing/functions/services/serverServices';
import express from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';

import { startHttpServer, type RunningHttpServer } from '../support/httpServer';

const HTTP_FUNCTION_NAMES = ['dispatchOperation', 'handleBlobRequest', 'receiveMail'] as const;

// As the Functions Framework parses requests, with the request limit of Cloud Functions.
const bodyParserOptions = {
  limit: '32mb',
  verify: (request: IncomingMessage, _response: unknown, rawBody: Buffer): void => {
    Object.assign(request, { rawBody });
  },
};

export interface FunctionsHost extends RunningHttpServer {
  functions: WaxwingFunctions;
}

/** Serves the production HTTP functions in this process, so that a test holds their services. */
export async function startFunctionsHost(getServices: () => ServerServices): Promise<FunctionsHost> {
  const functions = createFunctions(getServices);
  const app = express().use(
    express.json(bodyParserOptions),
    express.raw({ ...bodyParserOptions, type: '*/*' }),
  );
  for (const name of HTTP_FUNCTION_NAMES) {
    app.use(`/${name}`, (request, response) => functions[name](request as FunctionRequest, response));
  }
  return { ...(await startHttpServer(app)), functions };
}

/** Runs `sendChatPush` for each new chat message. Returns a function that stops it. */
export function startChatTrigger(
  { sendChatPush }: WaxwingFunctions,
  { firestore, logger }: ServerServices,
): () => void {
  const logFailure = (error: unknown): void => logger.logError('sendChatPush failed', error);
  return firestore.collection('chatMessages').onSnapshot((snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type !== 'added') continue;
      const event = { data: doc, params: { messageId: doc.id } };
      Promise.resolve(sendChatPush.run(event as Parameters<typeof sendChatPush.run>[0])).catch(logFailure);
    }
  }, logFailure);
}
