import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 128 * 1024;
const SURE = 80;

export interface TextFile {
  /** Enough to find the format and the header. */
  start: string;
  chunks(): AsyncGenerator<string>;
}

/** Opens a file in Unicode or, as French Excel saves it, Windows-1252. Lines end in `\n`. */
export async function openText(path: string): Promise<TextFile> {
  const sample = await buffer(createReadStream(path, { end: SAMPLE_BYTES - 1 }));
  const detected = chardet
    .analyse(sample)
    .find(({ name, confidence }) => /^(UTF|ASCII)/.test(name) && confidence >= SURE);
  const encoding = detected?.name.replace('ASCII', 'UTF-8') ?? 'windows-1252';

  async function* chunks(): AsyncGenerator<string> {
    const decoder = iconv.getDecoder(encoding);
    let previous = '';
    for await (const bytes of createReadStream(path)) {
      const text = decoder.write(bytes);
      if (detected?.name === 'ASCII' && text.includes('\ufffd')) {
        throw new Error('The accents in this file cannot be read. Save it as UTF-8.');
      }
      yield withPlainLineEnds(previous.endsWith('\r') ? text.replace(/^\n/, '') : text);
      previous = text;
    }
  }

  return { start: withPlainLineEnds(iconv.decode(sample, encoding)), chunks };
}

function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
