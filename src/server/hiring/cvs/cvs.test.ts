import { expect, test } from 'vitest';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { addCv, uploadFile } from '../../../../dev/fixtures/files';
import type { TestUser } from '../../../../dev/fixtures/people';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const cvsOf = async (user: TestUser) => (await user.call(cvRoutes.list)).items;
const defaultsOf = async (user: TestUser) =>
  (await cvsOf(user)).filter((cv) => cv.isDefault).map((cv) => cv.fileName);

test('there is always one default CV: the first, the chosen one, then the latest left', async () => {
  const user = await server.signUp();
  await addCv(user, 'a.pdf');
  const params = await addCv(user, 'b.pdf');
  await addCv(user, 'c.pdf');
  expect(await defaultsOf(user)).toEqual(['a.pdf']);

  await user.call(cvRoutes.update, { params, body: { isDefault: true } });
  await user.call(cvRoutes.update, { params, body: { fileName: 'Cariste' } });
  expect(await defaultsOf(user)).toEqual(['Cariste.pdf']);

  await user.call(cvRoutes.remove, { params });
  expect(await defaultsOf(user)).toEqual(['c.pdf']);
  await server.settle();
  await expect(server.ctx().files.read(params.storageKey)).rejects.toThrow('ENOENT');
});

test('a CV downloads under the name that the list shows', async () => {
  const user = await server.signUp();
  await addCv(user, 'scan.pdf');
  const params = await addCv(user, 'Scan.pdf');
  const disposition = async () =>
    (await user.fetch(fileRoutes.download, { params })).headers.get('content-disposition');
  expect(await disposition()).toContain('Scan (2).pdf');

  await user.call(cvRoutes.update, { params, body: { fileName: 'Cariste' } });
  expect(await disposition()).toContain('Cariste.pdf');
});

test('twenty simultaneous requests make neither a sixth CV nor a second default', async () => {
  const user = await server.signUp();
  const uploads = await Promise.all(Array.from({ length: 20 }, () => uploadFile(user, 'cv')));
  expect(await race(20, (index) => user.call(cvRoutes.create, { body: uploads[index]! }))).toEqual({
    ok: 5,
    cv_limit: 15,
  });
  expect(await defaultsOf(user)).toHaveLength(1);

  const cvs = await cvsOf(user);
  const choose = (index: number) =>
    user.call(cvRoutes.update, { params: cvs[index % 5]!, body: { isDefault: true } });
  expect(await race(20, choose)).toEqual({ ok: 20 });
  expect(await defaultsOf(user)).toHaveLength(1);
});

test('with no idempotency key, one upload makes one CV, and never brings it back', async () => {
  const user = await server.signUp();
  const body = await uploadFile(user, 'cv');
  expect(await race(20, () => user.call(cvRoutes.create, { body }))).toEqual({ ok: 20 });
  const cvs = await cvsOf(user);
  expect(cvs).toHaveLength(1);

  await user.call(cvRoutes.remove, { params: cvs[0]! });
  await expect(user.call(cvRoutes.create, { body })).rejects.toMatchObject({
    code: 'file_removed',
  });
});

test('a file sent for another purpose, with its higher limit, cannot become a CV', async () => {
  const user = await server.signUp();
  const body = await uploadFile(user, 'document');
  await expect(user.call(cvRoutes.create, { body })).rejects.toMatchObject({ status: 404 });
});

test('someone else’s CV is a 404', async () => {
  const params = await addCv(await server.signUp());
  const other = await server.signUp();
  expect((await other.fetch(cvRoutes.update, { params, body: { fileName: 'x' } })).status).toBe(
    404,
  );
  expect((await other.fetch(cvRoutes.remove, { params })).status).toBe(404);
});
