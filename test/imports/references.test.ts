import { expect, test } from 'vitest';
import { IMPORTERS } from '@server/domains';
import { importText } from '../support/imports';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });

const JOB = 'Matricule;Réf;Poste;Client;Début;Fin;Ville;Taux';

/** `@` stands for the worker, and `#` for the reference. */
const FILES = {
  offers: 'Réf;Poste;Descriptif;Contrat;Ville\n#;Cariste;Au quai;CDI;Lyon',
  workers: 'Matricule;Prénom;Nom\n#;Awa;Diallo',
  assignments: `${JOB}\n@;#;Cariste;Quai;01/12/2026;31/12/2026;Lyon;13`,
  proposals: `${JOB};Date limite\n@;#;Cariste;Quai;01/02/2027;;Lyon;13;20/01/2027`,
  statements: 'Matricule;Relevé;Mission;Jour;Heures\n@;#;#;01/12/2026;7',
  salaries: 'Matricule;Réf;Mois;Heures;Brut;Net payé;Payé le\n@;#;12/2026;7;91;70;11/01/2027',
  allowances: 'Matricule;Réf;Mission;IFM\n@;#;#;9,10',
  savings: 'Matricule;Réf;Jour;Heures;Montant;Libellé\n@;#;01/12/2026;4;52;Prime',
};

function load(name: string, ref: string, workerRef = '', options = {}) {
  const importer = IMPORTERS.find((one) => one.name === name);
  const csv = FILES[name].replace('@', workerRef).replaceAll('#', ref);
  return importText(server, importer, csv, { options });
}

test.each(Object.keys(FILES))(
  'a file of %s that went through a spreadsheet adds nothing twice',
  async (name) => {
    const { workerRef } = await server.signUpWorker();
    await load('assignments', '005001', workerRef);
    await load(name, '005001', workerRef);
    for (const ref of ['5001', '5001.0', '5\u202f001', '5,001.00', '5.001E+03', '\u200b005001']) {
      expect(await load(name, ref, workerRef), ref).toMatchObject({ created: 0, unchanged: 1 });
    }
  },
);

test.each(Object.keys(FILES))('a rounded reference rejects its row of %s', async (name) => {
  const { rejected } = await load(name, '2,02701E+11', 'W');
  expect(rejected[0].reason).toContain('the spreadsheet has rounded: format the column as text');
});

test('a reference is stored as it is written, and the clean one finds it', async () => {
  const { workerRef } = await server.signUpWorker();
  await load('assignments', '27.001', workerRef);
  expect(await load('assignments', '27001', workerRef)).toMatchObject({ unchanged: 1 });
  expect(await load('assignments', '27.002', workerRef)).toMatchObject({ created: 1 });
});

test('a reference is not guessed between two, nor across workers or feeds', async () => {
  const [one, other] = [await server.signUpWorker(), await server.signUpWorker()];
  for (const ref of ['007', '07', '7']) {
    expect(await load('savings', ref, one.workerRef), ref).toMatchObject({ created: 1 });
  }
  await load('savings', '008', one.workerRef);
  await load('savings', '8', other.workerRef);
  expect(await load('savings', '008', other.workerRef)).toMatchObject({ created: 1 });

  await load('offers', '007', '', { source: 'partner' });
  expect(await load('offers', '7')).toMatchObject({ created: 1 });
});

test('an unreadable staff number rejects its row before anything is looked up', async () => {
  expect((await load('savings', '5 001', 'W\0')).rejected).toMatchObject([{ row: 2 }]);
});
