import { describe, expect, it } from 'vitest';

import { findDevModules } from './devModules';

describe('findDevModules', () => {
  it.each(['dev/fakes/clock.ts', '/dev/fakes/clock.ts'])('reports %s', (modulePath) => {
    expect(findDevModules(['apps/mobile/index.ts', modulePath])).toEqual([modulePath]);
  });

  it('ignores a dev directory inside a dependency', () => {
    expect(findDevModules(['/node_modules/expo/dev/index.js'])).toEqual([]);
  });
});
