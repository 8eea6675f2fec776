import { createRequire } from 'node:module';

export const expoCliPath = createRequire(__filename).resolve('expo/bin/cli');

export function getExpoEnvironment(): NodeJS.ProcessEnv {
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
}
