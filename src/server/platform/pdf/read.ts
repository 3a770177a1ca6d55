import type { WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium';
import { fileRefusals } from '@shared/platform/files/refusals';
import { readPage, type PageText } from './pageText';

/** PDFium's `FPDF_ERR_PASSWORD` and `FPDF_ERR_SECURITY`. */
const LOCKED = [4, 5];
const REMOVE_SECURITY = 3;

export interface OpenPdf {
  pageCount: number;
  /** Pages count from 1. */
  readPage(number: number, label: RegExp): PageText;
  /** A copy that other libraries can read, if the file is encrypted and yet opens with no password. */
  decrypted(): Uint8Array | null;
}

let loading: Promise<Pdfium> | undefined;

async function loadPdfium(): Promise<Pdfium> {
  const { init } = await import('@embedpdf/pdfium');
  const pdfium = await init({});
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Opens a PDF for as long as `use` runs, or refuses it as locked or damaged. */
export async function withPdf<T>(
  content: Uint8Array,
  use: (pdf: OpenPdf) => T | Promise<T>,
): Promise<T> {
  const pdfium = await (loading ??= loadPdfium());
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const bytes = malloc(content.length);
  pdfium.pdfium.HEAPU8.set(content, bytes);
  const document = pdfium.FPDF_LoadMemDocument(bytes, content.length, '');
  try {
    if (!document) {
      const locked = LOCKED.includes(pdfium.FPDF_GetLastError());
      throw locked ? fileRefusals.file_locked() : fileRefusals.file_damaged();
    }
    return await use({
      pageCount: pdfium.FPDF_GetPageCount(document),
      readPage: (number, label) => readPage(pdfium, document, number, label),
      decrypted: () => decrypt(pdfium, document),
    });
  } finally {
    pdfium.FPDF_CloseDocument(document);
    free(bytes);
  }
}

function decrypt(pdfium: Pdfium, document: number): Uint8Array | null {
  if (pdfium.FPDF_GetSecurityHandlerRevision(document) < 0) return null;
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  pdfium.FPDF_SaveAsCopy(document, writer, REMOVE_SECURITY);
  const size = pdfium.PDFiumExt_GetFileWriterSize(writer);
  const bytes = malloc(size);
  pdfium.PDFiumExt_GetFileWriterData(writer, bytes, size);
  const copy = pdfium.pdfium.HEAPU8.slice(bytes, bytes + size);
  free(bytes);
  pdfium.PDFiumExt_CloseFileWriter(writer);
  return copy;
}
