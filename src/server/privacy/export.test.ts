import { expect, test, vi } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { addAlert } from '../../../dev/fixtures/alerts';
import { addCv, makePdf, uploadFile } from '../../../dev/fixtures/files';
import { exportOf } from '../../../test/support/exported';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();

test('the ZIP holds the user’s records and files, the vault’s included, and nobody else’s', async () => {
  await addCv(await server.signUp(), 'Autre.pdf');
  const user = await server.signUpWorker();
  const [cv, payslip] = [await makePdf('CV'), await makePdf('Bulletin')];
  await addCv(user, 'CV été.pdf', cv);
  await addAlert(user);
  const { storageKey: fileKey } = await uploadFile(server.agency, 'agency', payslip, 'Paie.pdf');
  await server.agency.call(agencyVaultRoutes.put, {
    params: { workerRef: user.workerRef, ref: 'B-1' },
    body: { kind: 'payslip', period: '2027-01', fileKey },
  });

  const zip = await exportOf(user);
  expect(JSON.parse(zip['data/profile.json'])).toEqual(user.profile);
  expect(JSON.parse(zip['data/alerts.json'])).toMatchObject([{ name: 'Soudure' }]);
  expect(Object.entries(zip).filter(([path]) => path.startsWith('files/'))).toEqual([
    ['files/cv/1 - CV été.pdf', cv],
    ['files/agency/2 - 2027-01 Payslip.pdf', payslip],
  ]);
  expect(
    Object.keys(await exportOf(user, { files: 'profile' })).filter((path) =>
      path.startsWith('files/'),
    ),
  ).toEqual(['files/cv/1 - CV été.pdf']);
});

test('a disk that fails breaks the download, and not the server', async () => {
  const user = await server.signUp();
  await addCv(user);
  vi.spyOn(server.ctx().files, 'read').mockRejectedValueOnce(new Error('The disk has failed.'));
  await expect(exportOf(user)).rejects.toThrow('terminated');
  expect((await user.fetch(accountRoutes.read)).status).toBe(200);
});
