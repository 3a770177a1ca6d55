import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import semver from 'semver';
import { expect, test } from 'vitest';

// This is why package.json holds light-my-request and @fastify/cookie back: later ones take cookie 2.
test('every package that the server runs supports the Node that the README names', () => {
  const [, oldest] = /Node (\d+\.\d+) or later/.exec(readFileSync('README.md', 'utf8'))!;
  const listing = ['ls', '--omit=dev', '--workspaces=false', '--all', '--parseable'];
  const packages = execFileSync('npm', listing, { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')));

  expect(packages.map(({ name }) => name)).toContain('fastify');
  expect(
    packages
      .filter(({ engines }) => !semver.satisfies(`${oldest}.0`, engines?.node ?? '*'))
      .map(({ name, engines }) => `${name} needs ${engines.node}`),
  ).toEqual([]);
});
