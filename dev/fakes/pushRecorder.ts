import type { PushGateway, PushPayload } from '@waxwing/functions/services/serverServices';

export interface PushRecorder extends PushGateway {
  /** One entry for each accepted token, oldest first. */
  pushes: { token: string; platform: string; payload: PushPayload }[];
  /** Tokens that APNs or FCM no longer accepts. */
  rejectedTokens: Set<string>;
  /** While true, `sendPush` rejects. */
  isUnavailable: boolean;
}

export function createPushRecorder(): PushRecorder {
  const recorder: PushRecorder = {
    pushes: [],
    rejectedTokens: new Set(),
    isUnavailable: false,
    async sendPush(targets, payload) {
      if (recorder.isUnavailable) throw new Error('The push gateway is unavailable');
      const rejectedTokens: string[] = [];
      for (const target of targets) {
        if (recorder.rejectedTokens.has(target.token)) rejectedTokens.push(target.token);
        else recorder.pushes.push({ ...target, payload });
      }
      return { rejectedTokens };
    },
  };
  return recorder;
}
