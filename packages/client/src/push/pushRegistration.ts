import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../services';
import type { SessionContext } from '../sessionContext';

export interface PushRegistration {
  /** `permission` is null until the system has answered. */
  store: StoreApi<{ permission: PermissionStatus | null }>;
  /** Shows the system prompt unless the user has already answered it. Call it when a push first matters. */
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the permission again, which the user can change in the system settings. */
  refreshPermission(): Promise<PermissionStatus>;
}

export function createPushRegistration(context: SessionContext): PushRegistration {
  const { api, connection, runInBackground } = context;
  const { notifications } = context.services;
  const store = createStore<{ permission: PermissionStatus | null }>(() => ({ permission: null }));
  let registeredToken: string | null = null;

  async function registerToken(): Promise<void> {
    const token = await notifications.getPushToken();
    if (token === registeredToken) return;
    await api.callOperation('registerPushToken', { token });
    registeredToken = token;
  }

  function applyPermission(permission: PermissionStatus): PermissionStatus {
    store.setState({ permission });
    if (permission === 'granted' && connection.isOnline()) {
      runInBackground('Registering the push token', registerToken);
    }
    return permission;
  }

  async function refreshPermission(): Promise<PermissionStatus> {
    return applyPermission(await notifications.getPermission());
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await notifications.getPermission();
    return applyPermission(
      permission === 'undetermined' ? await notifications.requestPermission() : permission,
    );
  }

  const refreshInBackground = (): void => runInBackground('Reading the push permission', refreshPermission);
  context.onStop(connection.store.subscribe(refreshInBackground));
  refreshInBackground();

  return { store, requestPermission, refreshPermission };
}
