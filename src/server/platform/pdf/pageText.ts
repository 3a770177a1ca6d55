import type { WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium';
import { fileRefusals } from '@shared/platform/files/refusals';

/** In points: how far a value may stand from its label. */
const REACH = { right: 200, below: 24 };
const STEP = 3;
const FLOAT_BYTES = 4;

export interface PageText {
  /** In the order in which it is drawn, unseen text included. Lines end with `\r\n`. */
  text: string;
  /**
   * The places in `text` of the nearest characters to the right of a passage and under it, or -1.
   * A form often draws all of its labels first, and its values afterwards.
   */
  around(start: number, end: number): { right: number; below: number };
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function withPage<T>(
  pdfium: Pdfium,
  document: number,
  number: number,
  use: (page: PageText) => T,
): T {
  const page = pdfium.FPDF_LoadPage(document, number - 1);
  if (!page) throw fileRefusals.file_damaged();
  const characters = pdfium.FPDFText_LoadPage(page);
  try {
    const text = Array.from({ length: pdfium.FPDFText_CountChars(characters) }, (_, place) =>
      String.fromCharCode(pdfium.FPDFText_GetUnicode(characters, place)),
    ).join('');
    return use({ text, around: (start, end) => around(pdfium, characters, start, end) });
  } finally {
    pdfium.FPDFText_ClosePage(characters);
    pdfium.FPDF_ClosePage(page);
  }
}

function around(
  pdfium: Pdfium,
  characters: number,
  start: number,
  end: number,
): ReturnType<PageText['around']> {
  const { left } = boxOf(pdfium, characters, start);
  const { top, right, bottom } = boxOf(pdfium, characters, end - 1);
  const near = pdfium.FPDFText_GetCharIndexAtPos;
  return {
    right: firstWithin(REACH.right, (far) =>
      near(characters, right + far, (top + bottom) / 2, STEP, STEP),
    ),
    below: firstWithin(REACH.below, (far) =>
      near(characters, (left + right) / 2, bottom - far, right - left, STEP),
    ),
  };
}

function firstWithin(reach: number, placeAt: (distance: number) => number): number {
  for (let distance = STEP; distance <= reach; distance += STEP) {
    const place = placeAt(distance);
    if (place >= 0) return place;
  }
  return -1;
}

function boxOf(pdfium: Pdfium, characters: number, place: number): Box {
  const { wasmExports, getValue } = pdfium.pdfium;
  const rectangle = wasmExports.malloc(4 * FLOAT_BYTES);
  pdfium.FPDFText_GetLooseCharBox(characters, place, rectangle);
  const side = (index: number): number => getValue(rectangle + index * FLOAT_BYTES, 'float');
  const box = { left: side(0), top: side(1), right: side(2), bottom: side(3) };
  wasmExports.free(rectangle);
  return box;
}
