import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { realAdapters } from '@server/adapters';
import { rekeyFiles } from '@server/identity/files/rekey';
import { createAgencyKey } from '@server/identity/keys/keys';
import { unsubscribeUrlOf } from '@server/identity/notifications/links';
import { readSettings } from '@server/platform/config/settings';
import { contextOf } from '@server/platform/context';
import { noticeMailJob, queueMail } from '@server/platform/mail/outbox';
import { openServices } from '@server/services';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { workerRoutes } from '@shared/work/workers/routes';
import { createClient } from '../../dev/client';
import { makePdf, uploadFile } from '../../dev/fixtures/files';
import { newEmail, peopleAt } from '../../dev/fixtures/people';
import { startLocalServer } from '../../dev/server';
import { prepareSite } from '../../dev/site';

test('DATA_KEY is replaced, with a rekeying that is cut and run again, and nothing is lost', async () => {
  const { env, inbox, remove } = await prepareSite();
  const newOnly = { ...env, DATA_KEY: randomBytes(32).toString('base64') };
  const both = { ...newOnly, OLD_DATA_KEYS: env.DATA_KEY };
  let server = await startLocalServer(env, {});
  onTestFinished(() => server.http.close().then(remove));
  const old = contextOf(server.services);

  const agency = createClient(server.url, await createAgencyKey(old, 'tests'));
  const { token, profile } = await peopleAt(server.url, inbox, agency).signUp();
  const user = () => createClient(server.url, token);
  const pdf = await makePdf();
  const uploadOnce = () =>
    user().call(fileRoutes.upload, {
      query: { purpose: 'cv' },
      file: { name: 'CV.pdf', content: pdf },
      headers: { 'idempotency-key': 'once' },
    });
  const stored = [
    await uploadOnce(),
    await uploadFile(user(), 'cv'),
    await uploadFile(user(), 'cv'),
  ];

  async function restart(settings) {
    await server.http.close();
    server = await startLocalServer(settings, {});
    await expectFiles();
  }
  async function expectFiles() {
    for (const params of stored) {
      const answer = await user().fetch(fileRoutes.download, { params });
      expect(Buffer.from(await answer.arrayBuffer())).toEqual(pdf);
    }
  }

  const params = { workerRef: 'W-1' };
  await agency.call(agencyWorkerRoutes.put, {
    params,
    body: { firstName: 'Camille', lastName: 'Durand' },
  });
  const linkCode = await agency.call(agencyWorkerRoutes.createLinkCode, { params });
  const unsubscribePath = new URL(unsubscribeUrlOf(old, profile, 'alerts')).pathname;
  const email = newEmail();
  await server.workers.stopAll();
  await user().call(accountRoutes.requestCode, { body: { email } });

  const tool = await openServices(realAdapters(readSettings(both)));
  onTestFinished(tool.close);
  await expect(rekeyFiles(contextOf(tool))).rejects.toThrow('still runs with another DATA_KEY');
  await expect(startLocalServer(newOnly, {})).rejects.toThrow('OLD_DATA_KEYS');

  await restart(both);
  expect(await uploadOnce()).toEqual(stored[0]);
  await user().call(accountRoutes.signIn, { body: { email, code: await inbox.nextCode(email) } });
  expect(await user().call(workerRoutes.link, { body: linkCode })).toMatchObject(params);
  await fetch(server.url + unsubscribePath, { method: 'POST' });
  expect(await user().call(notificationRoutes.toggles)).toMatchObject({ alerts: false });

  await server.workers.stop(noticeMailJob.name);
  await queueMail(
    { ...contextOf(tool), keyring: old.keyring },
    { to: email, subject: 'Late', text: '' },
  );
  const { replace } = tool.files;
  vi.spyOn(tool.files, 'replace')
    .mockImplementationOnce(replace)
    .mockRejectedValueOnce(new Error('Killed'));
  await expect(rekeyFiles(contextOf(tool))).rejects.toThrow('Killed');
  await expectFiles();
  await expect(startLocalServer(newOnly, {})).rejects.toThrow('OLD_DATA_KEYS');

  expect(await rekeyFiles(contextOf(tool))).toEqual({ rekeyed: 2, unchanged: 1, lost: [] });
  await restart(newOnly);
  await inbox.nextMail(email, /Late/);
  await expect(startLocalServer(env, {})).rejects.toThrow('DATA_KEY');
});
