import { AppError } from '@waxwing/core/errors';
import type { OperationContract } from '@waxwing/core/operationContract';
import { operations, type OperationName } from '@waxwing/core/operations';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { Caller } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { authorizeCaller } from './authorizeCaller';
import { operationHandlers } from './operationHandlers';

type UntypedHandler = (
  context: { services: ServerServices; caller: Caller | null },
  input: unknown,
) => Promise<unknown>;

const requestSchema = z.object({
  name: z.enum(Object.keys(operations) as OperationName[]),
  input: z.unknown(),
});

function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => issue.path.join('.'));
  throw new AppError('invalid-input', `Invalid input at ${paths.join(', ')}`, { paths });
}

async function runOperation(services: ServerServices, request: CallableRequest<unknown>): Promise<unknown> {
  const { name, input } = parseInput(requestSchema, request.data);
  const contract: OperationContract = operations[name];
  const caller =
    contract.access === 'public'
      ? null
      : await authorizeCaller(services, request.auth?.token, contract.access);
  const handler = operationHandlers[name] as UntypedHandler;
  const output = await handler({ services, caller }, parseInput(contract.input, input));
  // Parsing the output strips any field that the contract does not name.
  return contract.output.parse(output ?? {});
}

export async function handleOperation(
  services: ServerServices,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  try {
    return await runOperation(services, request);
  } catch (error) {
    if (error instanceof AppError) {
      const status = error.code === 'unauthenticated' ? 'unauthenticated' : 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code, details: error.details });
    }
    services.logger.logError('An operation failed', error);
    throw new HttpsError('internal', 'The operation failed', { code: 'internal', details: {} });
  }
}
