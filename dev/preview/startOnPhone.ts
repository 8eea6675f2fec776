import { createDeviceServices } from '@waxwing/mobile/platform/deviceServices';
import { registerApp } from '@waxwing/mobile/root/registerApp';
import { connectToEmulators } from '../fakes/emulatorFirebase';
import { readBackendAddress } from './backendAddress';

/** The phone's real services, pointed at the emulators. */
export function startOnPhone(): void {
  const deviceServices = createDeviceServices();
  registerApp({
    ...deviceServices,
    ...connectToEmulators(readBackendAddress(), deviceServices.keyValueStore),
  });
}
