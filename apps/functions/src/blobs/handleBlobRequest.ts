import { getChunkCount } from '@waxwing/core/crypto/blob';
import { AppError, getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { idSchema } from '@waxwing/core/ids';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { authorizeCaller } from '../dispatch/authorizeCaller';
import type { Caller, HttpHandler } from '../feature';
import type { ServerServices } from '../services/serverServices';
import {
  getBlobDocumentReference,
  loadReadableBlob,
  parseBlobDocument,
  requireOwnBlob,
} from './blobDocuments';
import { collectBlob } from './holders';
import { completeBlob, receiveChunk } from './uploads';

const statusesByErrorCode: Partial<Record<ErrorCode, number>> = {
  'invalid-input': 400,
  unauthenticated: 401,
  'no-access': 403,
  'not-found': 404,
  'chunk-missing': 410,
  'storage-full': 507,
};

/** `/{blobId}` or `/{blobId}/{chunkIndex}`. */
const pathSchema = z.tuple([
  idSchema,
  z
    .string()
    .regex(/^\d{1,6}$/)
    .transform(Number)
    .optional(),
]);

async function verifyBearerToken({ auth }: ServerServices, request: Request): Promise<DecodedIdToken> {
  try {
    return await auth.verifyIdToken(request.get('Authorization')?.replace(/^Bearer /, '') ?? '');
  } catch (cause) {
    throw new AppError('unauthenticated', 'The Authorization header has no valid ID token', {}, { cause });
  }
}

async function loadChunk(
  services: ServerServices,
  caller: Caller,
  blobId: string,
  chunkIndex: number,
): Promise<Uint8Array> {
  const { status, sizeBytes } = await loadReadableBlob(services.firestore, caller, blobId);
  if (status !== 'complete' || chunkIndex >= getChunkCount(sizeBytes)) {
    throw new AppError('not-found', `chunkIndex ${chunkIndex} of blobId ${blobId} is not stored`);
  }
  return services.blobStore.get(blobId, chunkIndex);
}

/** A blob that a document holds stays. */
async function cancelUpload(services: ServerServices, caller: Caller, blobId: string): Promise<void> {
  const snapshot = await getBlobDocumentReference(services.firestore, blobId).get();
  if (parseBlobDocument(snapshot) === null) return;
  requireOwnBlob(snapshot, caller);
  await collectBlob(services, blobId, []);
}

async function routeRequest(services: ServerServices, request: Request): Promise<Uint8Array | void> {
  const caller = await authorizeCaller(services, await verifyBearerToken(services, request), 'member');
  const path = pathSchema.safeParse(request.path.split('/').slice(1));
  if (!path.success) throw new AppError('invalid-input', 'The path is not /blobId or /blobId/chunkIndex');
  const [blobId, chunkIndex] = path.data;
  const { method } = request;

  if (chunkIndex === undefined) {
    if (method === 'POST') return completeBlob(services, caller, blobId);
    if (method === 'DELETE') return cancelUpload(services, caller, blobId);
  } else {
    if (method === 'GET') return loadChunk(services, caller, blobId, chunkIndex);
    // The framework sets no `rawBody` for a request without a body.
    const ciphertext = (request.rawBody as Buffer | undefined) ?? new Uint8Array();
    if (method === 'PUT') return receiveChunk(services, caller, { blobId, chunkIndex, ciphertext });
  }
  throw new AppError('invalid-input', `Method ${method} is not supported on this path`);
}

export const handleBlobHttpRequest: HttpHandler = async (services, request, response) => {
  response.set('Cache-Control', 'no-store');
  try {
    const chunk = await routeRequest(services, request);
    if (chunk) response.type('application/octet-stream').end(chunk);
    else response.sendStatus(204);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'internal' || code === 'chunk-missing')
      services.logger.logError('A blob request failed', error);
    const message = error instanceof AppError ? error.message : 'The request failed';
    response.status(statusesByErrorCode[code] ?? 500).json({ code, message });
  }
};
