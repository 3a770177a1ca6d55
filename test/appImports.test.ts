import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { dependencies, devDependencies } from '../mobile/package.json';

const sourcesIn = (folder, recursive = true) =>
  readdirSync(folder, { recursive })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => `${folder}/${file}`);

const textOf = (file) => readFileSync(file, 'utf8');

const importsOf = (file) =>
  ts.preProcessFile(textOf(file)).importedFiles.map(({ fileName }) => fileName);

const packagesIn = (file) =>
  importsOf(file)
    .map((name) => /^(@[^/]+\/)?[^/]+/.exec(name)[0])
    .filter((name) => !/^(\.|@shared\/)/.test(name));

// npm hoists the server's packages to where the app would find them by luck.
test('mobile/package.json declares all that the app imports', () => {
  const files = [
    sourcesIn('mobile', false),
    sourcesIn('mobile/src'),
    sourcesIn('src/shared'),
  ].flat();
  const undeclared = files.flatMap((file) => {
    // The PDF page is bundled beforehand, into an asset.
    const declared = { ...dependencies, ...(file.includes('/pdfPage/') && devDependencies) };
    return packagesIn(file).filter((name) => !(name in declared));
  });
  expect(files.flatMap(packagesIn)).toContain('zod');
  expect(undeclared).toEqual([]);
});

test('every store of unsent work is listed by a feature, so that a wipe names it', () => {
  const matches = (pattern) =>
    sourcesIn('mobile/src').flatMap((file) => textOf(file).match(pattern) ?? []);
  const declared = matches(/\w+(?= = unsentStore[(<])/g);
  const listed = matches(/(?<=unsent: \(\) => \[)[^\]]+/g).flatMap((list) => list.match(/\w+/g));
  expect(declared).toContain('useQueue');
  expect(listed.sort()).toEqual(declared.sort());
});
