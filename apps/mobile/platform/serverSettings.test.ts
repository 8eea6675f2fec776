import { describe, expect, it } from 'vitest';
import { parseServerSettings } from './serverSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'alder',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example/',
};

describe('parseServerSettings', () => {
  it('removes the trailing slash of the functions URL', () => {
    expect(parseServerSettings(ENVIRONMENT).functionsUrl).toBe('https://functions.example');
  });

  it('names a missing variable', () => {
    expect(() => parseServerSettings({ ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_API_KEY: undefined })).toThrow(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
    );
  });

  it('refuses a functions URL without TLS', () => {
    expect(() =>
      parseServerSettings({ ...ENVIRONMENT, EXPO_PUBLIC_FUNCTIONS_URL: 'http://functions.example' }),
    ).toThrow('Expected an https:// URL');
  });
});
