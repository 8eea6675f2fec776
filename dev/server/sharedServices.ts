import type { ServerServices } from '@waxwing/functions/services/serverServices';

/**
 * The Functions emulator runs each function in processes of its own. The fakes that hold state
 * live in the `npm run dev` process instead, and the functions call them over HTTP.
 */
export type SharedServices = Pick<ServerServices, 'dnsResolver' | 'jobScheduler' | 'pushGateway'>;

interface CallResponse {
  result?: unknown;
  error?: { message: string; code?: string };
}

/** The server side of `POST /services/<methodName>`. */
export async function handleServiceCall(
  { dnsResolver, jobScheduler, pushGateway }: SharedServices,
  methodName: string,
  methodArguments: unknown[],
): Promise<CallResponse> {
  const methods = {
    resolve: dnsResolver.resolve,
    scheduleJob: jobScheduler.scheduleJob,
    sendPush: pushGateway.sendPush,
  };
  try {
    return {
      result: await Reflect.apply(methods[methodName as keyof typeof methods], undefined, methodArguments),
    };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { error: { message, code } };
  }
}

export function connectToSharedServices(consoleUrl: string): SharedServices {
  function createRemoteMethod<Result>(
    methodName: string,
  ): (...methodArguments: unknown[]) => Promise<Result> {
    return async (...methodArguments) => {
      const response = await fetch(`${consoleUrl}/services/${methodName}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(methodArguments),
      });
      const { result, error } = (await response.json()) as CallResponse;
      if (error) throw Object.assign(new Error(error.message), { code: error.code });
      return result as Result;
    };
  }

  return {
    dnsResolver: { resolve: createRemoteMethod('resolve') },
    jobScheduler: { scheduleJob: createRemoteMethod('scheduleJob') },
    pushGateway: { sendPush: createRemoteMethod('sendPush') },
  };
}
