import { expect, test } from 'vitest';
import { checkSources } from './sources';

const PRODUCT = ['../src/shared/time.ts', '/mobile/src/services/device.ts'];

test('the product and its libraries pass, whatever a library names its folders', () => {
  expect(() => checkSources([...PRODUCT, '/node_modules/some/dev/index.js'])).not.toThrow();
});

test.each([
  '../dev/inbox.ts',
  '/dev/app/localPush.ts',
  '/node_modules/@jalon/mobile/test/support/native.ts',
  '../test/support/files.ts',
  '../src/shared/money.test.ts',
])('%s fails the release', (source) => {
  expect(() => checkSources([...PRODUCT, source])).toThrow(source);
});

test('a source map that lists nothing proves nothing', () => {
  expect(() => checkSources([])).toThrow('does not list');
});
