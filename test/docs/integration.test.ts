import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { applyTo } from '../../dev/fixtures/applications';
import { makePdf } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { withFile } from '../support/imports';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
const page = await readFile('docs/agency-integration.md', 'utf8');

const captured = (pattern: RegExp) => [...page.matchAll(pattern)].map(([, text]) => text);

test('the examples run in order, and print what the page says', async () => {
  server.clock.set('2031-02-25T09:00:00.000Z');
  await applyTo(await server.signUp(), (await publishOffer(server)).id);

  const commands = ['jq() { node "$JQ" "$@"; }', ...captured(/```bash\n(.*?)```/gs)];
  const { stdout } = await withFile(commands.join('\n'), async (script) => {
    const cwd = dirname(script);
    for (const name of ['contract.pdf', 'payslip.pdf']) {
      await writeFile(join(cwd, name), await makePdf(name));
    }
    const env = {
      PATH: process.env.PATH,
      JQ: resolve('test/docs/jq.js'),
      JALON_URL: server.url,
      JALON_KEY: server.agency.bearer,
    };
    return promisify(execFile)('bash', ['-euo', 'pipefail', script], { cwd, env });
  });
  expect(stdout.trim().split('\n')).toEqual(captured(/^# → (.*)$/gm));
});
