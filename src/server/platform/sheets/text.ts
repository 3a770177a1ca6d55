import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileError } from './faults';

const START_BYTES = 128 * 1024;

/** Unicode, and what French Excel saves. */
const DETECTION = { includeEncodings: ['ascii', 'utf-8', 'utf-16', 'windows-1252'] };

export const EMPTY = { fr: 'Le fichier est vide.', en: 'The file is empty.' };
const NOT_TEXT = {
  fr: 'Le fichier n’est ni du JSON, ni du CSV, ni un classeur. Enregistrez-le en .xlsx ou en CSV.',
  en: 'The file is neither JSON nor CSV, nor a workbook. Save it as .xlsx or CSV.',
};

export interface TextFile {
  /** Enough to find the format and the header. */
  start: string;
  /** Throws at a byte that does not fit the encoding. */
  chunks(): AsyncGenerator<string>;
}

/** Opens a file as text whose lines end in `\n`. */
export async function openText(path: string): Promise<TextFile> {
  const encoding = await encodingOf(path);
  if (!encoding) throw new FileError(NOT_TEXT);
  const first = await buffer(createReadStream(path, { end: START_BYTES - 1 }));
  const start = withPlainLineEnds(iconv.decode(first, encoding));
  if (start.trim() === '') throw new FileError(EMPTY);

  return {
    start,
    async *chunks() {
      const decoder = iconv.getDecoder(encoding, { fatal: true });
      let previous = '';
      for await (const bytes of createReadStream(path)) {
        const text = decodeOrRefuse(() => decoder.write(bytes));
        yield withPlainLineEnds(previous.endsWith('\r') ? text.replace(/^\n/, '') : text);
        previous = text;
      }
      decodeOrRefuse(() => decoder.end());
    },
  };
}

/** A file of figures may have its first accent far down. */
async function encodingOf(path: string): Promise<string | null> {
  for await (const bytes of createReadStream(path, { highWaterMark: START_BYTES })) {
    const { encoding } = chardet.detect(bytes, DETECTION);
    if (encoding !== 'ascii') return encoding;
  }
  return 'ascii';
}

function decodeOrRefuse<Text>(decode: () => Text): Text {
  try {
    return decode();
  } catch {
    throw new FileError({
      fr: 'Le fichier mêle plusieurs encodages. Enregistrez-le de nouveau en CSV UTF-8.',
      en: 'The file mixes several encodings. Save it again as CSV in UTF-8.',
    });
  }
}

function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
