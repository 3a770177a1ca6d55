import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, posix, sep } from 'node:path';
import ts from 'typescript';

const ALIASES = { '@shared/': 'src/shared/', '@server/': 'src/server/' };
const SOURCE = /(?<!\.test|\.d)\.tsx?$/;

/** The folder that an import leads into, or null for a package. Paths start at `root`. */
export function folderOfImport(root, file, specifier) {
  const alias = Object.keys(ALIASES).find((prefix) => specifier.startsWith(prefix));
  if (!alias && !specifier.startsWith('.')) return null;
  const path = alias
    ? specifier.replace(alias, ALIASES[alias])
    : posix.join(dirname(file), specifier);
  return existsSync(join(root, path, 'index.ts')) ? path : dirname(path);
}

/**
 * Two folders as they stand side by side: `pay/diary` and `work/leave` give `pay` and `work`.
 * A folder's own files count as one more folder beside its subfolders.
 */
export function asSiblings(from, to) {
  const [a, b] = [from, to].map((folder) => [...folder.split('/'), '*']);
  const depth = a.findIndex((name, index) => name !== b[index]);
  return depth < 0 ? null : [a, b].map((names) => names.slice(0, depth + 1).join('/'));
}

/** For each folder under `folders`, the siblings that it imports, types included. */
export function readImportGraph(root, folders) {
  const graph = new Map();
  const files = folders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((name) => SOURCE.test(name))
      .map((name) => posix.join(folder, ...name.split(sep))),
  );
  for (const file of files) {
    for (const { fileName } of ts.preProcessFile(readFileSync(join(root, file), 'utf8'))
      .importedFiles) {
      const target = folderOfImport(root, file, fileName);
      const [from, to] = (target && asSiblings(dirname(file), target)) ?? [];
      if (from) graph.set(from, (graph.get(from) ?? new Set()).add(to));
    }
  }
  return graph;
}

/** The shortest chain of imports from one folder to another, if there is one. */
export function chainBetween(graph, start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [folder, chain] of chains) {
    for (const next of graph.get(folder) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains.get(end);
}
