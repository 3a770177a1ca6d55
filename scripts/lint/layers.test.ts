import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, onTestFinished, test } from 'vitest';
import { layersRule } from './layers.js';

/** What the rule says of the first of these files. */
function lint(files: Record<string, string>) {
  const root = mkdtempSync(join(tmpdir(), 'jalon-layers-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [name, source] of Object.entries(files)) {
    mkdirSync(join(root, dirname(name)), { recursive: true });
    writeFileSync(join(root, name), source);
  }
  const config = {
    files: ['**/*.ts'],
    languageOptions: { parser: tseslint.parser },
    plugins: { jalon: { rules: { layers: layersRule(root, ['.']) } } },
    rules: { 'jalon/layers': 'error' },
  };
  const [name, source] = Object.entries(files)[0]!;
  return new Linter({ cwd: root })
    .verify(source, config, join(root, name))
    .map(({ message }) => message);
}

test.each([
  ['src/server/work/leave/a.ts', '../../pay/diary/b'],
  ['src/server/platform/db/a.ts', '@shared/identity/codes/b'],
  ['src/server/pay/diary/a.ts', '../../home/b'],
  ['src/server/pay/diary/a.ts', '../../domains'],
  ['src/shared/api/a.ts', '../platform/files/b'],
  ['mobile/src/screens/hiring/cvs/a.ts', '../../work/vault/b'],
])('%s may not import %s', (file, specifier) => {
  expect(lint({ [file]: `import type { B } from '${specifier}';` })).toEqual([
    expect.stringContaining('stands above'),
  ]);
});

test('an import may run down, or across where nothing leads back', () => {
  const source = "import '../../work/leave/b'; import '../savings/b'; import '@shared/time';";
  expect(lint({ 'src/server/pay/diary/a.ts': source })).toEqual([]);
});

test('a circle of folders is found though no files form one, and through types too', () => {
  expect(
    lint({
      'src/server/platform/db/a.ts': "export * from '../http/a';",
      'src/server/platform/http/b.ts': "await import('../jobs/a');",
      'src/server/platform/jobs/b.ts': "import type { B } from '../db/b';",
    }),
  ).toEqual([expect.stringMatching(/db → .*http → .*jobs → .*db\./)]);
});

test('a folder and its subfolder may not import each other', () => {
  expect(
    lint({
      'mobile/src/theme.ts': "import './data/a';",
      'mobile/src/data/b.ts': "import '../theme';",
    }),
  ).toEqual([expect.stringContaining('import each other')]);
});
