import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import appPackage from '@waxwing/mobile/package.json';
import { beforeAll, describe, expect, it } from 'vitest';

import { expoCliPath, getExpoEnvironment } from '../support/expo';
import { repositoryRoot } from '../support/paths';

interface NativeConfig {
  ios: { infoPlist: { UIBackgroundModes: string[] } };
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

/** Gradle merges these into the app's manifest. It also merges those of Maven dependencies, which are not here. */
function readLibraryPermissions(): string[] {
  return Object.keys(appPackage.dependencies)
    .map((name) => path.join(repositoryRoot, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?name="([^"]+)"/g),
    ])
    .map(([, permission = '']) => permission);
}

describe('the production app', () => {
  let config: NativeConfig;
  beforeAll(async () => {
    config = await introspectProject('apps/mobile');
  });

  it('asks iOS for Face ID and photos only', () => {
    const keys = Object.keys(config.ios.infoPlist).filter((key) => /UsageDescription|Bonjour/.test(key));

    expect(keys.sort()).toEqual([
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares one iOS background mode', () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('asks Android only for what it uses', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $ } of config.android.manifest.manifest['uses-permission']) {
      const name = String($['android:name']);
      if ($['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      // expo-screen-capture registers a callback at start-up, which throws without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('keeps FCM from contacting Google before notifications are allowed', () => {
    expect(JSON.stringify(config.android.manifest)).toContain(
      '"firebase_messaging_auto_init_enabled","android:value":"false"',
    );
  });

  it('has no URL scheme of the development client', () => {
    expect(JSON.stringify(config)).not.toContain('exp+waxwing');
  });
});

it('keeps the development client in the development app', async () => {
  expect(JSON.stringify(await introspectProject('dev'))).toContain('exp+waxwing');
});
