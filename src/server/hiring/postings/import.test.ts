import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { and, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { CONTRACT_TYPES, offerSchema, SECTORS } from '@shared/hiring/offers/offer';
import { searchRoutes } from '@shared/hiring/search/routes';
import { publishCatalogue } from '../../../../dev/agency/demo/catalogue';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { generateOffers } from '../../../../dev/offers/generate';
import { importText, withFile } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { inTransaction } from '../../platform/db/client';
import { readOffer } from '../offers/offers';
import { offers } from '../offers/tables';
import { cleanText, cleanTitle } from './feedText';
import { offerImport } from './importOffers';

const server = await serverForSuite();
const load = (content, options) => importText(server, offerImport, content, { options });
const openIn = (source) =>
  server.db.$count(offers, and(eq(offers.source, source), isNull(offers.withdrawnAt)));

const HEADER = 'id,title,contractType,city,publishedAt,description\n';
const rowsOf = (prefix, count) =>
  Array.from(
    { length: count },
    (_, n) => `${prefix}${n},Cariste,CDD,Brest,2026-03-02,"Quai, nuit"\n`,
  ).join('');

describe('France Travail’s feed', () => {
  const sent = {
    id: 'FT1',
    intitule: 'Cariste F/H (H/F)',
    description: 'Dans l&#39;entrep&ocirc;t./r/nDe nuit.',
    dateCreation: '2026-03-02T08:00:00.000Z',
    typeContrat: 'MIS',
    romeCode: 'N1101',
    lieuTravail: {
      libelle: '06 - VALBONNE',
      codePostal: '06560',
      commune: '06152',
      latitude: 43.64,
      longitude: 7.01,
    },
    salaire: { libelle: 'Horaire de 12,13 Euros à 13,00 Euros sur 12 mois' },
  };

  async function offerWith(changes) {
    expect((await load(JSON.stringify([{ ...sent, id: 'FT2', ...changes }]))).rejected).toEqual([]);
    return readOffer(server.ctx(), 'FT2');
  }

  test('gives the same offer as a list, under "resultats", and flattened by French Excel', async () => {
    expect(await load(JSON.stringify([sent]))).toMatchObject({ created: 1 });
    expect(await readOffer(server.ctx(), 'FT1')).toMatchObject({
      title: 'Cariste (H/F)',
      description: "Dans l'entrepôt.\nDe nuit.",
      company: null,
      contractType: 'INTERIM',
      workingTime: null,
      sector: 'transport',
      city: 'Valbonne',
      postcode: '06560',
      lat: 43.64,
      salaryMinCents: 12_13,
      salaryMaxCents: 13_00,
      salaryPeriod: 'hour',
      source: 'france-travail',
    });
    const excel = [
      'id;intitule;description;dateCreation;typeContrat;romeCode;lieuTravail.libelle;lieuTravail.codePostal;lieuTravail.commune;lieuTravail.latitude;lieuTravail.longitude;salaire.libelle',
      `FT1;${sent.intitule};"${sent.description}";02/03/2026 09:00;MIS;N1101;06 - VALBONNE;6560;6152;43,64;7,01;${sent.salaire.libelle}`,
    ].join('\r\n');
    for (const same of [
      JSON.stringify({ filtresPossibles: [{}], resultats: [sent] }),
      iconv.encode(excel, 'windows-1252'),
    ]) {
      expect(await load(same)).toEqual({
        created: 0,
        updated: 0,
        unchanged: 1,
        rejected: [],
        ignoredColumns: [],
      });
    }
  });

  test.each([
    ['Mensuel de 2100.0 Euros sur 12.0 mois', [2100_00, 2100_00, 'month']],
    ['Autre de 11,55 Euros à 12,00 Euros', [11_55, 12_00, 'hour']],
    ['Annuel de 12,00 Euros', [null, null, null]],
    ['Mensuel de 1764,00 Euros à 264600,00 Euros', [null, null, null]],
    ['Annuel de', [null, null, null]],
  ])('pay: %s', async (libelle, pay) => {
    const offer = await offerWith({ salaire: { libelle } });
    expect([offer.salaryMinCents, offer.salaryMaxCents, offer.salaryPeriod]).toEqual(pay);
  });

  test.each([
    [{ typeContrat: 'DIN' }, { contractType: 'CDI_INT' }],
    [
      { experienceExige: 'D' },
      { romeCode: 'N1101', beginnersWelcome: true, licenceRequired: null },
    ],
    [{ permis: [{ libelle: 'B - Véhicule léger', exigence: 'E' }] }, { licenceRequired: true }],
    [{ permis: "[{'libelle': 'Aucun permis', 'exigence': 'S'}]" }, { licenceRequired: false }],
    [{ typeContrat: 'SAI' }, { contractType: 'CDD' }],
    [
      { typeContrat: 'CDD', natureContrat: 'Contrat apprentissage' },
      { contractType: 'APPRENTISSAGE' },
    ],
    [
      { typeContrat: 'CDD', natureContrat: 'Cont. professionnalisation' },
      { contractType: 'ALTERNANCE' },
    ],
    [
      { dureeTravailLibelle: 'temps partiel - 17H30 Autre' },
      { workingTime: 'part', hours: '17\u00a0h\u00a030 par semaine' },
    ],
    [
      { dureeTravailLibelle: '35 H  Travail en 2X8' },
      { hours: '35\u00a0h par semaine, travail en 2x8' },
    ],
    [{ dureeTravailLibelle: 'Temps plein' }, { workingTime: 'full', hours: null }],
    [{ romeCode: null }, { sector: 'other' }],
    [{ lieuTravail: { libelle: '75 - Paris (Dept.)' } }, { city: 'Paris' }],
    [
      { lieuTravail: { ...sent.lieuTravail, latitude: 7.01, longitude: 43.64 } },
      { lat: 43.64, lng: 7.01 },
    ],
    [{ lieuTravail: { ...sent.lieuTravail, latitude: 44.1 } }, { lat: expect.closeTo(43.64, 1) }],
  ])('%o', async (changes, expected) => {
    expect(await offerWith(changes)).toMatchObject(expected);
  });

  test('rejects what is not a job in a commune, and keeps the rest', async () => {
    const rows = [
      { typeContrat: 'FRA' },
      { lieuTravail: { libelle: '91 - Essonne' } },
      { description: null },
      {},
    ];
    expect(
      await load(JSON.stringify(rows.map((row, n) => ({ ...sent, id: `R${n}`, ...row })))),
    ).toMatchObject({
      created: 1,
      rejected: [
        { row: 1, reason: 'typeContrat: "FRA" is not an employment contract.' },
        { row: 2, reason: 'lieuTravail.libelle: "91 - Essonne" does not name a commune.' },
        { row: 3, reason: 'description is empty.' },
      ],
    });
  });

  test.each([
    ['"Vacher F-H" (H/F)', 'Vacher (H/F)'],
    ['VENDEUR (TOURS) - H/F', 'VENDEUR (TOURS) (H/F)'],
    ['Aide-soignant F/H - nuit ((H/F)) -', 'Aide-soignant - nuit (H/F)'],
    ['Soudeur (TIG h/f)', 'Soudeur (TIG) (H/F)'],
    ['Assistant RH/formation', 'Assistant RH/formation'],
  ])('title: %s', (title, clean) => {
    expect(cleanTitle(title)).toBe(clean);
  });

  test('only the quotation marks that wrap a whole text are dropped', () => {
    expect(cleanText('"""Traite du matin"""')).toBe('Traite du matin');
    expect(cleanText('"Bio" et "local"')).toBe('"Bio" et "local"');
  });
});

test('our own columns may be in French, and give what the API would', async () => {
  const published = await publishOffer(server, {
    id: 'OWN1',
    title: 'Cariste de nuit',
    description: 'À quai.',
    contractType: 'CDI_INT',
    city: 'Aubenas',
    postcode: '07200',
    publishedAt: '2026-03-01T23:00:00Z',
    workingTime: 'full',
    sector: 'transport',
    salaryMinCents: 1950_50,
  });
  const csv = `Référence;Intitulé;Descriptif;Contrat;Ville;Code postal;Date de publication;Temps de travail;Secteur;Salaire min
OWN2;"Cariste\nde nuit";À quai.;CDI intérimaire;AUBENAS;7200;02/03/2026;Temps plein;Logistique;1 950,50 €`;
  await load(csv);
  expect(await readOffer(server.ctx(), 'OWN2')).toMatchObject({
    ...offerSchema.parse(published),
    id: 'OWN2',
  });
});

test('an agency’s own sheet needs no publication date, and is not news a second time', async () => {
  const csv = `Réf.;Poste;Descriptif;Type de contrat;Ville;Client;Secteur;Taux horaire;Recruteur
OWN3;Cariste;À quai.;CTT;Corbas;Plateforme Sud;Logistique / Transport;12,50 €/h;Sophie`;
  expect(await load(csv)).toMatchObject({ created: 1, ignoredColumns: ['Recruteur'] });
  const offer = await readOffer(server.ctx(), 'OWN3');
  expect(offer).toMatchObject({
    company: 'Plateforme Sud',
    contractType: 'INTERIM',
    sector: 'transport',
    salaryMinCents: 1250,
    salaryPeriod: 'hour',
    publishedAt: offer.createdAt,
  });
  expect(await load(csv)).toMatchObject({ unchanged: 1 });
});

test.each([
  [
    '<h2>Poste</h2><p>Vous <b>g&eacute;rez</b> :</p><ul><li>le quai</li><li>le stock</li></ul><script>x()</script>',
    'Poste\n\nVous gérez :\n\n• le quai\n• le stock',
  ],
  ['<strong>Urgent</strong>\nDe nuit', 'Urgent\nDe nuit'],
  [
    'Charges < 25 kg, <a discuter>\nÉcrire à <rh@agence.example>, R&D',
    'Charges < 25 kg, <a discuter>\nÉcrire à <rh@agence.example>, R&D',
  ],
])('a description shows no HTML, through the API too (%#)', async (sent, description) => {
  expect(await publishOffer(server, { description: sent })).toMatchObject({ description });
});

describe('replacing a source', () => {
  async function replace(source, content, { dryRun, force } = {}) {
    const options = { source, force, replace: true };
    const report = await importText(server, offerImport, content, { dryRun, options });
    if (report.notWithdrawn) throw new Error(report.notWithdrawn);
    return report.withdrawn;
  }

  test('withdraws its absent offers, and spares rejected rows and other sources', async () => {
    await load(HEADER + rowsOf('a', 10), { source: 'a' });
    await load(HEADER + rowsOf('other', 1), { source: 'other' });
    const next = `${HEADER}${rowsOf('a', 7)}a7,Cariste,CDD,Atlantide,2026-03-02,Quai\n`;
    expect(await replace('a', next, { dryRun: true })).toBe(2);
    expect(await openIn('a')).toBe(10);
    expect(await replace('a', next)).toBe(2);
    expect([await openIn('a'), await openIn('other')]).toEqual([8, 1]);
    expect(await load(HEADER + rowsOf('a', 10), { source: 'a' })).toMatchObject({
      updated: 2,
      unchanged: 8,
    });
  });

  test('needs force past a fifth, however many new offers the file brings', async () => {
    await load(HEADER + rowsOf('b', 10), { source: 'b' });
    const next = HEADER + rowsOf('b', 7) + rowsOf('new', 50);
    await expect(replace('b', next)).rejects.toThrow('lacks 3 of the 10 open offers');
    expect(await openIn('b')).toBe(60);
    expect(await replace('b', HEADER + rowsOf('b', 1), { force: true })).toBe(59);
  });

  test('never withdraws on a file cut inside a row, even with force', async () => {
    const json = JSON.stringify([...generateOffers({ count: 3, now: server.ctx().now, seed: 9 })]);
    await load(json, { source: 'c' });
    const row = rowsOf('z', 1);
    const cuts = fc.oneof(
      fc.nat(json.length - 1).map((end) => json.slice(0, end)),
      fc
        .integer({ min: 1, max: row.length - 2 })
        .map((end) => HEADER + rowsOf('c', 1) + row.slice(0, end)),
      fc.constant(`${HEADER}${rowsOf('c', 1)}z,Cariste,CDD,Brest,2026-03-02,`),
      fc.nat(HEADER.length).map((end) => HEADER.slice(0, end)),
    );
    await fc.assert(
      fc.asyncProperty(cuts, async (cut) => {
        await expect(replace('c', cut, { force: true })).rejects.toThrow();
      }),
    );
    expect(await openIn('c')).toBe(4);
  });
});

test('the command ends with its report in JSON', async () => {
  const { stdout } = await withFile(`${HEADER}${rowsOf('cli', 2)}cli2,Cariste\n`, (file) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/server/cli/index.ts', 'offers', 'import', file, '--json'],
      { env: { ...process.env, ...server.env } },
    ),
  );
  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    rejected: [{ row: 4, reason: 'description is empty.' }],
    ignoredColumns: [],
  });
}, 60_000);

test('the demo offers all import, with some from today and welders around Lyon', async () => {
  await publishCatalogue(server);
  const demo = await server.db.select().from(offers).where(eq(offers.source, 'demo'));
  expect(demo).toHaveLength(5000);
  expect(new Set(demo.map(({ contractType }) => contractType))).toEqual(new Set(CONTRACT_TYPES));
  expect(new Set([...demo.map(({ sector }) => sector), 'other'])).toEqual(new Set(SECTORS));

  const search = (query) => server.stranger.call(searchRoutes.offers, { query });
  const welders = { q: 'soudeur', city: '69123', radiusKm: 25 };
  expect((await search({})).newToday).toBeGreaterThan(50);
  expect((await search({ ...welders, radiusKm: 10 })).total).toBeGreaterThan(20);
}, 60_000);

test('a dry run counts what would change, and leaves the search index alone', async () => {
  await load(HEADER + rowsOf('tried', 2));
  const file = HEADER + rowsOf('tried', 3).replace('Brest', 'Lille');
  const report = await inTransaction(server.db, async ({ $client }) => {
    await $client.query('lock table search_entries in share mode');
    return importText(server, offerImport, file, { dryRun: true });
  });
  expect(report).toMatchObject({ created: 1, updated: 1, unchanged: 1 });
});
