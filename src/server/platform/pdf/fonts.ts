import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

function roboto(weight: string): Buffer {
  const file = `@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(file));
}

/** PDF's standard fonts stop at Western Europe. Roboto has all of Latin, Greek and Cyrillic. */
export const FONT_FILES = { regular: roboto('400Regular'), bold: roboto('700Bold') };

const FACE = create(FONT_FILES.regular) as Font;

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
  return character === '\n' || FACE.hasGlyphForCodePoint(character.codePointAt(0)!);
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
