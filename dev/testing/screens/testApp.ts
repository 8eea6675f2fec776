/// <reference types="jest" />
import { CommonActions } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';
import type { Api } from '@waxwing/client/api/api';
import type { Client } from '@waxwing/client/auth/client';
import { startSession, type Session } from '@waxwing/client/session';
import { createCollection, type Collection, type ManagedCollection } from '@waxwing/client/sync/collection';
import { KEY_BYTES } from '@waxwing/core/crypto/cryptoProvider';
import { generateKeyPair, type KeyPair } from '@waxwing/core/crypto/keyPair';
import { createKeyWrapper } from '@waxwing/core/crypto/keyWrapping';
import { encodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { OperationInput, OperationName, OperationOutput } from '@waxwing/core/operations';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import type { Member } from '@waxwing/core/workspace/schema';
import { navigationRef } from '@waxwing/mobile/navigation/navigationRef';
import type { RootParamList, RouteName } from '@waxwing/mobile/navigation/types';
import { App } from '@waxwing/mobile/root/App';
import type { AppServices } from '@waxwing/mobile/services';
import { createElement, type ComponentType } from 'react';

import type { PreviewDevice } from '../../preview/previewConfig';
import { createTestClient } from './testClient';
import { SingleScreenApp } from './SingleScreenApp';
import { createTestServices } from './testServices';

const WORKSPACE_ID = 'alder';
const MAIL_DOMAIN = 'alder.waxwing.test';
const DIRECTORY_FIELDS = { readerIds: [WORKSPACE_ID], updatedAt: 0 };

type OperationHandlers = {
  [Name in OperationName]?: (input: OperationInput<Name>) => Promise<OperationOutput<Name>>;
};

interface TestAppOptions {
  role?: Member['role'];
  services?: Partial<AppServices>;
  client?: Partial<Client>;
  /** The server's answers. Any other operation rejects with `offline`. */
  operations?: OperationHandlers;
}

export interface TestApp {
  session: Session;
  services: AppServices;
  client: Client;
  device: PreviewDevice;
  /** Maya is signed in. */
  members: Record<'maya' | 'dana' | 'priya', Member>;
  /** Stores decrypted records as if the server had sent them, before or after rendering. */
  receiveRecords<Item extends SyncedRecord>(
    collection: Collection<Item>,
    records: readonly Item[],
  ): Promise<void>;
  /** Renders the whole app and opens a route. A tab is `renderScreen('Home', { screen: 'Chat' })`. */
  renderScreen<Name extends RouteName>(name: Name, params?: RootParamList[Name]): Promise<void>;
  /** Renders one component in the session, as the only screen. */
  renderComponent(component: ComponentType): Promise<void>;
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

const openSessions: Session[] = [];
afterEach(async () => {
  cleanup();
  for (const session of openSessions.splice(0)) await session.stop();
});

function createTestApi(handlers: OperationHandlers): Api {
  const rejectOffline = (): Promise<never> =>
    Promise.reject(new AppError('offline', 'The test has no server'));
  return {
    callOperation: (name, input) => handlers[name]?.(input) ?? rejectOffline(),
    fetchAuthorized: rejectOffline,
  };
}

function buildMember(id: string, displayName: string, role: Member['role'], { keyId }: KeyPair): Member {
  const email = `${id}@${MAIL_DOMAIN}`;
  return {
    ...DIRECTORY_FIELDS,
    id,
    ownerId: id,
    externalUserId: id,
    email,
    displayName,
    role,
    status: 'active',
    keyId,
  };
}

/** Renders the app in whatever state `client` has, and waits for its first screen. */
export async function renderApp(services: AppServices, client: Client): Promise<void> {
  render(createElement(App, { services, client }));
  await act(async () => {});
}

/** A real session whose first sync has ended and whose network is off. */
export async function createTestApp({ role = 'admin', ...options }: TestAppOptions = {}): Promise<TestApp> {
  const { services, device } = createTestServices(options.services);
  const keyPairs = {
    maya: await generateKeyPair(services.crypto),
    dana: await generateKeyPair(services.crypto),
    priya: await generateKeyPair(services.crypto),
  };
  const members = {
    maya: buildMember('maya', 'Maya Okafor', role, keyPairs.maya),
    dana: buildMember('dana', 'Dana Whitfield', 'member', keyPairs.dana),
    priya: buildMember('priya', 'Priya Raman', 'member', keyPairs.priya),
  };

  // Only the sync engine can store the server's records, so the test observes the collections it creates.
  const collectionFactory = jest.mocked(createCollection).mockClear();
  const session = await startSession(services, createTestApi(options.operations ?? {}), {
    identity: { memberId: 'maya', workspaceId: WORKSPACE_ID, deviceId: 'maya-phone' },
    keyWrapper: createKeyWrapper(services.crypto, keyPairs.maya),
    storageKey: services.crypto.getRandomBytes(KEY_BYTES),
  });
  openSessions.push(session);
  const managedCollections = collectionFactory.mock.results.map(
    ({ value }) => value as ManagedCollection<SyncedRecord>,
  );
  for (const { collection } of managedCollections) {
    await collection.waitUntilLoaded();
    collection.status.setState({ isComplete: true });
  }

  let revision = 0;
  const receiveRecords: TestApp['receiveRecords'] = async (collection, records) => {
    const managed = managedCollections.find((candidate) => candidate.collection.status === collection.status);
    if (!managed) throw new Error('collection does not belong to this session');
    await act(() =>
      managed.applyVersions(records.map((record) => ({ id: record.id, revision: ++revision, record }))),
    );
  };

  await receiveRecords(session.workspaces, [
    {
      ...DIRECTORY_FIELDS,
      id: WORKSPACE_ID,
      ownerId: 'maya',
      name: 'Alder Works',
      mailDomain: MAIL_DOMAIN,
      defaultMailDomain: MAIL_DOMAIN,
      createdAt: 0,
      storageQuotaBytes: 15 * 2 ** 30,
    },
  ]);
  await receiveRecords(
    session.publicKeys,
    Object.entries(keyPairs).map(([ownerId, { keyId, publicKey }]) => ({
      ...DIRECTORY_FIELDS,
      id: keyId,
      ownerId,
      publicKey: encodeBase64(publicKey),
      createdAt: 0,
    })),
  );
  await receiveRecords(session.members, Object.values(members));

  const client = createTestClient({ status: 'signedIn', session }, options.client);
  return {
    session,
    services,
    client,
    device,
    members,
    receiveRecords,
    async renderScreen(name, params) {
      await renderApp(services, client);
      await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
    },
    async renderComponent(component) {
      render(createElement(SingleScreenApp, { services, client, session, component }));
      await act(async () => {});
    },
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
