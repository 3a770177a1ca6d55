import { Refusal } from '@shared/api/refusal';
import type { PageText } from './pageText';
import { withPdf } from './read';
import type { PdfContent } from './writePdf';

// The entry of the server's PDF threads. Each task takes and gives plain data, which can cross
// between threads, and loads only the library that it needs.

export type PdfFault = 'file_locked' | 'file_damaged';

export async function write(content: PdfContent): Promise<Uint8Array> {
  return (await import('./writePdf')).writePdf(content);
}

export async function firstUnprintable(text: string): Promise<string | null> {
  return (await import('./fonts')).firstUnprintable(text);
}

/** Why nobody could read this PDF, if so. One that is encrypted but needs no password is fine. */
export async function faultOf(content: Uint8Array): Promise<PdfFault | null> {
  try {
    return (await withPdf(content, (pdf) => pdf.pageCount)) === 0 ? 'file_damaged' : null;
  } catch (error) {
    return faultIn(error);
  }
}

export function readPages({
  content,
  label,
}: {
  content: Uint8Array;
  label: RegExp;
}): Promise<PageText[] | PdfFault> {
  return withPdf(content, (pdf) =>
    Array.from({ length: pdf.pageCount }, (_, index) => pdf.readPage(index + 1, label)),
  ).catch(faultIn);
}

/** One PDF made of these, or why one of them cannot be read. */
export async function join(contents: Uint8Array[]): Promise<Uint8Array | PdfFault> {
  return (await import('./join')).joinPdfs(contents).catch(faultIn);
}

function faultIn(error: unknown): PdfFault {
  return error instanceof Refusal && error.code === 'file_locked' ? error.code : 'file_damaged';
}
