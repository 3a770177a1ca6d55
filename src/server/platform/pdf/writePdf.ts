import fontkit from '@pdf-lib/fontkit';
import { PageSizes, PDFDocument, rgb, type PDFFont } from 'pdf-lib';
import type { Language } from '@shared/language';
import type { Instant } from '@shared/time';
import { FONT_FILES, printable, widthOf, type FontName } from './fonts';
import { wrap } from './wrap';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const SIDE_COLUMN = 150;
const GUTTER = 12;
const LEADING = 1.4;

const INK = rgb(0.07, 0.11, 0.11);
const MUTED = rgb(0.34, 0.4, 0.39);
const ACCENT = rgb(0.04, 0.42, 0.38);

/** `keep` is the room needed below, so that a heading never ends a page. */
const STYLES = {
  title: { font: 'bold', size: 22, color: INK, above: 0, keep: 0 },
  subtitle: { font: 'regular', size: 14, color: ACCENT, above: 0, keep: 0 },
  heading: { font: 'bold', size: 13, color: ACCENT, above: 20, keep: 64 },
  strong: { font: 'bold', size: 11, color: INK, above: 9, keep: 20 },
  body: { font: 'regular', size: 11, color: INK, above: 4, keep: 0 },
  note: { font: 'regular', size: 10, color: MUTED, above: 2, keep: 0 },
  label: { font: 'regular', size: 11, color: MUTED, above: 5, keep: 0 },
} as const;
type Style = keyof typeof STYLES;

export type Block =
  /** A paragraph. `aside` sits at the right of its first line: dates, an amount. */
  | { style: Style; text: string; aside?: string }
  /** A fact, in two columns. */
  | { label: string; value: string };

export interface PdfContent {
  title: string;
  language: Language;
  createdAt: Instant;
  blocks: Block[];
}

interface Cell {
  style: Style;
  text: string;
  left: number;
  width: number;
  flushRight?: true;
}

/** Lays blocks out on A4 pages. The same content always gives the same bytes. */
export async function writePdf({
  title,
  language,
  createdAt,
  blocks,
}: PdfContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage(language);
  pdf.setCreationDate(new Date(createdAt));
  pdf.registerFontkit(fontkit);
  // Without ligatures, a search or a recruiter's software finds "fi" as two letters.
  const embedding = { subset: true, features: { liga: false } };
  const fonts = {
    regular: await pdf.embedFont(FONT_FILES.regular, embedding),
    bold: await pdf.embedFont(FONT_FILES.bold, embedding),
  };
  drawRows(pdf, fonts, blocks.map(cellsOf));
  return pdf.save();
}

function cellsOf(block: Block): Cell[] {
  const rest = WIDTH - SIDE_COLUMN - GUTTER;
  if ('label' in block) {
    return [
      { style: 'label', text: block.label, left: 0, width: SIDE_COLUMN },
      { style: 'body', text: block.value, left: WIDTH - rest, width: rest },
    ];
  }
  const { style, text, aside } = block;
  if (!aside) return [{ style, text, left: 0, width: WIDTH }];
  return [
    { style, text, left: 0, width: rest },
    { style, text: aside, left: rest + GUTTER, width: SIDE_COLUMN, flushRight: true },
  ];
}

function drawRows(pdf: PDFDocument, fonts: Record<FontName, PDFFont>, rows: Cell[][]): void {
  let page = pdf.addPage(PageSizes.A4);
  let y = PAGE_HEIGHT - MARGIN;

  for (const row of rows) {
    const cells = row.map((cell) => {
      const style = STYLES[cell.style];
      const lines = wrap(printable(cell.text), cell.width, (text) => widthOf(text, style));
      return { ...cell, ...style, lines };
    });
    const { style, size, above, keep } = cells[0]!;
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));

    y -= above;
    for (let index = 0; index < lineCount; index++) {
      if (y - size * LEADING - keep < MARGIN) {
        page = pdf.addPage(PageSizes.A4);
        y = PAGE_HEIGHT - MARGIN;
      }
      y -= size * LEADING;
      for (const { lines, left, width, flushRight, font, color } of cells) {
        const line = lines[index];
        if (!line) continue;
        const x = MARGIN + left + (flushRight ? width - widthOf(line, { font, size }) : 0);
        page.drawText(line, { x, y, size, font: fonts[font], color });
      }
    }
    if (style === 'heading') {
      y -= size / 2;
      page.drawRectangle({ x: MARGIN, y, width: WIDTH, height: 0.6, color: ACCENT });
    }
  }
}
