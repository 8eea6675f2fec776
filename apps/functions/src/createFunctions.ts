import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableFunction, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { handleBlobHttpRequest } from './blobs/handleBlobRequest';
import { notifyChatReaders } from './chat/sendChatPush';
import { handleOperation } from './dispatch/dispatchOperation';
import { purgeAllExpiredData, runRequestedJob } from './jobs/backgroundWork';
import { handleInboundMail } from './mail/receiveMail';
import type { JobRequest, ServerServices } from './services/serverServices';

export interface WaxwingFunctions {
  dispatchOperation: CallableFunction<unknown, Promise<unknown>>;
  handleBlobRequest: HttpsFunction;
  receiveMail: HttpsFunction;
  runJob: TaskQueueFunction<JobRequest>;
  sendChatPush: ReturnType<typeof onDocumentCreated<'chatMessages/{messageId}'>>;
  purgeExpiredData: ScheduleFunction;
}

/** `getServices` is called per invocation, because secrets do not exist while the functions deploy. */
export function createFunctions(getServices: () => ServerServices): WaxwingFunctions {
  return {
    dispatchOperation: onCall({ memory: '512MiB' }, (request) => handleOperation(getServices(), request)),

    handleBlobRequest: onRequest(
      { memory: '1GiB', concurrency: 16, cors: true, timeoutSeconds: 300 },
      (request, response) => handleBlobHttpRequest(getServices(), request, response),
    ),

    // The largest message takes about 340 MB to process.
    receiveMail: onRequest({ memory: '2GiB', concurrency: 4, timeoutSeconds: 120 }, (request, response) =>
      handleInboundMail(getServices(), request, response),
    ),

    runJob: onTaskDispatched<JobRequest>(
      {
        memory: '2GiB',
        concurrency: 4,
        timeoutSeconds: 540,
        retryConfig: { maxAttempts: 30, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
      },
      (request) => runRequestedJob(getServices(), request.data),
    ),

    sendChatPush: onDocumentCreated('chatMessages/{messageId}', async (event) => {
      if (event.data) await notifyChatReaders(getServices(), event.data.data());
    }),

    purgeExpiredData: onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 }, () =>
      purgeAllExpiredData(getServices()),
    ),
  };
}
