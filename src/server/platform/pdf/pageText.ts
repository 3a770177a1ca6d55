import type { WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium';
import { fileRefusals } from '@shared/platform/files/refusals';

/** In points: how far a value may stand from its label. */
const REACH = { right: 200, below: 24 };
const STEP = 3;
const FLOAT_BYTES = 4;

export interface PageText {
  /** In the order in which it is drawn, unseen text included. Lines end with `\r\n`. */
  text: string;
  labels: LabelPlaces[];
}

/**
 * Places in a page's text: where a label ends, and the nearest characters to its right and under it,
 * or -1. A form often draws all of its labels first, and its values afterwards.
 */
type LabelPlaces = Record<'end' | 'right' | 'below', number>;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `label` must be global. */
export function readPage(
  pdfium: Pdfium,
  document: number,
  number: number,
  label: RegExp,
): PageText {
  const page = pdfium.FPDF_LoadPage(document, number - 1);
  if (!page) throw fileRefusals.file_damaged();
  const characters = pdfium.FPDFText_LoadPage(page);
  try {
    const text = textOf(pdfium, characters);
    const labels = Array.from(text.matchAll(label), ({ 0: words, index }) =>
      around(pdfium, characters, index, index + words.length),
    );
    return { text, labels };
  } finally {
    pdfium.FPDFText_ClosePage(characters);
    pdfium.FPDF_ClosePage(page);
  }
}

function textOf(pdfium: Pdfium, characters: number): string {
  const { wasmExports, UTF16ToString } = pdfium.pdfium;
  const count = pdfium.FPDFText_CountChars(characters);
  if (count <= 0) return '';
  const buffer = wasmExports.malloc(2 * (count + 1));
  pdfium.FPDFText_GetText(characters, 0, count, buffer);
  const text = UTF16ToString(buffer);
  wasmExports.free(buffer);
  return text;
}

/** PDFium leaves control characters out of the text, so its places are not those of the characters. */
function around(pdfium: Pdfium, characters: number, start: number, end: number): LabelPlaces {
  const { left } = boxOf(pdfium, characters, start);
  const { top, right, bottom } = boxOf(pdfium, characters, end - 1);
  const near = (...area: [x: number, y: number, width: number, height: number]): number => {
    const character = pdfium.FPDFText_GetCharIndexAtPos(characters, ...area);
    return character < 0 ? -1 : pdfium.FPDFText_GetTextIndexFromCharIndex(characters, character);
  };
  return {
    end,
    right: firstWithin(REACH.right, (far) => near(right + far, (top + bottom) / 2, STEP, STEP)),
    below: firstWithin(REACH.below, (far) =>
      near((left + right) / 2, bottom - far, right - left, STEP),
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
  const character = pdfium.FPDFText_GetCharIndexFromTextIndex(characters, place);
  pdfium.FPDFText_GetLooseCharBox(characters, character, rectangle);
  const side = (index: number): number => getValue(rectangle + index * FLOAT_BYTES, 'float');
  const box = { left: side(0), top: side(1), right: side(2), bottom: side(3) };
  wasmExports.free(rectangle);
  return box;
}
