import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { commonRefusals } from '@shared/api/refusals';
import { mondayOf } from '@shared/time';
import { workbookOf } from '../../../../dev/fixtures/workbook';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { cells, defineImport, optional, required } from '.';
import { describeReport } from './describe';

const server = await serverForSuite();
await server.db.execute(sql`create table tips (place serial, ref text, name text, cents int)`);
beforeEach(() => server.db.execute(sql`delete from tips`));
const stored = async () =>
  (await server.db.execute(sql`select ref, name, cents from tips order by place`)).rows;

const importerOf = (kind) => ({ name: 'tips', kinds: [defineImport(kind)] });
const label = { fr: 'des montants', en: 'amount' };

const tips = importerOf({
  columns: {
    ref: required(cells.text, 'référence'),
    name: optional(cells.text, 'prénom'),
    amountCents: required(cells.money, 'montant'),
  },
  key: ['ref'],
  fromRow: (row) => row,
  async write({ db }, { ref, name, amountCents }) {
    await db.execute(
      sql`insert into tips (ref, name, cents) values (${ref}, ${name}, ${amountCents})`,
    );
    if (name === 'nobody') throw commonRefusals.not_found().at('name');
    return { outcome: 'created' };
  },
  totals: { amountCents: { label, of: (tip) => tip.amountCents } },
});

describe('a file as people save it', () => {
  const excel = 'Référence;Prénom;Montant (€)\r\nA;Hélène;1 200,50 €\r\nB;;3\r\n';
  test.each([
    ['clean', 'ref,name,amount\nA,Hélène,1200.50\nB,,3'],
    ['in cents', 'ref|name|amountCents\nA|Hélène|120050\nB|NULL|300\n'],
    ['by French Excel', iconv.encode(excel, 'windows-1252')],
    ['with a byte-order mark', `\ufeff${excel}`],
    ['as Unicode text', iconv.encode(excel.replaceAll(';', '\t'), 'utf-16')],
    ['with a title and empty rows', `Primes, janvier, Lyon\n;;\n${excel};;\n\n`],
    ['with its cells marked as text', `ref;name;amount\n="A";Hélène;'1200,50\n"=""B""";="";3\n`],
    ['joined to another', 'ref,name,amount\nA,Hélène,1200.50\nref,name,amount\nB,,3\n'],
    [
      'as a workbook',
      workbookOf({
        Primes: [
          ['Janvier'],
          [],
          ['Référence', 'Prénom', 'Montant'],
          ['A', 'Hélène', [1200.5, '#,##0.00 "€"']],
          ['B', null, 2.999999],
        ],
      }),
    ],
    ['as JSON', '[{"ref":"A","name":"Hélène","amount":1200.5},{"ref":"B","amountCents":300}]'],
  ])('%s', async (_, content) => {
    expect(await importText(server, tips, content)).toEqual({
      created: 2,
      updated: 0,
      unchanged: 0,
      rejected: [],
      ignoredColumns: [],
      totals: { amountCents: 1203_50 },
    });
    expect(await stored()).toEqual([
      { ref: 'A', name: 'Hélène', cents: 1200_50 },
      { ref: 'B', name: null, cents: 3_00 },
    ]);
  });

  test.each(['utf-8', 'windows-1252'])('in %s, with its first accent far down', async (name) => {
    const csv = `ref;name;amount\n${';;\n'.repeat(100_000)}A;Zoé;1\n`;
    await importText(server, tips, iconv.encode(csv, name));
    expect(await stored()).toMatchObject([{ name: 'Zoé' }]);
  });

  test('any text survives quoting, across the chunks of a long file', async () => {
    const awkward = fc.string({
      unit: fc.constantFrom('"', ';', ',', '\n', 'é', '😀', ' '),
      size: 'large',
    });
    const names = fc.sample(awkward, 400).map((text) => `<${text}>`);
    const csv = Papa.unparse(
      names.map((name, ref) => ({ ref, name, amount: 1 })),
      { delimiter: ';', newline: '\n' },
    );
    await importText(server, tips, csv.replaceAll('\n', '\r\n'));
    expect((await stored()).map(({ name }) => name)).toEqual(names);
  });
});

describe('bad rows', () => {
  const csv =
    'Title\nref,name,amount\nA,"two\nlines",1\n\nB,,1.200\nC,nobody,2\nA,,3\n,,4\nD,,5,50\nE,,6\nF,Ann';

  test('are rejected alone, under the number that a spreadsheet shows', async () => {
    expect(describeReport(tips, await importText(server, tips, csv), 'en').split('\n')).toEqual([
      'Row 5: amount: "1.200" is not a clear amount in euros, such as 1200 or 1 200,50.',
      'Row 6: name: This item could not be found.',
      'Row 7: "A" is already on row 3.',
      'Row 8: ref is empty.',
      'Row 9: It has more cells than the header. Quote any text that holds ",".',
      'Row 11: The file ends in the middle of this row.',
      '2 created, 0 updated, 0 unchanged, 6 rejected',
      'Total amount: €7.00',
    ]);
    expect((await stored()).map(({ ref }) => ref)).toEqual(['A', 'E']);
  });

  test('are reported in French too, with the columns that were ignored', async () => {
    const report = await importText(server, tips, 'ref;name;amount;Note;\nA;nobody;1;;x\n;;2\n', {
      language: 'fr',
    });
    expect(describeReport(tips, report, 'fr').split('\n')).toEqual([
      'Ligne 2 : name : Cet élément est introuvable.',
      'Ligne 3 : ref est vide.',
      'Colonnes ignorées : Note, #5',
      '0 créé(s), 0 modifié(s), 0 inchangé(s), 2 rejeté(s)',
    ]);
  });

  test('are found by a dry run, which writes nothing', async () => {
    const report = await importText(server, tips, csv, { dryRun: true });
    expect(await stored()).toEqual([]);
    expect(report).toEqual(await importText(server, tips, csv));
  });
});

const rowsOf = (count) =>
  `ref,amount\n${Array.from({ length: count }, (_, n) => `${n},1\n`).join('')}`;

test.each([
  ['is empty', ' \n'],
  ['lacks these columns: amountCents (or "montant")', 'ref,name\nA,Ann\n'],
  ['neither JSON nor CSV', 'Bonjour\n'],
  ['workbook is damaged', Buffer.from([0x50, 0x4b, 3, 4, 0, 0x9c, 0xff])],
  ['month first (2/15/2027 on row 3)', 'ref,amount,date\nA,1,1/4/2027\nB,1,2/15/2027\n'],
  [
    'mixes several encodings',
    Buffer.concat([
      Buffer.from(`ref,amount\n${`${'é'.repeat(500)},1\n`.repeat(5000)}`),
      Buffer.from('é,1\n', 'latin1'),
    ]),
  ],
  ['mixes several encodings', Buffer.from('ref,amount,name\nA,1,Hélène\nB,1,Zoé').subarray(0, -1)],
  ['holds no record', '{"message":"quota exceeded"}'],
  ['cut short or malformed', '[{"ref":"A","amount":1},{"ref":'],
  ['cut short or malformed', `[{"ref":${'['.repeat(100)}${']'.repeat(100)}}]`],
  ['over a million characters', `${rowsOf(60)}"A,1\n${'B,2\n'.repeat(300_000)}`],
  ['over a million rows', rowsOf(60) + 'B\n'.repeat(1_000_000)],
])('a file is refused with its cause, before anything is written: %s', async (cause, content) => {
  await expect(importText(server, tips, content)).rejects.toThrow(cause);
  expect(await stored()).toEqual([]);
});

test('a header is mapped once for files like it, and a dry run remembers nothing', async () => {
  const answers = { Pourboire: 'amountCents' };
  await importText(server, tips, 'ref;Pourboire\nA;1', { answers, dryRun: true });
  await expect(importText(server, tips, 'ref;Pourboire\nA;1')).rejects.toThrow('lacks');
  await importText(server, tips, 'ref;Pourboire\nA;1', { answers });
  expect(await importText(server, tips, 'POURBOIRE;ref\n2;B')).toMatchObject({
    created: 1,
    answers,
  });
  await expect(importText(server, tips, 'ref;name;Pourboire\nC;;1')).rejects.toThrow('lacks');
});

test('a header that is mapped to no column refuses the file, and is not remembered', async () => {
  const csv = 'ref;Prénom;amount\nA;Ann;1';
  await expect(importText(server, tips, csv, { answers: { prenom: 'ignorer' } })).rejects.toThrow(
    '"Prénom" is mapped to "ignorer"',
  );
  expect(await stored()).toEqual([]);
  expect(await importText(server, tips, csv)).not.toHaveProperty('answers');
});

test('of a workbook’s sheets, the operator chooses between those that fit, each time', async () => {
  const sheet = (ref) => [
    ['ref', 'amount'],
    [ref, 1],
  ];
  const workbook = workbookOf({ Notice: [['Mode d’emploi']], Mai: sheet('A'), Juin: sheet('B') });
  expect(await importText(server, tips, workbook, { answers: { sheet: 'Juin' } })).toMatchObject({
    ignoredSheets: ['Notice', 'Mai'],
  });
  expect((await importText(server, tips, workbook)).questions).toMatchObject([
    { id: 'sheet', choices: [{ value: 'Mai' }, { value: 'Juin' }] },
  ]);
  expect(await stored()).toMatchObject([{ ref: 'B' }]);
});

test('a failing database stops the import, and is not blamed on a row', async () => {
  let batches = 0;
  const failing = importerOf({
    columns: { ref: required(cells.text) },
    key: ['ref'],
    fromRow: (row) => row,
    async writeBatch({ db }, rows) {
      batches += 1;
      if (batches === 2) await db.execute(sql`select 1 / 0`);
      return rows.map(() => 'created');
    },
  });
  const csv = ['ref', ...Array(20_000).keys()].join('\n');
  await expect(importText(server, failing, csv)).rejects.toMatchObject({
    cause: { code: '22012' },
  });
  // Of the ten, only those already under way may still run.
  expect(batches).toBeLessThan(7);
});

describe('records of several rows', () => {
  const weeks = importerOf({
    columns: {
      who: required(cells.text),
      date: required(cells.day),
      hours: required(cells.duration),
    },
    key: ['who', (row) => mondayOf(row.date)],
    fromRows: (rows) => rows.reduce((sum, row) => sum + row.hours, 0),
    write: async () => ({ outcome: 'created' }),
    totals: { minutes: { label, of: (minutes) => minutes } },
  });
  const csv = 'who;date;hours\nA;04/01/2027;7\nB;04/01/2027;1\nA;11/01/2027;2\nA;05/01/2027;7h30\n';

  test('are gathered from all over the file', async () => {
    expect(await importText(server, weeks, csv)).toMatchObject({
      created: 3,
      totals: { minutes: 1050 },
    });
  });

  test('are whole in a file too long to be held at once', async () => {
    const rows = Array.from({ length: 45_000 }, (_, n) => `W${n % 50};2027-01-04;1`);
    const progress = [];
    const onProgress = (...figures) => progress.push(figures);
    expect(
      await importText(server, weeks, ['who;date;hours', ...rows].join('\n'), { onProgress }),
    ).toMatchObject({ created: 50, totals: { minutes: 45_000 * 60 } });
    expect(progress.at(-1)).toEqual([45_000, 45_000]);
  });

  test.each([
    ['A;06/01/2027;sept', [2, 5, 6]],
    ['A;mercredi;7', [2, 4, 5, 6]],
  ])('are never written without their bad row %s', async (bad, rows) => {
    const { rejected } = await importText(server, weeks, csv + bad);
    expect(rejected.map(({ row }) => row)).toEqual(rows);
  });
});
