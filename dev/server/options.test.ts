import { describe, expect, it } from 'vitest';

import { parseDevOptions } from './options';

describe('parseDevOptions', () => {
  it('stays on loopback by default', () => {
    expect(parseDevOptions([]).isLan).toBe(false);
  });

  it('takes --lan-address to imply --lan', () => {
    expect(parseDevOptions(['--lan-address', '192.168.1.20'])).toMatchObject({
      isLan: true,
      requestedLanAddress: '192.168.1.20',
    });
  });

  it('replaces only the named port', () => {
    const { ports } = parseDevOptions(['--port', 'firestore=8180']);

    expect(ports).toMatchObject({ firestore: 8180, auth: 9099 });
  });

  it.each(['database=8180', 'firestore', 'firestore=70000'])('refuses --port %s', (assignment) => {
    expect(() => parseDevOptions(['--port', assignment])).toThrow(`--port ${assignment} is not`);
  });
});
