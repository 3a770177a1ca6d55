import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { payRoutes } from '@shared/pay/check/routes';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { shiftDay } from '@shared/time';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { importAnswers } from '../../platform/imports/tables';
import { statementImport } from '.';

const server = await serverForSuite();
beforeEach(() => server.db.delete(importAnswers));

/** A new worker, for whom `load` fills in the first two columns. */
async function timesheet(headers, terms) {
  const { worker } = await workerOnAssignment(server, terms);
  const params = { workerRef: worker.workerRef };
  return {
    worker,
    load: (rows, request) =>
      importText(
        server,
        statementImport,
        [
          `Matricule;Mission;${headers}`,
          ...rows.map((row) => `${worker.workerRef};A;${row}`),
          '',
        ].join('\n'),
        request,
      ),
    stored: async () =>
      (await server.agency.call(agencyStatementRoutes.listForWorker, { params })).items.sort(
        (a, b) => a.ref.localeCompare(b.ref),
      ),
  };
}

test('a file of days becomes weekly statements, and one bad day rejects its whole week', async () => {
  const { workerRef } = (await workerOnAssignment(server)).worker;
  const rows = [
    '05/01/2027;7h30',
    '11/01/2027;7',
    '04/01/2027;8,25',
    '18/01/2027;7',
    '19/01/2027;sept',
  ];
  const file = [
    'Matricule;Mission;Jour;Heures',
    ...rows.map((row) => `${workerRef};A;${row}`),
  ].join('\r\n');
  const stored = async () =>
    (await server.agency.call(agencyStatementRoutes.listForWorker, { params: { workerRef } }))
      .items;
  const report = { created: 2, rejected: [{ row: 5 }, { row: 6 }], totals: { minutes: 1365 } };

  expect(await importText(server, statementImport, file, { dryRun: true })).toMatchObject(report);
  expect(await stored()).toEqual([]);
  expect(await importText(server, statementImport, file)).toMatchObject(report);
  expect(await importText(server, statementImport, file)).toMatchObject({
    created: 0,
    unchanged: 2,
  });
  expect((await stored()).find(({ ref }) => ref === 'A-2027-01-04')?.days).toEqual([
    { date: '2027-01-04', minutes: 495 },
    { date: '2027-01-05', minutes: 450 },
  ]);
});

test('two monthly files that share a week add up', async () => {
  const { worker, assignment: params } = await workerOnAssignment(server);
  for (const day of ['31/03/2027', '01/04/2027']) {
    await importText(
      server,
      statementImport,
      `Matricule;Mission;Jour;Heures\n${worker.workerRef};A;${day};7`,
    );
  }
  expect((await worker.call(payRoutes.earnings, { params })).minutes).toBe(14 * 60);
});

test('a file that would drop days from a signed week is refused, unless it is forced', async () => {
  const { worker, load, stored } = await timesheet('Date;Heures');
  await load(['04/01/2027;7', '05/01/2027;7']);
  const [{ id }] = await stored();
  await worker.call(statementRoutes.sign, { params: { id }, body: { version: 1 } });

  const refused = {
    updated: 0,
    rejected: [{ row: 2, reason: expect.stringContaining('4 January 2027') }],
  };
  expect(await load(['05/01/2027;8'])).toMatchObject(refused);
  expect(await stored()).toMatchObject([{ status: 'signed', version: 1 }]);

  expect(await load(['04/01/2027;7', '05/01/2027;9'])).toMatchObject({ updated: 1 });
  expect(await load(['05/01/2027;8'])).toMatchObject(refused);
  expect(await load(['05/01/2027;8'], { options: { force: true } })).toMatchObject({ updated: 1 });
  expect(await stored()).toMatchObject([{ days: [{ minutes: 480 }] }]);
});

test('a day with no worker takes its week with it', async () => {
  const { load } = await timesheet('Date;Heures');
  expect(await load(['04/01/2027;7\n;A;05/01/2027;7'])).toMatchObject({
    created: 0,
    rejected: [{ row: 2 }, { row: 3 }],
  });
});

describe('night and holiday columns', () => {
  const HEADERS = 'Date;Heures;Heures de nuit;Heures fériées;Paniers';

  test('need no question where the figures leave no doubt', async () => {
    const { load, stored } = await timesheet(HEADERS);
    expect(await load(['24/12/2026;2,00;5,00;;1', '25/12/2026;JF;;7,00;'])).toMatchObject({
      ignoredColumns: ['Paniers'],
      totals: { minutes: 840 },
    });
    expect((await stored())[0].days).toEqual([
      { date: '2026-12-24', minutes: 420, nightMinutes: 300 },
      { date: '2026-12-25', minutes: 0, holidayMinutes: 420 },
    ]);
  });

  test.each([
    ['among', 420],
    ['on-top', 720],
  ])('are otherwise asked about once: %s', async (answer, minutes) => {
    const { load, stored } = await timesheet(HEADERS);
    expect(await load(['04/01/2027;7;5;;'])).toMatchObject({
      created: 0,
      questions: [{ id: 'night-hours' }],
    });
    await load(['04/01/2027;7;5;;'], { answers: { 'night-hours': answer } });
    await load(['11/01/2027;7;5;;']);
    const week = { days: [{ minutes, nightMinutes: 300 }] };
    expect(await stored()).toMatchObject([week, week]);
  });

  test.each([
    ['worked', { minutes: 420 }],
    ['not-worked', { minutes: 0, holidayMinutes: 420 }],
  ])('a holiday that is in both columns counts once: %s', async (answer, day) => {
    const { load, stored } = await timesheet(HEADERS);
    expect((await load(['25/12/2026;7;;7;'])).questions).toMatchObject([{ id: 'holiday-hours' }]);
    await load(['25/12/2026;7;;7;'], { answers: { 'holiday-hours': answer } });
    expect((await stored())[0].days).toEqual([{ date: '2026-12-25', ...day }]);
  });

  test('hours that were lost are not taken for none', async () => {
    const { load } = await timesheet(HEADERS);
    expect(await load(['04/01/2027;NaN;5;;'])).toMatchObject({
      created: 0,
      rejected: [{ row: 2 }],
    });
  });

  test('a blank passes on a holiday, and not on a working day', async () => {
    const { load } = await timesheet('Date;Heures');
    expect(
      await load(['24/12/2026;7', '25/12/2026;', '04/01/2027;7', '05/01/2027;']),
    ).toMatchObject({
      created: 1,
      rejected: [{ row: 4 }, { row: 5, reason: expect.stringContaining('5 January') }],
    });
  });
});

test('an unknown column of hours or money stops the import until it is mapped or ignored', async () => {
  const { load, stored } = await timesheet(
    'Date;Heures;HS 25;Prime équipe (€);Facturé;Chef;Code client',
  );
  const rows = ['04/01/2027;7;1;4,50;180,00;Paul;12', '05/01/2027;7;;4,50;180,00;Paul;12'];
  expect((await load(rows)).questions.map(({ id }) => id)).toEqual([
    'HS 25',
    'Prime équipe (€)',
    'Facturé',
  ]);
  expect(await stored()).toEqual([]);

  const answers = { 'hs 25': 'addedMinutes', 'Prime équipe (€)': 'premium', facture: 'ignore' };
  expect(await load(rows, { answers })).toMatchObject({
    ignoredColumns: ['Facturé', 'Chef', 'Code client'],
  });
  expect(await stored()).toMatchObject([
    {
      days: [{ minutes: 480 }, { minutes: 420 }],
      extras: [{ label: 'Prime équipe', kind: 'premium', cents: 900 }],
    },
  ]);
  expect(await load(rows)).toMatchObject({ unchanged: 1 });
});

test.each([
  ['Heures (centièmes)', {}, 438],
  ['Heures', { decimals: 'hundredths' }, 438],
  ['Heures', { decimals: 'minutes' }, 450],
  ['Heures', {}, undefined],
])('7,30 under "%s" with %o is %s minutes', async (header, answers, minutes) => {
  const { load } = await timesheet(`Date;${header}`);
  expect((await load(['04/01/2027;7,30'], { answers })).totals?.minutes).toBe(minutes);
});

test('7,3 is asked about too, since a spreadsheet saves 7,30 so', async () => {
  const { load } = await timesheet('Date;Heures');
  expect((await load(['04/01/2027;7,3'])).questions).toMatchObject([{ id: 'decimals' }]);
  const { totals } = await load(['04/01/2027;7,3'], { answers: { decimals: 'minutes' } });
  expect(totals.minutes).toBe(450);
});

test.each([
  ['Jour;Date;Heures', 'lundi;04/01/2027;4', { Jour: 'ignore' }, ['Jour', 'Date'], 240],
  [
    'Date;Heures (matin);Heures (soir)',
    '04/01/2027;4;4',
    { 'Heures (soir)': 'addedMinutes' },
    ['Heures (matin)', 'Heures (soir)'],
    480,
  ],
])(
  'two headers for one column are asked about: %s',
  async (headers, row, answers, ids, minutes) => {
    const { load } = await timesheet(headers);
    expect((await load([row])).questions?.map(({ id }) => id)).toEqual(ids);
    expect(await load([row], { answers })).toMatchObject({ created: 1, totals: { minutes } });
  },
);

test('totals and subtotals are skipped, and listed', async () => {
  const { worker, load } = await timesheet('Nom;Date;Heures');
  const rows = [
    `X;04/01/2027;7\n${worker.workerRef};;Total X;;7`,
    ';Sous-total semaine 1;7\nTOTAL GÉNÉRAL;;;;7',
  ];
  expect(await load(rows)).toMatchObject({
    created: 1,
    rejected: [],
    totalRows: [3, 4, 5],
    totals: { minutes: 420 },
  });
});

test('rows of pay codes add up, and an unknown code is asked about', async () => {
  const { load, stored } = await timesheet('Date;Rubrique;Heures;Taux');
  const rows = [
    'Heures normales;2;13',
    'Heures de nuit;5;15,60',
    'HS 25 %;1;16,25',
    'Panier;1;7',
    'Absence;3;',
  ].map((row) => `04/01/2027;${row}`);
  expect((await load(rows)).questions.map(({ id }) => id)).toEqual(['code:Panier', 'code:Absence']);
  await load(rows, { answers: { 'code:Panier': 'expense', 'code:Absence': 'ignore' } });
  expect(await stored()).toMatchObject([
    {
      hourlyRateCents: 1300,
      days: [{ minutes: 480, nightMinutes: 300 }],
      extras: [{ label: 'Panier', cents: 700 }],
    },
  ]);
  expect((await load([rows[0], rows[0]])).rejected).toHaveLength(2);
});

test('a rate given only from mid-week does not reach the days before it', async () => {
  const { worker, load } = await timesheet('Date;Heures;Taux');
  await load(['04/01/2027;7;', '05/01/2027;7;14', '06/01/2027;7;']);
  expect((await worker.call(statementRoutes.list)).items).toMatchObject([
    { earnings: { grossCents: 7 * 1300 + 14 * 1400 } },
  ]);
});

test('a raise in mid-week gives the later days their own rate', async () => {
  const { load, stored } = await timesheet('Date;Heures;Taux');
  await load(['05/01/2027;7;13,80', '04/01/2027;7;13,00', '06/01/2027;7;']);
  const [{ hourlyRateCents, days }] = await stored();
  expect([hourlyRateCents, ...days.map(({ rateCents }) => rateCents)]).toEqual([
    1300,
    undefined,
    1380,
    1380,
  ]);
});

describe('a grid', () => {
  const HEADERS = 'Semaine;Lun;Mar;Mer;Jeu;Ven;Sam;Dim;Total';

  test('gives the statements that a row for each day would, across a month’s end too', async () => {
    const { worker, load } = await timesheet(HEADERS);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(10), { minLength: 6, maxLength: 6 }), async (rest) => {
        const hours = [7, ...rest];
        expect((await load([`2026-S53;${hours.join(';')};`])).rejected).toEqual([]);
        const days = hours.flatMap((worked, day) =>
          worked ? `${worker.workerRef};A;${shiftDay('2026-12-28', day)};${worked}` : [],
        );
        const again = await importText(
          server,
          statementImport,
          ['Matricule;Mission;Date;Heures', ...days].join('\n'),
        );
        expect(again).toMatchObject({ created: 0, updated: 0, rejected: [] });
      }),
      { numRuns: 10 },
    );
  });

  test('that empties the start of a month corrects that statement too', async () => {
    const { load, stored } = await timesheet(HEADERS);
    expect(await load(['2026-S53;7;0;0;0;0;0;0;7'])).toMatchObject({ created: 1, unchanged: 0 });
    await load(['2026-S53;7;0;0;0;0;5;0;12']);
    expect(await load(['2026-S53;7;0;0;0;0;0;0;7'])).toMatchObject({ updated: 1, unchanged: 1 });
    expect(await stored()).toMatchObject([{ days: [{ minutes: 420 }] }, { days: [] }]);
  });

  test('leaves alone the other month of a week, whose days are blank', async () => {
    const { load, stored } = await timesheet(`${HEADERS};Expense`);
    await load(['2027-S13;7;7;7;;;;;21;21,00']);
    expect(await load(['2027-S13;;;;8;8;;;16;14,00'])).toMatchObject({ created: 1, updated: 0 });
    expect(await stored()).toMatchObject([
      { days: Array(3).fill({ minutes: 420 }), extras: [{ cents: 2100 }] },
      { days: Array(2).fill({ minutes: 480 }), extras: [{ cents: 1400 }] },
    ]);
  });

  test('is held to its own total', async () => {
    const { load } = await timesheet(HEADERS);
    expect(await load(['S1 2027;7;7;7;7;0;0;0;35', '11/01/2027;7;7;;;;;;14'])).toMatchObject({
      created: 1,
      rejected: [{ row: 2 }],
    });
  });
});

test.each([
  ['Panier', 'Prime de panier', 1],
  ['Panier', 'PANIERS REPAS', 1],
  ['Prime de nuit', 'Maj. heures de nuit 25%', 1],
  ['13e mois', '13ème mois', 1],
  ['Salissure', 'Indemnité de salissure', 1],
  ['Prime de nuit', 'Panier de nuit', 2],
  ['Indemnité de transport', 'Indemnité de trajet', 2],
  ['Prime', 'Indemnité', 2],
])('a contract’s "%s" and a file’s "%s" make %i sums', async (label, header, count) => {
  const premiums = [{ label, kind: 'expense', per: 'day', cents: 700 }];
  const { worker, load } = await timesheet(`Date;Heures;${header}`, { premiums });
  const file = [['04/01/2027;7;7,00'], { answers: { [header]: 'expense' } }];
  await load(...file);
  expect((await worker.call(statementRoutes.list)).items).toMatchObject([
    { earnings: { expensesCents: count * 700 } },
  ]);
  expect(await load(...file)).toMatchObject({ unchanged: 1 });
});

test('a rate with fractions of a cent rejects its week only where it is used', async () => {
  const { load, stored } = await timesheet('Date;Rubrique;Quantité;Taux;Montant');
  const rows = [
    '04/01/2027;Heures normales;7;12,51;87,57',
    '04/01/2027;HS 25;2;15,6375;31,28',
    '04/01/2027;13e mois;7;1,042;7,29',
    '11/01/2027;Heures normales;7;12,515;87,61',
  ];
  expect((await load(rows, { answers: { 'code:13e mois': 'bonus' } })).rejected).toMatchObject([
    { row: 5, reason: expect.stringContaining('"12,515"') },
  ]);
  expect(await stored()).toMatchObject([
    { hourlyRateCents: 1251, days: [{ minutes: 540 }], extras: [{ cents: 729 }] },
  ]);
});

test('a day’s rate and a week’s sums are read under the API’s names', async () => {
  const { load, stored } = await timesheet('date;minutes;rateCents;extras');
  const extras = [{ label: 'Panier', kind: 'expense', cents: 700 }];
  await load([
    `2027-01-04;420;1300;"${JSON.stringify(extras).replaceAll('"', '""')}"`,
    '2027-01-05;420;1380;',
  ]);
  expect(await stored()).toMatchObject([{ extras, days: [{}, { rateCents: 1380 }] }]);
});
