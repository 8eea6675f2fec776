import { describe, expect, it } from 'vitest';

import { DEFAULT_PORTS } from '../server/options';
import { buildFirebaseConfig } from './startEmulators';

function listExposedEmulators(host?: string): string[] {
  const { emulators } = buildFirebaseConfig({ workingDirectory: '', ports: DEFAULT_PORTS, host });
  return Object.entries(emulators)
    .filter(([, setting]) => typeof setting === 'object' && 'host' in setting && setting.host !== '127.0.0.1')
    .map(([name]) => name);
}

describe('buildFirebaseConfig', () => {
  it('binds every emulator to loopback by default', () => {
    expect(listExposedEmulators()).toEqual([]);
  });

  it('binds only the emulators that a phone connects to to another host', () => {
    expect(listExposedEmulators('0.0.0.0')).toEqual(['auth', 'firestore', 'functions']);
  });
});
