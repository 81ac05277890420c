import { version } from '@/package.json';

import { APP_VERSION } from './app-version';

it('equals the version in package.json', () => {
  expect(APP_VERSION).toBe(version);
});
