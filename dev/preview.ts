import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import fastify from 'fastify';
import { runExpo } from './expo';

const EXPORT_DIR = fileURLToPath(new URL('./app/dist', import.meta.url));

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the app for a browser and serves it on a free port, for tests and benchmarks. */
export async function startPreview(): Promise<Preview> {
  const expo = runExpo(
    ['export', '--platform', 'web', '--output-dir', EXPORT_DIR],
    ['ignore', 'ignore', 'inherit'],
  );
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The web export failed.');
  return serveExport(EXPORT_DIR);
}

export async function serveExport(folder: string): Promise<Preview> {
  const http = fastify({ forceCloseConnections: true });
  await http.register(serveStatic, { root: resolve(folder) });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), stop: () => http.close() };
}

export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to its program.');
  return path;
}
