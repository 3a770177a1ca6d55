import type { firstUnprintable } from './fonts';
import type { writePdf } from './writePdf';

export interface PdfTools {
  writePdf: typeof writePdf;
  firstUnprintable: typeof firstUnprintable;
}

/** Their libraries are the slowest to load, and no command writes a PDF. */
export async function loadPdfTools(): Promise<PdfTools> {
  return { ...(await import('./fonts')), ...(await import('./writePdf')) };
}
