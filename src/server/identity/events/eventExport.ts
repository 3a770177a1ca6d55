import { createWriteStream } from 'node:fs';
import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { InvalidArgumentError, Option, type Command } from 'commander';
import Papa from 'papaparse';
import type { AgencyEvent } from '@shared/identity/events/event';
import type { Context, RunCommand } from '../../platform/context';
import { encodeCursor } from '../../platform/db/page';
import { readEvents } from './events';

const WRITERS = { csv: asCsv, json: asJson };

interface ExportOptions {
  format?: keyof typeof WRITERS;
  after: number;
}

export function addEventCommands(program: Command, run: RunCommand): void {
  program
    .command('events')
    .description('What users did')
    .command('export [file]')
    .description('Write the events, in order, to a file or to the standard output')
    .addOption(
      new Option('--format <format>', 'json for a .json file, otherwise csv').choices(
        Object.keys(WRITERS),
      ),
    )
    .option('--after <id>', 'the last event of the previous export', eventId, 0)
    .action((file: string | undefined, { format, after }: ExportOptions) =>
      run((ctx) => {
        const write =
          WRITERS[format ?? (extname(file ?? '').toLowerCase() === '.json' ? 'json' : 'csv')];
        return pipeline(
          write(pagesAfter(ctx, after)),
          file ? createWriteStream(file) : process.stdout,
        );
      }),
    );
}

function eventId(typed: string): number {
  if (!/^\d{1,15}$/.test(typed)) throw new InvalidArgumentError("An event's id is a whole number.");
  return Number(typed);
}

async function* pagesAfter(ctx: Context, id: number): AsyncGenerator<AgencyEvent[]> {
  let page = await readEvents(ctx, encodeCursor(id));
  while (page.items.length > 0) {
    yield page.items;
    page = await readEvents(ctx, page.nextCursor);
  }
}

/** As a French spreadsheet expects it: a byte order mark, and semicolons. */
async function* asCsv(pages: AsyncIterable<AgencyEvent[]>): AsyncGenerator<string> {
  yield Papa.BYTE_ORDER_MARK + csvLines([['id', 'type', 'at', 'workerRef', 'data']]);
  for await (const page of pages) {
    yield csvLines(
      page.map(({ id, type, at, data }) => [id, type, at, data.workerRef, JSON.stringify(data)]),
    );
  }
}

function csvLines(rows: (string | undefined)[][]): string {
  return `${Papa.unparse(rows, { delimiter: ';', escapeFormulae: true })}\r\n`;
}

async function* asJson(pages: AsyncIterable<AgencyEvent[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    yield separator + page.map((event) => `\n${JSON.stringify(event)}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}
