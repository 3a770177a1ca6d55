import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { MAX_ROW_CHARACTERS, type SourceRow } from './rows';
import type { TextFile } from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;

export interface CsvHeader {
  delimiter: string;
  number: number;
  headers: string[];
}

/** The row, and the separator, that give the most known column names. What is above it is a title. */
export function findHeader(text: TextFile, countKnown: (headers: string[]) => number): CsvHeader {
  const rows = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.start, {
      delimiter,
      newline: '\n',
      preview: MAX_TITLE_ROWS + 1,
    }).data.map((headers, index) => ({ delimiter, number: index + 1, headers })),
  );
  return rows.reduce((best, row) =>
    countKnown(row.headers) > countKnown(best.headers) ? row : best,
  );
}

export async function* readCsv(text: TextFile, header: CsvHeader): AsyncGenerator<SourceRow> {
  const { headers } = header;
  const width = headers.findLastIndex(isFilled) + 1;
  let number = 0;
  // Some programs leave out the empty cells at the end of a row.
  let ragged = false;

  function damageOf(cells: string[], quoted: boolean, unended: boolean): string | null {
    if (!quoted) return 'A quotation mark is misplaced or never closed.';
    if (cells.slice(headers.length).some(isFilled)) {
      return `It has more cells than the header. Quote any text that holds ${JSON.stringify(header.delimiter)}.`;
    }
    return unended && !ragged && cells.length < width
      ? 'The file ends in the middle of this row.'
      : null;
  }

  for await (const { data, errors, unended } of parseChunks(text, header.delimiter)) {
    for (const [index, cells] of data.entries()) {
      number += 1;
      if (number <= header.number || !cells.some(isFilled)) continue;
      // Files that were joined end to end repeat their header.
      if (cells.every((cell, column) => cell.trim() === headers[column]?.trim())) continue;
      const quoted = !errors.some(({ row }) => row === index);
      yield { number, headers, cells, unended, damage: damageOf(cells, quoted, unended) };
      ragged ||= cells.length < width;
    }
  }
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

type Chunk = Papa.ParseResult<string[]> & { unended: boolean };

function parseChunks(text: TextFile, delimiter: string): AsyncIterable<Chunk> {
  const input = Readable.from(text.chunks());
  const output = new Readable({ objectMode: true, read: () => input.resume() });
  output.on('close', () => input.destroy());

  let unparsed = 0;
  input.on('data', (chunk: string) => {
    unparsed += chunk.length;
    if (unparsed > MAX_ROW_CHARACTERS) {
      output.destroy(
        new Error(
          'A row is over a million characters long. Look for a quotation mark that is never closed.',
        ),
      );
    }
  });
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunk(result) {
      if (result.data.length > 0) unparsed = 0;
      if (!output.push({ ...result, unended: input.readableEnded })) input.pause();
    },
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}
