import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { MIMES } from '@shared/platform/files/file';
import { MEGABYTE, QUOTA_BYTES } from '@shared/platform/files/rules';
import { DAY_MS, HOUR_MS } from '@shared/time';
import { addCv, makePdf, uploadFile } from '../../../../dev/fixtures/files';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { transact } from '../../platform/context';
import { attachAgencyFile } from './attach';
import { storeFile } from './files';
import { sweepFilesJob } from './sweep';
import { files } from './tables';

const server = await serverForSuite();
const pdf = await makePdf();
const pdfOfSize = (bytes: number) => Buffer.concat([pdf], bytes);
const isOnDisk = ({ storageKey }: { storageKey: string }) =>
  server
    .ctx()
    .files.read(storageKey)
    .then(
      (stream) => Boolean(stream.destroy()),
      () => false,
    );

const UPLOAD_URL = `${server.url}/v1/files?purpose=document`;
const FORM_TYPE = 'multipart/form-data; boundary=b';
const partNamed = (name: string) =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n`;

test('an upload is typed by its content, encrypted on disk, and read by its owner alone', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const params = await owner.call(fileRoutes.upload, {
    query: { purpose: 'cv' },
    file: { name: 'CV%20Zo%C3%A9.png', type: MIMES.png, content: pdf },
  });
  expect(params).toMatchObject({ fileName: 'CV Zoé.pdf', mime: MIMES.pdf, sizeBytes: pdf.length });
  expect((await buffer(await server.ctx().files.read(params.storageKey))).includes('%PDF')).toBe(
    false,
  );

  const answer = await owner.fetch(fileRoutes.download, { params });
  expect(answer.headers.get('content-type')).toBe(MIMES.pdf);
  expect(Buffer.from(await answer.arrayBuffer())).toEqual(pdf);
  expect((await server.stranger.fetch(fileRoutes.download, { params })).status).toBe(401);
  expect((await other.fetch(fileRoutes.download, { params })).status).toBe(404);
  expect((await server.agency.fetch(agencyFileRoutes.download, { params })).status).toBe(404);
  await expect(other.call(cvRoutes.create, { body: params })).rejects.toMatchObject({
    status: 404,
  });
});

test('the agency’s PDF reaches its worker byte for byte, once it is attached', async () => {
  const [worker, other] = [await server.signUpWorker(), await server.signUpWorker()];
  const params = await uploadFile(server.agency, 'agency', pdf);
  expect((await worker.fetch(fileRoutes.download, { params })).status).toBe(404);

  await attachAgencyFile(server.ctx(), { ...params, field: 'pdfKey' }, worker.workerRef);
  const answer = await worker.fetch(fileRoutes.download, { params });
  expect(Buffer.from(await answer.arrayBuffer())).toEqual(pdf);
  expect((await other.fetch(fileRoutes.download, { params })).status).toBe(404);
  expect((await server.agency.fetch(agencyFileRoutes.download, { params })).status).toBe(200);
});

test.each([
  ['cv', 5],
  ['document', 10],
] as const)('a %s is not empty, and at most %i MB', async (purpose, megabytes) => {
  const user = await server.signUp();
  const send = (bytes: number) => uploadFile(user, purpose, pdfOfSize(bytes));
  const limit = megabytes * MEGABYTE;
  expect((await send(limit)).sizeBytes).toBe(limit);
  await expect(send(0)).rejects.toMatchObject({ code: 'file_empty', field: 'file' });
  for (const bytes of [limit + 1, 3 * limit]) {
    await expect(send(bytes)).rejects.toMatchObject({
      status: 413,
      code: 'file_too_large',
      values: { megabytes },
    });
  }
});

test('a 1 GB body is refused, then cut off long before its end', async () => {
  const { token } = await server.signUp();
  const { hostname, port, pathname, search } = new URL(UPLOAD_URL);
  let megabytes = 0;
  async function* request() {
    yield `POST ${pathname}${search} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${token}\r\n`;
    yield `Content-Type: ${FORM_TYPE}\r\nContent-Length: ${1024 * MEGABYTE}\r\n\r\n${partNamed('file')}`;
    for (const chunk = Buffer.alloc(MEGABYTE); megabytes < 1024; megabytes++) yield chunk;
  }
  // An HTTP client would stop by itself once it is answered.
  const socket = connect(Number(port), hostname);
  let answer = '';
  Readable.from(request())
    .pipe(socket)
    .on('data', (chunk) => (answer += chunk));
  await new Promise((resolve) => socket.on('error', resolve).on('close', resolve));

  expect(answer).toContain('file_too_large');
  expect(megabytes).toBeLessThan(150);
});

test.each([
  ['JSON', 'application/json', '{}'],
  ['a form with no boundary', 'multipart/form-data', 'x'],
  ['an empty form', FORM_TYPE, '--b--'],
  ['another field', FORM_TYPE, `${partNamed('cv')}%PDF\r\n--b--`],
  ['a form that stops short', FORM_TYPE, `${partNamed('file')}%PDF-1.7`],
])('%s is a 400', async (_, type, body) => {
  const { token } = await server.signUp();
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const answer = await fetch(UPLOAD_URL, { method: 'POST', headers, body });
  expect([answer.status, await answer.json()]).toMatchObject([400, { field: 'file' }]);
});

test('simultaneous uploads cannot pass the quota, and deleting makes room', async () => {
  const user = await server.signUp();
  const cv = await addCv(user);
  await server.db
    .update(files)
    .set({ sizeBytes: QUOTA_BYTES - 2 * pdf.length })
    .where(eq(files.storageKey, cv.storageKey));
  expect(await race(20, () => uploadFile(user, 'document', pdf))).toEqual({
    ok: 2,
    storage_full: 18,
  });

  await user.call(cvRoutes.remove, { params: cv });
  await expect(uploadFile(user, 'document')).resolves.toHaveProperty('storageKey');
});

test('a user may try 120 uploads an hour, refused ones included', async () => {
  const user = await server.signUp();
  expect(await race(121, () => uploadFile(user, 'cv', pdfOfSize(0)))).toEqual({
    file_empty: 120,
    too_many_requests: 1,
  });
});

test('the sweep erases what was never committed or never attached, and nothing else', async () => {
  const user = await server.signUp();
  const [attached, loose] = [await addCv(user), await uploadFile(user, 'cv')];
  const rolledBack = await transact(server.ctx(), async (ctx) => {
    throw await storeFile(
      ctx,
      { purpose: 'agency', fileName: 'a.pdf', mime: MIMES.pdf, profileId: null },
      pdf,
    );
  }).catch((file) => file);

  async function keptAfter(ms: number) {
    server.clock.advance(ms);
    await sweepFilesJob.run(server.ctx(), {});
    await server.settle();
    return Promise.all([attached, loose, rolledBack].map(isOnDisk));
  }
  expect(await keptAfter(0)).toEqual([true, true, true]);
  expect(await keptAfter(2 * HOUR_MS)).toEqual([true, true, false]);
  expect(await keptAfter(DAY_MS)).toEqual([true, false, false]);
  await expect(user.call(cvRoutes.create, { body: loose })).rejects.toMatchObject({
    code: 'not_found',
    field: 'storageKey',
  });

  // As after restoring an older database.
  await server.db.delete(files).where(eq(files.storageKey, attached.storageKey));
  expect(await keptAfter(DAY_MS)).toEqual([true, false, false]);
});
