import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { enforce } from '@shared/api/refusal';
import { fileRefusals } from '@shared/platform/files/refusals';
import { checkFileSize } from '@shared/platform/files/rules';
import type { Context } from '../../platform/context';
import { FileError, RowError } from '../../platform/imports';
import { withPdf, type OpenPdf } from '../../platform/pdf/read';
import { namedOn, type Named } from '../pdfs/named';
import { REF_LABEL } from '../pdfs/printedRefs';

/** Two libraries each hold the file and what they have parsed of it. */
const MAX_MEGABYTES = 50;
const MAX_PAGES = 10_000;

/** One PDF of many workers' payslips. */
export interface Bundle {
  /** Who each page names, in order. */
  pages: Named[];
  /** Pages count from 1. */
  extract(numbers: number[]): Promise<Uint8Array>;
}

export function checkBundleSize(bytes: number): void {
  if (bytes <= MAX_MEGABYTES * 1024 ** 2) return;
  throw new FileError({
    fr: `Un import découpe ${MAX_MEGABYTES} Mo de PDF au plus. Exportez les bulletins en plusieurs fois.`,
    en: `One import splits ${MAX_MEGABYTES} MB of PDF at most. Export the payslips in several parts.`,
  });
}

export async function openBundle(ctx: Context, path: string): Promise<Bundle> {
  const content = await readFile(path);
  const { pages, decrypted } = await withPdf(content, async (pdf) => ({
    pages: await readPages(ctx, pdf),
    decrypted: pdf.decrypted(),
  }));
  // Its library is slow to load, and most commands split nothing.
  const { splitterOf } = await import('../../platform/pdf/split');
  const splitter = await splitterOf(decrypted ?? content).catch(refuseAsDamaged);
  // If the two readers disagree, a page could go to the worker whom another page names.
  if (splitter.pageCount !== pages.length) refuseAsDamaged();
  return {
    pages,
    async extract(numbers) {
      const part = await splitter.extract(numbers).catch(refuseAsDamaged);
      enforce(checkFileSize('agency', part.length));
      return part;
    },
  };
}

async function readPages(ctx: Context, pdf: OpenPdf): Promise<Named[]> {
  if (pdf.pageCount > MAX_PAGES) {
    throw new FileError({
      fr: 'Le PDF dépasse 10 000 pages. Exportez les bulletins en plusieurs fois.',
      en: 'The PDF has over 10,000 pages. Export the payslips in several parts.',
    });
  }
  const pages: Named[] = [];
  for (let number = 1; number <= pdf.pageCount; number++) {
    pages.push(await namedOn(ctx, pdf.readPage(number, REF_LABEL)));
    // In a server, requests get their turn between two pages.
    await setImmediate();
  }
  return pages;
}

function refuseAsDamaged(): never {
  throw fileRefusals.file_damaged().at(undefined);
}

/** A reference that Jalon does not know is a person's too, if it is as long as the worker's. */
export function refuseTwoPeople({ workers, others }: Named, page: number): void {
  const strangers = others
    .map(({ printed }) => printed)
    .filter((ref) => ref.length === workers[0]?.length);
  const people = [...new Set([...workers, ...others.flatMap(({ like }) => like), ...strangers])];
  if (people.length < 2) return;
  throw new RowError({
    fr: `La page ${page} porte plusieurs matricules (${people.join(', ')}) et ne va donc à personne.`,
    en: `Page ${page} names several people (${people.join(', ')}), so nobody gets it.`,
  });
}
