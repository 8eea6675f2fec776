import type { operations } from '@waxwing/core/operations';
import { adminHandlers } from '../admin/handlers';
import { authHandlers } from '../auth/handlers';
import { blobsHandlers } from '../blobs/handlers';
import { calendarHandlers } from '../calendar/handlers';
import { chatHandlers } from '../chat/handlers';
import { filesHandlers } from '../files/handlers';
import { mailHandlers } from '../mail/handlers';
import { searchHandlers } from '../search/handlers';
import { settingsHandlers } from '../settings/handlers';
import { syncHandlers } from '../sync/handlers';
import { tasksHandlers } from '../tasks/handlers';
import { transferHandlers } from '../transfer/handlers';
import type { OperationHandlers } from '../feature';

export const operationHandlers: OperationHandlers<typeof operations> = {
  ...syncHandlers,
  ...authHandlers,
  ...blobsHandlers,
  ...mailHandlers,
  ...chatHandlers,
  ...calendarHandlers,
  ...tasksHandlers,
  ...filesHandlers,
  ...transferHandlers,
  ...searchHandlers,
  ...settingsHandlers,
  ...adminHandlers,
};
