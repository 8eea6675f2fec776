import { z } from 'zod';
import { emptySchema, type OperationContracts } from '../operationContract';

export const syncOperations = {
  getServerTime: { access: 'member', input: emptySchema, output: z.object({ serverTime: z.number() }) },
} satisfies OperationContracts;
