import { readFile } from 'node:fs/promises';

const TOOLING = /(^|\/)(dev|test|scripts)\/|\.test\.tsx?$/;

/** Throws if the sources of a build include any of the project's tooling. */
export function checkSources(sources: string[]): void {
  const own = sources.filter((source) => !/node_modules\/(?!@jalon\/)/.test(source));
  if (!own.some((source) => source.includes('src/shared/'))) {
    throw new Error('The source map does not list the project’s files.');
  }
  const tooling = own.filter((source) => TOOLING.test(source));
  if (tooling.length > 0) throw new Error(`The release holds tooling: ${tooling.join(', ')}`);
}

export async function checkSourceMapOf(...build: string[]): Promise<void> {
  const maps = await Promise.all(build.map((file) => readFile(`${file}.map`, 'utf8')));
  checkSources(maps.flatMap((map) => JSON.parse(map).sources));
}
