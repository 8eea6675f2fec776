import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.string().regex(/^https:\/\/\S+$/, 'Expected an https:// URL'),
});

export interface ServerSettings {
  apiKey: string;
  projectId: string;
  functionsUrl: string;
}

export function parseServerSettings(environment: Record<string, string | undefined>): ServerSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(
      `The app's settings are invalid; see apps/mobile/.env.example\n${z.prettifyError(error)}`,
    );
  return {
    apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
  };
}
