import type { Identity } from '@waxwing/client/sync/syncContext';
import type { OperationName } from '@waxwing/core/operations';
import { signInWithCustomToken } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import { createDeviceEnvironment } from './deviceEnvironment';
import type { TestBackend } from './testBackend';

export interface OperationResponse {
  /** `ok`, or the error code. */
  outcome: string;
  result: unknown;
}

/** Holds one ID token and runs no client, so it keeps calling where the app would sign out or validate. */
export interface DirectCaller {
  firestore: Firestore;
  headers: Record<string, string>;
  callOperation(name: OperationName, input: unknown): Promise<OperationResponse>;
}

interface CallableResponse {
  result?: unknown;
  error?: { status: string; details?: { code: string } };
}

/** Without `identity` it is signed out. The backend stops it with its devices. */
export async function startDirectCaller(backend: TestBackend, identity?: Identity): Promise<DirectCaller> {
  const environment = await createDeviceEnvironment(backend.address);
  const { auth, firestore } = await environment.createServices();
  const handle = {
    async stop() {
      if (backend.devices.delete(handle)) await environment.dispose();
    },
  };
  backend.devices.add(handle);

  const headers: Record<string, string> = {};
  if (identity) {
    const { memberId, ...claims } = identity;
    const { user } = await signInWithCustomToken(
      auth,
      await backend.services.auth.createCustomToken(memberId, claims),
    );
    headers.Authorization = `Bearer ${await user.getIdToken()}`;
  }

  return {
    firestore,
    headers,
    async callOperation(name, input) {
      const response = await fetch(`${backend.functionsUrl}/dispatchOperation`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { name, input } }),
      });
      const { result, error } = (await response.json()) as CallableResponse;
      return { outcome: error ? (error.details?.code ?? error.status.toLowerCase()) : 'ok', result };
    },
  };
}
