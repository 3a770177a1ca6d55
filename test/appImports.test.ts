import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { dependencies, devDependencies } from '../mobile/package.json';

const sourcesIn = (folder, recursive = true) =>
  readdirSync(folder, { recursive })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => `${folder}/${file}`);

const packagesIn = (file) =>
  ts
    .preProcessFile(readFileSync(file, 'utf8'))
    .importedFiles.map(({ fileName }) => /^(@[^/]+\/)?[^/]+/.exec(fileName)[0])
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
