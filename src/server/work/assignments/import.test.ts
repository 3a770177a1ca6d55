import { expect, test } from 'vitest';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { assignmentInputSchema } from '@shared/work/assignments/assignment';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { assignmentImport } from './import';

const server = await serverForSuite();
const { workerRef } = await server.signUpWorker();

const read = (ref) =>
  server.agency.call(agencyAssignmentRoutes.read, { params: { workerRef, ref } });
const load = (headers, rows, request) =>
  importText(
    server,
    assignmentImport,
    [
      `Matricule;Poste;Client;Ville;CP;N° mission;Début;Fin;Taux horaire;${headers}`,
      ...rows.map((row) => `${workerRef};Cariste;Total;CORBAS;69960;${row}`),
      '',
    ].join('\n'),
    request,
  );

test('an assignment is placed by its commune, with its premiums, shifts, raises and renewal', async () => {
  const headers = 'Horaires;Panier;Majoration de nuit (%);Primes;Augmentations;Renouvelle;EPI';
  const rows = [
    'M2;08/01/2027;12/01/2027;13,00;lun-ven 6h-13h30 pause 30 | 12/01/2027 21:00-05:00;7,00;25;13e mois : 8,33 %/heure | Salissure (frais) 1,50 €/jour;11/01/2027 : 13,80;M1;Gants | Casque',
  ];
  expect(await load(headers, rows)).toMatchObject({ created: 1, rejected: [], ignoredColumns: [] });
  const morning = { start: '06:00', end: '13:30', breakMinutes: 30 };
  expect(await read('M2')).toMatchObject({
    address: '69960 CORBAS',
    lat: expect.closeTo(45.67, 1),
    startAt: '2027-01-08T05:00:00.000Z',
    contractType: 'INTERIM',
    renews: 'M1',
    equipment: ['Gants', 'Casque'],
    rates: [{ from: '2027-01-11', hourlyRateCents: 1380 }],
    shifts: [
      { date: '2027-01-08', ...morning },
      { date: '2027-01-11', ...morning },
      { date: '2027-01-12', start: '21:00', end: '05:00' },
    ],
    premiums: [
      { label: '13e mois', kind: 'bonus', per: 'hour', percent: 8.33 },
      { label: 'Salissure', kind: 'expense', per: 'day', cents: 150 },
      { label: 'Panier', kind: 'expense', per: 'day', cents: 700 },
      { kind: 'premium', per: 'nightHour', percent: 25 },
    ],
  });
  expect(await load(headers, rows)).toMatchObject({ unchanged: 1 });
});

test.each([
  '04/01/2027 08:00-12:00 14:00-17:00',
  'lun 8h-12h / 14h-17h',
  'lundi de 8h à 12h et de 14h à 17h',
])('a day may have two shifts: %s', async (cell) => {
  expect((await load('Horaires', [`S;04/01/2027;04/01/2027;13;${cell}`])).rejected).toEqual([]);
  expect((await read('S')).shifts).toEqual([
    { date: '2027-01-04', start: '08:00', end: '12:00', breakMinutes: 0 },
    { date: '2027-01-04', start: '14:00', end: '17:00', breakMinutes: 0 },
  ]);
});

test.each([
  ['pause 45', 45],
  ['(20 min)', 20],
  ['30 min', 30],
  ['pause 1h', 60],
  ['(pause 1h30)', 90],
])('a break of "%s" lasts %i minutes', async (pause, breakMinutes) => {
  await load('Horaires', [`P;04/01/2027;04/01/2027;13;lun 8h-17h ${pause}`]);
  expect((await read('P')).shifts).toMatchObject([{ end: '17:00', breakMinutes }]);
});

test.each([
  ['Prime de nuit', '25', '€ or %'],
  ['Primes', 'Outillage : 2 €/jour', 'is not a premium'],
  ['Primes', 'Prime de froid : 2 €', 'is not a premium'],
  ['Horaires', 'en 2x8', 'is not a shift'],
  ['Horaires', '04/01/2027 06:00-08:00 09:00-12:00 14:00-17:00', 'is not a shift'],
  ['Horaires', '04/01/2027 8h-12 14h-17h', 'is not a shift'],
  ['Horaires', '[null]', 'JSON list'],
])('%s does not guess at %s', async (header, cell, why) => {
  const { rejected } = await load(header, [`X;04/01/2027;08/01/2027;13;${cell}`]);
  expect(rejected).toEqual([{ row: 2, reason: expect.stringContaining(why) }]);
});

test('the API’s own JSON is a file too', async () => {
  const sent = await putAssignment(server, workerRef, {
    payRules: { ifmPercent: 0 },
    checklist: [{ label: 'Badge' }],
    premiums: [{ label: 'Panier', kind: 'expense', per: 'day', cents: 700 }],
    shifts: [{ date: '2027-01-04', start: '06:00', end: '13:00' }],
  });
  const json = JSON.stringify([{ ...assignmentInputSchema.parse(sent), workerRef, ref: sent.ref }]);
  expect(await importText(server, assignmentImport, json)).toMatchObject({
    unchanged: 1,
    ignoredColumns: [],
  });
});

test('a dry run lists the rates that are, or come to be, under the minimum wage', async () => {
  const rows = [
    'L1;05/10/2026;30/10/2026;12,02;',
    'L2;02/11/2026;18/12/2026;12,31;',
    'L3;02/11/2026;27/11/2026;12,31;',
    'L4;05/10/2026;30/10/2026;8;apprentissage',
  ];
  expect((await load('Contrat', rows, { dryRun: true })).warnings).toMatchObject([
    { row: 2, workerRef, code: 'below_minimum_wage', message: expect.stringContaining('€12.31') },
    { row: 3, message: expect.stringContaining('1 December 2026') },
  ]);
});

test('a file says who ended an assignment and when, and empty cells leave that as it is', async () => {
  const worker = await server.signUpWorker();
  const ending = (cells) =>
    importText(
      server,
      assignmentImport,
      `Matricule;Mission;Poste;Client;Taux;Début;Fin;Ville;Rupture par;Date de rupture
${worker.workerRef};M1;Cariste;Sud;13;05/10/2026;30/10/2026;Corbas;${cells}\n`,
    );
  await ending(';');
  expect(await ending('Intérimaire;09/10/2026')).toMatchObject({ updated: 1 });
  expect(await ending('Intérimaire;09/10/2026')).toMatchObject({ unchanged: 1 });
  expect(await ending(';')).toMatchObject({ unchanged: 1 });
  expect((await worker.call(assignmentRoutes.list)).items).toMatchObject([
    { cancellation: { by: 'worker', lastDay: '2026-10-09' } },
  ]);
});
