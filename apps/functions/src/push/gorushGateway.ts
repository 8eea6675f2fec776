import { SECOND_MS } from '@waxwing/core/limits';
import { ANDROID_MESSAGES_CHANNEL_ID } from '@waxwing/core/push';
import { z } from 'zod';
import type { PushGateway, PushPayload } from '../services/serverServices';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;

/** What APNs and FCM answer for a token that will never work again. */
const REJECTED_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

export interface GorushOptions {
  /** The gateway's base URL. A user name and password in it are sent as Basic credentials. */
  url: string;
  /** The iOS bundle identifier. */
  apnsTopic: string;
}

/** gorush reports failed tokens only when it runs with `core.sync: true`. */
export function createGorushGateway({ url, apnsTopic }: GorushOptions): PushGateway {
  const { origin, pathname, username, password } = new URL(url);
  const endpoint = `${origin}${pathname.replace(/\/$/, '')}/api/push`;
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'Content-Type': 'application/json',
    ...(username === '' ? {} : { Authorization: `Basic ${credentials}` }),
  };

  // gorush passes only `android.priority` on to FCM. At normal priority a phone in Doze mode delays the push.
  function buildNotification(token: string, platform: string, { title, ...data }: PushPayload): object {
    return platform === 'ios'
      ? { tokens: [token], platform: IOS_PLATFORM, topic: apnsTopic, message: title, sound: 'default', data }
      : {
          tokens: [token],
          platform: ANDROID_PLATFORM,
          android: { priority: 'high' },
          data: { title, channelId: ANDROID_MESSAGES_CHANNEL_ID, ...data },
        };
  }

  // One request per token, because gorush masks the tokens in its response by default.
  async function pushToToken(token: string, platform: string, payload: PushPayload): Promise<string[]> {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers,
      body: JSON.stringify({ notifications: [buildNotification(token, platform, payload)] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);
    const failure = responseSchema
      .parse(await response.json())
      .logs?.find(({ type }) => type === 'failed-push');
    if (failure === undefined) return [];
    if (REJECTED_TOKEN_PATTERN.test(failure.error)) return [token];
    throw new Error(`The push gateway failed for platform ${platform}: ${failure.error}`);
  }

  return {
    async sendPush(targets, payload) {
      const results = await Promise.all(
        targets.map(({ token, platform }) => pushToToken(token, platform, payload)),
      );
      return { rejectedTokens: results.flat() };
    },
  };
}
