import { z } from 'zod';
import type { OperationContracts } from '../operationContract';
import { invitationFormSchema } from './schema';

const emptySchema = z.object({});

export const adminOperations = {
  inviteMember: {
    access: 'admin',
    input: invitationFormSchema.extend({ memberId: z.uuid() }),
    output: emptySchema,
  },
} satisfies OperationContracts;
