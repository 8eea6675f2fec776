import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions';
import { createProductionServices } from './src/services/productionServices';
import { parseServerSettings, SECRET_NAMES, SETTING_NAMES } from './src/services/serverSettings';
import type { ServerServices } from './src/services/serverServices';

// Declared as parameters, so that `firebase deploy` asks for each one that has no value.
const parameters = Object.fromEntries(SETTING_NAMES.map((name) => [name, defineString(name)]));
setGlobalOptions({ region: parameters.REGION, secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

let services: ServerServices | undefined;

function getServices(): ServerServices {
  return (services ??= createProductionServices(parseServerSettings(process.env)));
}

// The runtime sets FUNCTION_TARGET; the CLI, which loads this file without secrets, does not. Invalid
// settings then fail the new revision's start-up, and the previous revision keeps serving.
if (process.env.FUNCTION_TARGET !== undefined) getServices();

export const { dispatchOperation, handleBlobRequest, receiveMail, runJob, sendChatPush, purgeExpiredData } =
  createFunctions(getServices);
