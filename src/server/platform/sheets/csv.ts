import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { Translated } from '@shared/language';
import { rowTooLong } from './faults';
import {
  headersFrom,
  holdsData,
  isFilled,
  likeliestHeader,
  MAX_ROW_CHARACTERS,
  MAX_TITLE_ROWS,
  type CountKnown,
  type Sheet,
  type SourceRow,
} from './rows';
import type { TextFile } from './text';

const DELIMITERS = [',', ';', '\t', '|'];

const MISQUOTED = {
  fr: 'Un guillemet est mal placé ou n’est pas refermé.',
  en: 'A quotation mark is misplaced or never closed.',
};
const CUT_SHORT = {
  fr: 'Le fichier s’arrête au milieu de cette ligne.',
  en: 'The file ends in the middle of this row.',
};

interface CsvHeader {
  delimiter: string;
  number: number;
  cells: string[];
}

export function csvSheet(text: TextFile, countKnown: CountKnown): Sheet {
  const firstRows = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.start, {
      delimiter,
      newline: '\n',
      preview: MAX_TITLE_ROWS + 1,
    }).data.map((cells, index) => ({ delimiter, number: index + 1, cells })),
  );
  const header = likeliestHeader(firstRows, countKnown);
  return { name: null, headers: headersFrom(header.cells), rows: () => readCsv(text, header) };
}

async function* readCsv(text: TextFile, header: CsvHeader): AsyncGenerator<SourceRow> {
  const headers = headersFrom(header.cells);
  const width = header.cells.findLastIndex(isFilled) + 1;
  const delimiter = JSON.stringify(header.delimiter);
  const overflowing = {
    fr: `Elle a plus de cellules que l’en-tête. Mettez entre guillemets tout texte qui contient ${delimiter}.`,
    en: `It has more cells than the header. Quote any text that holds ${delimiter}.`,
  };
  let number = 0;
  // Some programs leave out the empty cells at the end of a row.
  let ragged = false;

  function damageOf(cells: string[], quoted: boolean, unended: boolean): Translated | null {
    if (!quoted) return MISQUOTED;
    if (cells.slice(headers.length).some(isFilled)) return overflowing;
    return unended && !ragged && cells.length < width ? CUT_SHORT : null;
  }

  for await (const { data, errors, unended } of parseChunks(text, header.delimiter)) {
    for (const [index, written] of data.entries()) {
      const cells = written.map(withoutTextMark);
      number += 1;
      if (number <= header.number || !holdsData(cells, header.cells)) continue;
      const quoted = !errors.some(({ row }) => row === index);
      yield { number, headers, cells, unended, damage: damageOf(cells, quoted, unended) };
      ragged ||= cells.length < width;
    }
  }
}

/** Exports write `="0042"` or `'0042`, so that a spreadsheet keeps the zeros. */
function withoutTextMark(cell: string): string {
  return cell.replace(/^(?:="([^"]*)"|'([-+]?\d[\d\s.,]*))$/, '$1$2');
}

type Chunk = Papa.ParseResult<string[]> & { unended: boolean };

function parseChunks(text: TextFile, delimiter: string): AsyncIterable<Chunk> {
  const input = Readable.from(text.chunks());
  const output = new Readable({ objectMode: true, read: () => input.resume() });
  output.on('close', () => input.destroy());

  let unparsed = 0;
  input.on('data', (chunk: string) => {
    unparsed += chunk.length;
    if (unparsed > MAX_ROW_CHARACTERS) output.destroy(rowTooLong());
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
