import { z } from 'zod';

/**
 * Who may call an operation: anyone (`public`), a signed-in device that is not revoked (`pending`),
 * a verified device (`member`), or a verified device of an admin (`admin`).
 */
export type OperationAccess = 'public' | 'pending' | 'member' | 'admin';

export interface OperationContract {
  access: OperationAccess;
  input: z.ZodType;
  output: z.ZodType;
}

export type OperationContracts = Record<string, OperationContract>;

/** The input or output of an operation that has none. */
export const emptySchema = z.object({});
