import { createPushRecorder } from '@waxwing/dev/fakes/pushRecorder';
import { startHttpServer } from '@waxwing/dev/support/httpServer';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createGorushGateway } from '../../src/push/gorushGateway';
import type { PushGateway, PushPayload } from '../../src/services/serverServices';

interface GatewayFixture {
  gateway: PushGateway;
  getDeliveredTokens(): string[];
  rejectToken(token: string): void;
  makeUnavailable(): void;
}

interface GorushFixture extends GatewayFixture {
  requests: { authorization: string | undefined; notification: { tokens: [string] } }[];
  errorsByToken: Map<string, string>;
}

const payload: PushPayload = { title: 'New message', conversationId: 'c1' };
const iphone = { token: 'apns-token', platform: 'ios' };
const pixel = { token: 'fcm-token', platform: 'android' };

async function createRecorderFixture(): Promise<GatewayFixture> {
  const recorder = createPushRecorder();
  return {
    gateway: recorder,
    getDeliveredTokens: () => recorder.pushes.map(({ token }) => token),
    rejectToken: (token) => void recorder.rejectedTokens.add(token),
    makeUnavailable: () => void (recorder.isUnavailable = true),
  };
}

/** The adapter against a stand-in for gorush's documented `POST /api/push` in sync mode. */
async function createGorushFixture(credentials = ''): Promise<GorushFixture> {
  const requests: GorushFixture['requests'] = [];
  const errorsByToken = new Map<string, string>();
  let isAvailable = true;
  const app = express().post('/api/push', express.json(), (request, response) => {
    if (!isAvailable) return void response.sendStatus(503);
    const [notification] = (request.body as { notifications: [{ tokens: [string] }] }).notifications;
    requests.push({ authorization: request.headers.authorization, notification });
    const error = errorsByToken.get(notification.tokens[0]);
    response.json({
      counts: 1,
      success: 'ok',
      logs: error ? [{ type: 'failed-push', token: '*******', error }] : [],
    });
  });
  const server = await startHttpServer(app);
  onTestFinished(() => server.stop());
  return {
    gateway: createGorushGateway({
      url: server.url.replace('//', `//${credentials}`),
      apnsTopic: 'com.example.waxwing',
    }),
    requests,
    errorsByToken,
    getDeliveredTokens: () =>
      requests.map(({ notification }) => notification.tokens[0]).filter((token) => !errorsByToken.has(token)),
    rejectToken: (token) => void errorsByToken.set(token, 'Unregistered'),
    makeUnavailable: () => void (isAvailable = false),
  };
}

describe.each([
  ['the recorder', createRecorderFixture],
  ['gorush', () => createGorushFixture()],
])('PushGateway contract: %s', (_name, createFixture) => {
  it('delivers to every token', async () => {
    const { gateway, getDeliveredTokens } = await createFixture();

    await gateway.sendPush([iphone, pixel], payload);

    expect(getDeliveredTokens().sort()).toEqual(['apns-token', 'fcm-token']);
  });

  it('reports only the rejected token', async () => {
    const { gateway, rejectToken } = await createFixture();
    rejectToken(iphone.token);

    expect(await gateway.sendPush([iphone, pixel], payload)).toEqual({ rejectedTokens: ['apns-token'] });
  });

  it('rejects while it is unavailable', async () => {
    const { gateway, makeUnavailable } = await createFixture();
    makeUnavailable();

    await expect(gateway.sendPush([iphone], payload)).rejects.toThrow(/push gateway/);
  });
});

describe('createGorushGateway', () => {
  it('sends iOS an alert with the conversation id and nothing else', async () => {
    const { gateway, requests } = await createGorushFixture();

    await gateway.sendPush([iphone], payload);

    expect(requests[0]?.notification).toEqual({
      tokens: ['apns-token'],
      platform: 1,
      topic: 'com.example.waxwing',
      message: 'New message',
      sound: 'default',
      data: { conversationId: 'c1' },
    });
  });

  it('sends Android a data message, which the app shows and can dismiss', async () => {
    const { gateway, requests } = await createGorushFixture();

    await gateway.sendPush([pixel], payload);

    expect(requests[0]?.notification).toEqual({
      tokens: ['fcm-token'],
      platform: 2,
      android: { priority: 'high' },
      data: { title: 'New message', channelId: 'messages', conversationId: 'c1' },
    });
  });

  it('does not report a token for a temporary failure', async () => {
    const { gateway, errorsByToken } = await createGorushFixture();
    errorsByToken.set(iphone.token, 'TooManyRequests');

    await expect(gateway.sendPush([iphone], payload)).rejects.toThrow('TooManyRequests');
  });

  it('sends the credentials of its URL as Basic authorization', async () => {
    const { gateway, requests } = await createGorushFixture('waxwing:p%40ss@');

    await gateway.sendPush([iphone], payload);

    expect(requests[0]?.authorization).toBe(`Basic ${btoa('waxwing:p@ss')}`);
  });
});
