import { HOUR_MS } from '@waxwing/core/limits';
import fc from 'fast-check';

import type { MemberDevice } from '../testDevice';

const SESSION_KEY_PREFIX = 'waxwing/';

export type Fault =
  | { type: 'none' | 'reconnect' | 'loseFunctionResponse' | 'expireToken' }
  | { type: 'disconnect'; isReported: boolean }
  | { type: 'crash' | 'fillDisk'; passedWriteCount: number }
  | { type: 'loseFirestoreResponse'; passedChunkCount: number }
  | { type: 'setClock'; offsetHours: number };

export const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constantFrom('none', 'reconnect') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('disconnect'), isReported: fc.boolean() }) },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('crash', 'fillDisk'), passedWriteCount: fc.nat(5) }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('loseFunctionResponse', 'expireToken') }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('loseFirestoreResponse'), passedChunkCount: fc.nat(4) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('setClock'), offsetHours: fc.integer({ min: -9, max: 9 }) }),
  },
);

function interceptNextRequest(device: MemberDevice, handleRequest: typeof fetch): void {
  device.fetch = (input, init) => {
    device.fetch = fetch;
    return handleRequest(input, init);
  };
}

/** The server handles the device's next request, and the response never arrives. */
function loseFunctionResponse(device: MemberDevice): void {
  interceptNextRequest(device, async (input, init) => {
    await fetch(input, init);
    throw new TypeError('Simulated loss of a response');
  });
}

const refusedRequests = new WeakMap<MemberDevice, string>();

/** The retry of a refused request passes: it has a refreshed token, whose refusal would sign the device out. */
function expireToken(device: MemberDevice): void {
  interceptNextRequest(device, async (input, init) => {
    const request = JSON.stringify([input, init?.body]);
    if (refusedRequests.get(device) === request) return fetch(input, init);
    refusedRequests.set(device, request);
    return new Response(null, { status: 401 });
  });
}

function failWritesAfter(device: MemberDevice, passedWriteCount: number): void {
  let remainingCount = passedWriteCount;
  device.keyValueStore.shouldFail = (operation, key) =>
    operation === 'write' && key.startsWith(SESSION_KEY_PREFIX) && remainingCount-- <= 0;
}

function allowWrites(device: MemberDevice): void {
  device.keyValueStore.shouldFail = () => false;
}

function startFault(device: MemberDevice, fault: Fault): void {
  switch (fault.type) {
    case 'none':
      return;
    case 'reconnect':
      return device.goOnline();
    case 'disconnect':
      return device.goOffline(fault);
    case 'crash':
    case 'fillDisk':
      return failWritesAfter(device, fault.passedWriteCount);
    case 'loseFunctionResponse':
      return loseFunctionResponse(device);
    case 'loseFirestoreResponse':
      return device.loseFirestoreResponse(fault.passedChunkCount);
    case 'expireToken':
      return expireToken(device);
    case 'setClock':
      device.clock.offsetMs = fault.offsetHours * HOUR_MS;
  }
}

/** Runs `edit` under the fault. After a crash, no write past the given count has reached the disk. */
export async function runWithFault(
  device: MemberDevice,
  fault: Fault,
  edit: () => Promise<void>,
): Promise<void> {
  startFault(device, fault);
  await edit();
  if (fault.type !== 'crash' && fault.type !== 'fillDisk') return;
  await device.session.sync.replayer.waitUntilIdle();
  if (fault.type === 'fillDisk') return allowWrites(device);
  await device.client.stop();
  allowWrites(device);
  await device.restart();
  await Promise.all(
    [...device.session.sync.getCollections().values()].map(({ waitUntilLoaded }) => waitUntilLoaded()),
  );
}

/** Keeps the clock offset. */
export function endFaults(device: MemberDevice): void {
  device.fetch = fetch;
  device.loseFirestoreResponse(Infinity);
  device.goOnline();
}
