import { describe, expect, it } from 'vitest';

import { buildExpoCommand } from './expoCommand';
import { parseDevOptions } from './options';

describe('buildExpoCommand', () => {
  const lanCommand = buildExpoCommand(parseDevOptions(['--lan']), '192.168.1.20');

  it('binds Expo to loopback by default', () => {
    expect(buildExpoCommand(parseDevOptions([]), '127.0.0.1').nodeArguments).toContain('--localhost');
  });

  it('opens Expo to the network with --lan', () => {
    expect(lanCommand.nodeArguments).toContain('--lan');
  });

  it('puts the LAN address in the QR code', () => {
    expect(lanCommand.environment.EXPO_PACKAGER_PROXY_URL).toBe('http://192.168.1.20:8081');
  });

  it('points the app at the emulators on the LAN address', () => {
    expect(JSON.parse(lanCommand.environment.EXPO_PUBLIC_BACKEND_ADDRESS ?? '')).toMatchObject({
      host: '192.168.1.20',
      ports: { auth: 9099, firestore: 8080, functions: 5001 },
    });
  });
});
