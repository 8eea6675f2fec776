import type { BackendAddress } from '../fakes/emulatorFirebase';

export function readBackendAddress(): BackendAddress {
  const json = process.env.EXPO_PUBLIC_BACKEND_ADDRESS;
  if (!json) throw new Error('EXPO_PUBLIC_BACKEND_ADDRESS is not set; start the app with `npm run dev`');
  return JSON.parse(json) as BackendAddress;
}
