import { fileRoutes } from '@shared/identity/files/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import type { Client } from '../../dev/client';
import { pdfPages } from './pdfText';

export async function vaultFiles(worker: Client) {
  const { items } = await worker.call(vaultRoutes.list);
  return Promise.all(
    items.map(async ({ fileKey }) => {
      const answer = await worker.fetch(fileRoutes.download, { params: { storageKey: fileKey } });
      return Buffer.from(await answer.arrayBuffer());
    }),
  );
}

/** The text of each page of each file in a worker's vault. */
export async function vaultTexts(worker: Client) {
  return Promise.all((await vaultFiles(worker)).map(pdfPages));
}
