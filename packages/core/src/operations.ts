import type { z } from 'zod';
import { adminOperations } from './admin/operations';
import { authOperations } from './auth/operations';
import { blobsOperations } from './blobs/operations';
import { calendarOperations } from './calendar/operations';
import { chatOperations } from './chat/operations';
import { filesOperations } from './files/operations';
import { mailOperations } from './mail/operations';
import { searchOperations } from './search/operations';
import { settingsOperations } from './settings/operations';
import { syncOperations } from './sync/operations';
import { tasksOperations } from './tasks/operations';
import { transferOperations } from './transfer/operations';

/** Every operation that `dispatchOperation` serves. Inputs and outputs are JSON. */
export const operations = {
  ...syncOperations,
  ...authOperations,
  ...blobsOperations,
  ...mailOperations,
  ...chatOperations,
  ...calendarOperations,
  ...tasksOperations,
  ...filesOperations,
  ...transferOperations,
  ...searchOperations,
  ...settingsOperations,
  ...adminOperations,
};

export type OperationName = keyof typeof operations;
export type OperationInput<Name extends OperationName> = z.input<(typeof operations)[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.output<(typeof operations)[Name]['output']>;
