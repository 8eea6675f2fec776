import { z } from 'zod';
import type { OperationContracts } from '../operationContract';

export const syncOperations = {
  getServerTime: { access: 'member', input: z.object({}), output: z.object({ serverTime: z.number() }) },
} satisfies OperationContracts;
