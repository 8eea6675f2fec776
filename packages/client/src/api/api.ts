import { AppError, isErrorCode, type ErrorDetails } from '@waxwing/core/errors';
import { SECOND_MS } from '@waxwing/core/limits';
import type { OperationContract } from '@waxwing/core/operationContract';
import {
  operations,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@waxwing/core/operations';
import { signOut } from 'firebase/auth';
import { applyTimeout } from '../async';
import type { ClientServices } from '../services';
import { callFirebase } from './firebaseErrors';

const OPERATION_TIMEOUT_MS = 70 * SECOND_MS;
const UNREACHABLE_STATUSES = [502, 503, 504];

type ApiRequest = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

/** The body of a callable function's response. */
interface CallableResponse {
  result?: unknown;
  error?: { message: string; details?: { code?: string; details?: ErrorDetails } };
}

export interface Api {
  callOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>>;
  /** Sends the ID token, and after a 401 once more with a refreshed one. Rejects with `offline`. */
  fetchAuthorized(path: string, request: ApiRequest): Promise<Response>;
}

export function createApi({ auth, fetch, functionsUrl }: ClientServices): Api {
  async function sendRequest(path: string, request: ApiRequest): Promise<Response> {
    let response: Response;
    try {
      response = await fetch(`${functionsUrl}/${path}`, request);
    } catch (cause) {
      throw new AppError(
        request.signal?.aborted ? 'cancelled' : 'offline',
        `No response from ${path}`,
        {},
        { cause },
      );
    }
    if (UNREACHABLE_STATUSES.includes(response.status)) {
      throw new AppError('offline', `${path} responded with status ${response.status}`);
    }
    return response;
  }

  async function sendWithToken(path: string, request: ApiRequest, forceRefresh: boolean): Promise<Response> {
    await auth.authStateReady();
    if (auth.currentUser === null)
      throw new AppError('unauthenticated', `No user is signed in to request ${path}`);
    const idToken = await callFirebase(auth.currentUser.getIdToken(forceRefresh));
    return sendRequest(path, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${idToken}` },
    });
  }

  async function fetchAuthorized(path: string, request: ApiRequest): Promise<Response> {
    const response = await sendWithToken(path, request, false);
    if (response.status !== 401) return response;
    const retriedResponse = await sendWithToken(path, request, true);
    if (retriedResponse.status !== 401) return retriedResponse;
    await signOut(auth);
    throw new AppError('unauthenticated', `${path} refused a refreshed ID token`);
  }

  async function requestOperation(name: OperationName, input: unknown): Promise<unknown> {
    const contract: OperationContract = operations[name];
    const send = contract.access === 'public' ? sendRequest : fetchAuthorized;
    const response = await send('dispatchOperation', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { name, input } }),
    });
    const { result, error } = (await response.json().catch((cause: unknown) => {
      throw new AppError(
        'offline',
        `${name} responded with status ${response.status} and no JSON`,
        {},
        { cause },
      );
    })) as CallableResponse;
    if (error === undefined) return contract.output.parse(result);
    const code = error.details?.code;
    throw new AppError(
      isErrorCode(code) ? code : 'internal',
      `${name}: ${error.message}`,
      error.details?.details,
    );
  }

  return {
    fetchAuthorized,
    callOperation: <Name extends OperationName>(name: Name, input: OperationInput<Name>) =>
      applyTimeout(requestOperation(name, input), OPERATION_TIMEOUT_MS) as Promise<OperationOutput<Name>>,
  };
}
