import { useDialogs } from '@waxwing/ui';
import { useServices } from '../../hooks/useServices';

/** Resolves with true once the user has passed the device's biometrics or passcode. */
export function useDeviceAuthentication(): (promptMessage: string) => Promise<boolean> {
  const { localAuthentication, links } = useServices();
  const dialogs = useDialogs();
  return async (promptMessage) => {
    if (await localAuthentication.isAvailable()) return localAuthentication.authenticate(promptMessage);
    const shouldOpenSettings = await dialogs.confirm({
      title: 'Set a device passcode first',
      message: 'Waxwing uses your passcode, face or fingerprint to know that it is you.',
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) await links.openSystemSettings();
    return false;
  };
}
