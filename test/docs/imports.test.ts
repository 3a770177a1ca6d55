import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { IMPORTERS } from '@server/domains';
import { FRANCE_TRAVAIL_COLUMNS } from '@server/hiring/postings/franceTravail';

const page = await readFile('docs/imports.md', 'utf8');
const [, tables = ''] = page.split(/^## (?:Columns|Invitations)$/m);

test('the page lists every column with its other headers, and no other', () => {
  const listed = tables
    .split('\n')
    .filter((line) => /^\| \**`\w/.test(line))
    .map((line) =>
      line
        .split(/ *\| */)
        .slice(1, 3)
        .join(' '),
    );
  const declared = IMPORTERS.flatMap(({ kinds }) => kinds)
    .filter(({ columns }) => columns !== FRANCE_TRAVAIL_COLUMNS)
    .flatMap(({ columns }) => Object.entries(columns))
    .filter(([name]) => !name.startsWith('payRules.'))
    .map(
      ([name, { required, or, aliases }]) =>
        `${required || or ? `**\`${name}\`**` : `\`${name}\``} ${aliases.join(', ')}`,
    );
  expect(new Set(listed)).toEqual(new Set(declared));
});
