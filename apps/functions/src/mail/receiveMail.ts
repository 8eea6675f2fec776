import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { hasErrorCode } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { HttpHandler } from '../feature';
import { hashText, matchesHash } from '../hashing';
import type { ServerServices } from '../services/serverServices';
import { deliverInboundMail } from './inbound/deliverInboundMail';
import { InboundRefusal } from './inbound/inboundRefusal';
import { routeRecipient } from './inbound/routeRecipient';
import { VERDICT_HEADER, type InboundEnvelope } from './inboundProtocol';

const recipientSchema = z.object({ recipient: z.string().min(1).max(320) });
const envelopeSchema: z.ZodType<InboundEnvelope> = recipientSchema.extend({
  sender: z.string().max(1000),
  clientIp: z.union([z.ipv4(), z.ipv6()]),
  helo: z.string().max(1000),
  spamScore: z.coerce.number().optional(),
});

function isAuthorized({ config }: ServerServices, request: Request): boolean {
  return matchesHash(request.get('Authorization') ?? '', hashText(`Bearer ${config.inboundMailSecret}`));
}

function parseQuery<Query>(schema: z.ZodType<Query>, request: Request): Query {
  const result = schema.safeParse(request.query);
  if (result.success) return result.data;
  throw new InboundRefusal(
    400,
    `Invalid query parameters: ${result.error.issues.map(({ path }) => path.join('.')).join(', ')}`,
  );
}

async function inflateMessage(request: Request): Promise<Buffer> {
  try {
    return await promisify(gunzip)(request.rawBody, { maxOutputLength: limits.inboundMessageBytes });
  } catch (error) {
    if (error instanceof RangeError) throw new InboundRefusal(413, 'The message exceeds 36 MB');
    throw new InboundRefusal(400, 'The request body is not gzip data');
  }
}

async function handleRequest(services: ServerServices, request: Request): Promise<void> {
  const route = await routeRecipient(services.firestore, parseQuery(recipientSchema, request).recipient);
  if (route === null) throw new InboundRefusal(404, 'The recipient is unknown');
  if (request.method === 'GET') return;
  await deliverInboundMail(
    services,
    route,
    parseQuery(envelopeSchema, request),
    await inflateMessage(request),
  );
}

/** Serves the protocol of `inboundProtocol.ts`. It answers 200 only once the message is stored. */
export const handleInboundMail: HttpHandler = async (services, request, response) => {
  const sendResponse = (status: number, text: string): void =>
    void response.status(status).set(VERDICT_HEADER, '1').type('text/plain').send(text);
  if (!isAuthorized(services, request)) return sendResponse(401, 'The bearer token is not inboundMailSecret');
  if (request.method !== 'GET' && request.method !== 'POST') return sendResponse(405, 'Use GET or POST');
  try {
    await handleRequest(services, request);
    sendResponse(200, 'OK');
  } catch (error) {
    if (error instanceof InboundRefusal) return sendResponse(error.status, error.message);
    if (hasErrorCode(error, 'storage-full')) return sendResponse(503, 'The mailbox is full');
    services.logger.logError('Receiving a message failed', error);
    sendResponse(500, 'The message was not stored');
  }
};
