import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { requireFreePorts } from '../server/options';
import { closeServer, listenOnPort, LOOPBACK_HOST } from '../support/ports';
import { findFreeDevPorts, startDevStack, type DevStack } from '../testing/devStack';
import { sendMail, waitForMail } from '../testing/mail';
import type { MemberDevice } from '../testing/testDevice';
import { createTestWorkspace, startPendingDevice } from '../testing/testWorkspace';

const START_TIMEOUT_MS = 480_000;

const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'waxwing-dev-data-'));
const ports = await findFreeDevPorts();
afterAll(() => rm(dataDirectory, { recursive: true, force: true }));

describe('npm run dev', { timeout: START_TIMEOUT_MS }, () => {
  let stack: DevStack;
  let member: MemberDevice;

  beforeAll(async () => {
    stack = await startDevStack(dataDirectory, ports);
    return () => stack.stop();
  }, START_TIMEOUT_MS);

  beforeAll(async () => {
    const form = { name: 'Birch Legal', subdomain: 'birch', members: ['Noor Haddad'] } as const;
    [member] = (await createTestWorkspace(stack, form)).devices;
  });

  it('prints the test logins', () => {
    expect(stack.getOutput()).toMatch(/maya@alder\.example.*correct horse battery/);
  });

  it('serves the browser preview', async () => {
    const response = await fetch(`http://${LOOPBACK_HOST}:${ports.app}`);

    expect(await response.text()).toContain('<div id="root">');
  });

  it('signs a new workspace up', () => {
    expect(member.account.email).toBe('noor@birch.waxwing.example');
  });

  it('sends the reply to a message received over SMTP with a DKIM signature', async () => {
    const customer = {
      from: 'amir@khan.example',
      to: member.account.email,
      subject: 'Lunch',
      text: 'Thursday?',
    };
    await fetch(`${stack.consoleUrl}/inbound`, { method: 'POST', body: new URLSearchParams(customer) });
    const { fromAddr } = await waitForMail(member, 'Lunch');

    await sendMail(member, { to: [fromAddr], subject: 'Re: Lunch', bodyHtml: '<p>Thursday works.</p>' });

    const messageUrl = `${stack.consoleUrl}/latest-message/${encodeURIComponent(customer.from)}`;
    expect(await (await fetch(messageUrl)).text()).toMatch(/^DKIM-Signature:[^]*Thursday works\./m);
  });

  it('frees every port on Ctrl-C', async () => {
    await stack.stop();

    await expect(requireFreePorts(ports)).resolves.toBeUndefined();
  });

  it('keeps its data across a restart', async () => {
    await stack.stop();
    stack = await startDevStack(dataDirectory, ports);

    const { client } = await startPendingDevice(stack, member.account.loginEmail);
    expect(client.store.getState()).toMatchObject({
      status: 'needsPassphrase',
      workspaceName: 'Birch Legal',
    });
  });
});

describe('npm run dev on a busy port', () => {
  it('names the port', async () => {
    const otherServer = net.createServer();
    const busyPort = await listenOnPort(otherServer);
    onTestFinished(() => closeServer(otherServer));

    const start = startDevStack(dataDirectory, { ...(await findFreeDevPorts()), firestore: busyPort });

    await expect(start).rejects.toThrow(`Port ${busyPort} (firestore) is in use`);
  });
});
