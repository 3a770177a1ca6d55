import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Language } from '@shared/language';
import type { Instant } from '@shared/time';
import { FONT_FILES, printable } from './fonts';

const A4_WIDTH = 595.28;
const MARGIN = 56;
const WIDTH = A4_WIDTH - 2 * MARGIN;
const SIDE_COLUMN = 150;
const GUTTER = 12;
/** Added between lines, as a part of the font's size. */
const LINE_GAP = 0.23;

const INK = '#121c1c';
const MUTED = '#566564';
const ACCENT = '#0a6b62';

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
  align?: 'right';
}

/** Lays blocks out on A4 pages. The same content always gives the same bytes. */
export async function writePdf({
  title,
  language,
  createdAt,
  blocks,
}: PdfContent): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: language,
    displayTitle: true,
    info: { Title: title, CreationDate: new Date(createdAt) },
  });
  for (const [name, file] of Object.entries(FONT_FILES)) pdf.registerFont(name, file);
  for (const block of blocks) drawRow(pdf, cellsOf(block));
  pdf.end();
  return buffer(pdf);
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
    { style, text: aside, left: rest + GUTTER, width: SIDE_COLUMN, align: 'right' },
  ];
}

/** Only a row's last cell may be long enough to run over the page. */
function drawRow(pdf: PDFKit.PDFDocument, cells: Cell[]): void {
  const { style } = cells[0]!;
  const { size, above, keep } = STYLES[style];
  const needed =
    keep +
    Math.max(
      2 * size,
      ...cells
        .slice(0, -1)
        .map((cell) => pdf.heightOfString(printable(cell.text), dress(pdf, cell))),
    );
  pdf.y += above;
  if (pdf.y + needed > pdf.page.maxY()) pdf.addPage();

  const { page, y: top } = pdf;
  for (const cell of cells) {
    const lowest = pdf.y;
    pdf.text(printable(cell.text), MARGIN + cell.left, top, dress(pdf, cell));
    if (pdf.page === page) pdf.y = Math.max(pdf.y, lowest);
  }
  if (style === 'heading') pdf.rect(MARGIN, pdf.y, WIDTH, 0.6).fill(ACCENT).moveDown(0.3);
}

/** Takes up a cell's font and colour, and gives the options for its text. */
function dress(pdf: PDFKit.PDFDocument, { style, width, align }: Cell): PDFKit.Mixins.TextOptions {
  const { font, size, color } = STYLES[style];
  pdf.font(font).fontSize(size).fillColor(color);
  return { width, align, lineGap: size * LINE_GAP };
}
