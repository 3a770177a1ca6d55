import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fileRoutes } from '@shared/identity/files/routes';
import { MEGABYTE } from '@shared/platform/files/rules';
import { addCv, makePdf, uploadFile } from '../../dev/fixtures/files';
import { startLocalServer } from '../../dev/server';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
const large = Buffer.concat([await makePdf()], 10 * MEGABYTE);
const owner = await server.signUp();
const FILE = `/v1/files/${(await uploadFile(owner, 'document', large)).storageKey}`;
const authorization = `Bearer ${owner.token}`;

/** Gives the answer, none of which is read until the test does so. */
async function startReading(path: string, url = server.url) {
  const sent = request(url + path, { headers: { authorization }, agent: false }).end();
  onTestFinished(() => void sent.destroy());
  return (await once(sent, 'response'))[0];
}

test('a download that shows no progress for longer than any other call may is not cut', async () => {
  const { http, url } = await startLocalServer(server.env, {});
  onTestFinished(() => http.close());
  http.server.timeout = 2000;

  const answer = await startReading(FILE, url);
  // Node lets a first silence pass if part of a write has left.
  await setTimeout(4500);
  expect(answer.headers['content-length']).toBe(String(large.length));
  expect((await buffer(answer)).equals(large)).toBe(true);
});

test.each([FILE, '/v1/me/export'].map((path) => [path.split('/')[2], path]))(
  'a transfer from /v1/%s that is given up closes its file and frees its place',
  async (_, path) => {
    const { files, lanes } = server.ctx();
    const lane = path === FILE ? lanes.downloads : lanes.archives;
    const left = vi.fn();
    const spies = [vi.spyOn(files, 'read'), vi.spyOn(lane, 'enter').mockResolvedValue(left)];
    onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
    const closed = () => spies[0].mock.settledResults.map(({ value }) => value?.closed);

    const answer = await startReading(path);
    // Checked through once, and now read no faster than it is sent.
    await expect.poll(closed).toEqual([true, false]);
    expect(left).not.toHaveBeenCalled();

    answer.destroy();
    await expect.poll(closed).toEqual([true, true]);
    await expect.poll(() => left).toHaveBeenCalled();
  },
);

test('a download whose caller left before it could start frees its place', async () => {
  const left = vi.fn();
  const sent = request(server.url + FILE, { headers: { authorization } }).end();
  vi.spyOn(server.ctx().lanes.downloads, 'enter').mockImplementationOnce(async () => {
    await once(sent.destroy(), 'error');
    await fetch(`${server.url}/health`);
    return left;
  });
  await expect.poll(() => left).toHaveBeenCalled();
});

test('an account with fifty downloads under way gets a 429, and others their files', async () => {
  const { downloads } = server.ctx().lanes;
  for (let count = 0; count < 50; count += 1)
    onTestFinished(await downloads.enter(owner.profile.id));
  expect((await startReading(FILE)).statusCode).toBe(429);

  const other = await server.signUp();
  expect((await other.fetch(fileRoutes.download, { params: await addCv(other) })).status).toBe(200);
});

test('uploads that have stalled halfway hold up no other', async () => {
  const headers = { authorization, 'content-type': 'multipart/form-data; boundary=b' };
  for (let count = 0; count < 10; count += 1) {
    const sent = request(`${server.url}/v1/files?purpose=document`, { method: 'POST', headers });
    onTestFinished(() => void sent.on('error', () => undefined).destroy());
    sent.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    await new Promise((resolve) => sent.write(large.subarray(0, MEGABYTE), resolve));
  }
  await expect(uploadFile(owner, 'document')).resolves.toHaveProperty('storageKey');
});
