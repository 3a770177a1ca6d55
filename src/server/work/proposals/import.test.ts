import { expect, test } from 'vitest';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { proposalImport } from './import';

const server = await serverForSuite();

test('a proposal from a file reaches its worker, placed by its commune', async () => {
  const worker = await server.signUpWorker();
  const csv = `Matricule;Référence;Poste;Client;Ville;Début;Fin;Taux;Répondre avant;Panier;Horaires
${worker.workerRef};P1;Cariste;Plateforme Sud;Corbas;05/01/2099;06/01/2099;13,00;02/01/2099;7;lun à ven 8h-16h`;
  expect(await importText(server, proposalImport, csv)).toMatchObject({ created: 1, rejected: [] });
  expect(await importText(server, proposalImport, csv)).toMatchObject({ unchanged: 1 });
  expect((await worker.call(proposalRoutes.list)).items).toMatchObject([
    {
      status: 'pending',
      lat: expect.closeTo(45.67, 1),
      respondBy: '2099-01-02T23:00:00.000Z',
      premiums: [{ cents: 700 }],
      shifts: [{ date: '2099-01-05' }, { date: '2099-01-06' }],
    },
  ]);
});
