import { z } from 'zod';
import type { OperationContracts } from '../operationContract';

export const chatOperations = {
  registerPushToken: {
    access: 'member',
    input: z.object({ token: z.string().min(1).max(1024) }),
    output: z.object({}),
  },
} satisfies OperationContracts;
