import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../../../test/support/suite';
import { addEventCommands } from './eventExport';
import { events } from './tables';

const server = await serverForSuite();
const REFS = ['=1+1', '@SUM(A1)', 'É;"1"', ...Array<string>(600).fill('W-1')];
await server.db.insert(events).values(
  REFS.map((workerRef) => ({
    type: 'availability.changed',
    at: '2027-01-04T08:00:00Z',
    data: { workerRef },
  })),
);

async function exported(name: string, ...options: string[]) {
  const file = join(server.env.FILES_DIR, name);
  const program = new Command();
  addEventCommands(program, (work) => work(server.ctx()));
  await program.parseAsync(['events', 'export', file, ...options], { from: 'user' });
  return readFile(file, 'utf8');
}

test('the CSV holds every event, and no cell that a spreadsheet would run', async () => {
  const { data } = Papa.parse<Record<string, string>>(await exported('events.csv'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data.slice(0, 3).map((row) => row.workerRef)).toEqual(["'=1+1", "'@SUM(A1)", 'É;"1"']);
  expect(data.map((row) => JSON.parse(row.data!).workerRef)).toEqual(REFS);
});

test('the JSON takes up after a given event, and is valid when there is none', async () => {
  expect(JSON.parse(await exported('events.json', '--after', '601'))).toMatchObject([
    { id: '602' },
    { id: '603' },
  ]);
  expect(JSON.parse(await exported('events.txt', '--format', 'json', '--after', '603'))).toEqual(
    [],
  );
});
