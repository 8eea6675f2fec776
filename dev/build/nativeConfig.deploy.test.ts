import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

import { expoCliPath, getExpoEnvironment } from '../support/expo';
import { repositoryRoot } from '../support/paths';

interface NativeConfig {
  ios: { infoPlist: { CFBundleURLTypes: { CFBundleURLSchemes: string[] }[] } };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

/** What `expo prebuild` would write, without writing it. */
async function introspectProject(directory: string): Promise<NativeConfig> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expoCliPath, 'config', '--type=introspect', '--json'],
    { cwd: path.join(repositoryRoot, directory), env: getExpoEnvironment() },
  );
  return (JSON.parse(stdout) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

describe('the production app', () => {
  let config: NativeConfig;
  beforeAll(async () => {
    config = await introspectProject('apps/mobile');
  });

  it('asks iOS for Face ID and photos only', () => {
    const keys = Object.keys(config.ios.infoPlist).filter((key) => /UsageDescription|Bonjour/.test(key));

    expect(keys.sort()).toEqual(['NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('asks Android only for what it uses', () => {
    const permissions = config.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => String($['android:name']).replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('has no URL scheme of the development client', () => {
    expect(JSON.stringify(config)).not.toContain('exp+waxwing');
  });
});

it('keeps the development client in the development app', async () => {
  expect(JSON.stringify(await introspectProject('dev'))).toContain('exp+waxwing');
});
