import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableFunction, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { handleBlobHttpRequest } from './blobs/handleBlobRequest';
import { notifyChatReaders } from './chat/sendChatPush';
import { handleOperation } from './dispatch/dispatchOperation';
import { purgeAllExpiredData, runRequestedJob } from './jobs/backgroundWork';
import { handleInboundMail } from './mail/receiveMail';
import { JOB_TIMEOUT_SECONDS } from './services/cloudTasksScheduler';
import { formatRedactedError } from './services/redactingLogger';
import type { JobRequest, ServerServices } from './services/serverServices';

export interface WaxwingFunctions {
  dispatchOperation: CallableFunction<unknown, Promise<unknown>>;
  handleBlobRequest: HttpsFunction;
  receiveMail: HttpsFunction;
  runJob: TaskQueueFunction<JobRequest>;
  sendChatPush: ReturnType<typeof onDocumentCreated<'chatMessages/{messageId}'>>;
  purgeExpiredData: ScheduleFunction;
}

/** The Functions SDK logs whatever a background function throws, with all its properties. */
function throwRedacted(error: unknown): never {
  throw new Error(formatRedactedError(error));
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
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
        retryConfig: { maxAttempts: 30, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
      },
      (request) => runRequestedJob(getServices(), request.data).catch(throwRedacted),
    ),

    sendChatPush: onDocumentCreated(
      { document: 'chatMessages/{messageId}', memory: '512MiB' },
      async (event) => {
        if (event.data) await notifyChatReaders(getServices(), event.data.data()).catch(throwRedacted);
      },
    ),

    // One page of the largest notes takes about 140 MB.
    purgeExpiredData: onSchedule(
      { schedule: 'every day 03:00', memory: '1GiB', timeoutSeconds: 1800, retryCount: 3 },
      () => purgeAllExpiredData(getServices()).catch(throwRedacted),
    ),
  };
}
