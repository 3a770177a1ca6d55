import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { IMPORTERS } from '@server/domains';
import { pdfOfPages } from '../../dev/fixtures/payslips';
import { importText } from '../support/imports';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const folder = await mkdtemp(join(tmpdir(), 'jalon-pdfs-'));
afterAll(() => rm(folder, { recursive: true }));

async function reasonsFor(name: string, lines: string[], language = 'en') {
  const importer = IMPORTERS.find((one) => one.name === name);
  const request = { language, options: { folder } };
  const { rejected } = await importText(server, importer, `${lines.join('\n')}\n`, request);
  return rejected.map(({ reason }) => reason.replace(/\s/g, ' '));
}

const JOB = ['Matricule;Réf;Poste;Client;Début;Fin', '11;M;Cariste;Quai;01/12/2026;31/12/2026'];
const job = (headers: string, cells: string) => [`${JOB[0]};${headers}`, `${JOB[1]};${cells}`];

await reasonsFor('workers', ['Matricule;Prénom;Nom', '11;Awa;Diallo', '22;Léa;Roy']);
await reasonsFor('assignments', job('Ville;Taux', 'Lyon;13'));
await writeFile(join(folder, 'roy.pdf'), await pdfOfPages(['Matricule 22']));

test.each([
  ['workers', ['Mat.;Prénom;Nom;Portable', '11;Awa;Diallo;aucun'], 'Portable: Enter a full number'],
  [
    'assignments',
    job('Ville;TAUX (€)', 'Lyon;1350'),
    'TAUX (€): The value must be at most €1,000.',
  ],
  ['assignments', job('Commune;Taux', ';13'), 'Commune: This field is required.'],
  [
    'assignments',
    job('Ville;Taux;Augmentations', 'Lyon;13;15/12/2026 : 1380'),
    'Augmentations: The value',
  ],
  [
    'assignments',
    job('Ville;Taux;Panier;Prime de nuit', 'Lyon;13;7;2500 %'),
    'Panier or Prime de nuit: The value',
  ],
  [
    'proposals',
    job('Ville;Taux;Date limite;Heures par semaine', 'Lyon;13;20/01/2027;350'),
    'Heures par semaine: The value must be at most 168 h.',
  ],
  ['contracts', ['Matricule;N° contrat;PDF', '22;X;roy.pdf'], 'N° contrat: This item'],
  ['contracts', ['Matricule;N° contrat;PDF', '11;M;roy.pdf'], 'PDF: A page of this PDF names'],
  ['payslips', ['Matricule;Mois;Fichier', '11;12/2026;roy.pdf'], 'Fichier: A page of this PDF'],
  ['statements', ['Matricule;N° mission;Jour;Durée', '11;X;01/12/2026;7'], 'N° mission: This item'],
  [
    'statements',
    ['Matricule;Mission;Jour;Durée', '11;M;01/12/2026;70'],
    'Durée: The value must be at most 24 h.',
  ],
  [
    'statements',
    ['Matricule;Mission;Jour;Rubrique;Qté', '11;M;01/12/2026;HN;'],
    'Qté: This field is required.',
  ],
  [
    'statements',
    ['Matricule;Mission;Jour;Durée', '11;M;01/12/2026;7', '11;M;01/12/2026;8'],
    '1 December 2026 is given twice.',
  ],
  [
    'salaries',
    ['Matricule;Mois;Heures;Brut;Net payé;Payé le', '11;12/2026;7;;80;11/01/2027'],
    'Brut: This field is required.',
  ],
  [
    'salaries',
    ['Matricule;Du;Heures;Brut;Net payé;Payé le', '11;01/12/2026;7;99;80;11/01/2027'],
    'Missing column "au": This field is required.',
  ],
  ['allowances', ['Matricule;Réf;Mission;IFM', '11;I;M;-4'], 'IFM: The value must be at least €0.'],
  [
    'savings',
    ['Matricule;Réf;Jour;Heures;Montant;Libellé', '11;E;01/12/2026;-4;50;Retrait'],
    'Heures: The hours and the amount',
  ],
  [
    'offers',
    ['Réf;Poste;Descriptif;Contrat;Ville;Taux', '1;Cariste;Quai;CDI;Lyon;1250'],
    'Taux: This pay is impossible',
  ],
  [
    'offers',
    [
      'id;intitule;description;dateCreation;typeContrat;lieuTravail.libelle',
      '1;Cariste;Quai;2027-01-04;CDI;Xyzzy',
    ],
    'lieuTravail.libelle: "Xyzzy"',
  ],
])('a rejected row of %s names the file’s own column: %j', async (name, lines, start) => {
  const [reason] = await reasonsFor(name, lines);
  expect(reason.slice(0, start.length)).toBe(start);
});

test('a French report has none of the API’s names', async () => {
  expect(await reasonsFor('assignments', job('Ville;Taux', 'Lyon;1350'), 'fr')).toEqual([
    'Taux : La valeur doit être de 1 000 € au plus.',
  ]);
  await expect(reasonsFor('assignments', job('Ville', 'Lyon'), 'fr')).rejects.toMatchObject({
    text: { fr: 'Il manque ces colonnes au fichier : "taux horaire".' },
  });
});
