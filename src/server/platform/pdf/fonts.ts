import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import fontkit from '@pdf-lib/fontkit';

function roboto(weight: string): Buffer {
  const file = `@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(file));
}

/** PDF's standard fonts stop at Western Europe. Roboto has all of Latin, Greek and Cyrillic. */
export const FONT_FILES = { regular: roboto('400Regular'), bold: roboto('700Bold') };

export type FontName = keyof typeof FONT_FILES;

const FACES = {
  regular: fontkit.create(FONT_FILES.regular),
  bold: fontkit.create(FONT_FILES.bold),
};

/** pdf-lib draws without kerning, so this sum is exact, and far cheaper than its own measure. */
export function widthOf(text: string, { font, size }: { font: FontName; size: number }): number {
  const face = FACES[font];
  const units = face.glyphsForString(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
  return (units * size) / face.unitsPerEm;
}

/** Composed accents, one kind of line break, two kinds of space, and nothing invisible. */
function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u202f', '\u00a0')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '');
}

function isPrintable(character: string): boolean {
  return character === '\n' || FACES.regular.hasGlyphForCodePoint(character.codePointAt(0)!);
}

export function firstUnprintable(text: string): string | null {
  return [...tidy(text)].find((character) => !isPrintable(character)) ?? null;
}

/** A character that the font lacks is given by its number, "[U+674E]", so that none is lost. */
export function printable(text: string): string {
  return [...tidy(text)]
    .map((character) =>
      isPrintable(character)
        ? character
        : `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`,
    )
    .join('');
}
