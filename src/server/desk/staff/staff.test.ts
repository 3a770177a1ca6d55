import { expect, test } from 'vitest';
import { HOUR_MS, shiftInstant } from '@shared/time';
import { deskClient } from '../../../../dev/deskClient';
import { otherThan } from '../../../../dev/fixtures/contracts';
import { newColleague } from '../../../../dev/fixtures/desk';
import { newEmail } from '../../../../dev/fixtures/people';
import { serverForSuite } from '../../../../test/support/suite';
import { agencyProgram } from '../../cli/program';

const server = await serverForSuite();
const staff = (...args: string[]) =>
  agencyProgram((work) => work(server.ctx())).parseAsync(['staff', ...args], { from: 'user' });

test('the desk is a 404 for as long as it has no staff', async () => {
  const stranger = deskClient(server.url);
  expect((await stranger.get('/desk')).status).toBe(404);
  expect((await stranger.post('/desk/sign-in', { email: newEmail() })).status).toBe(404);
  await staff('add', 'Lea@Agence.example', '--role', 'recruiter');
  expect(await stranger.get('/desk')).toMatchObject({ status: 200, path: '/desk/sign-in' });
  await staff('remove', 'lea@agence.example');
  expect((await stranger.get('/desk')).status).toBe(404);
  await expect(staff('remove', 'lea@agence.example')).rejects.toThrow('No member of staff');
});

test('three wrong codes lock the right one, and no answer says who is staff', async () => {
  const { email: colleague } = await newColleague(server, 'payroll');
  const outsider = newEmail();
  const said = [];
  for (const email of [colleague, outsider]) {
    const client = deskClient(server.url);
    const page = await client.post('/desk/sign-in', { email });
    const right = email === colleague ? await server.nextCode(email) : '123456';
    const texts = [page.text()];
    for (const code of [...Array(3).fill(otherThan(right)), right])
      texts.push((await client.submit(page, '/code', { code })).text());
    said.push(texts.map((text) => text.replace(email, '')));
  }
  expect(said[0].at(-1)).toContain('locked after three tries');
  expect(said[1]).toEqual(said[0]);
  await server.settle();
  expect(server.mails.filter(({ to }) => to === outsider)).toEqual([]);
});

test('a sign-in ends on signing out, and after a working day', async () => {
  const [leaving, staying] = [
    await newColleague(server, 'admin'),
    await newColleague(server, 'admin'),
  ];
  const token = leaving.cookies.get('jalon_desk');
  await leaving.post('/desk/sign-out');
  leaving.cookies.set('jalon_desk', token);
  expect((await leaving.get('/desk')).path).toBe('/desk/sign-in');

  expect((await staying.get('/desk')).path).toBe('/desk');
  server.clock.set(shiftInstant(server.ctx().now, 12 * HOUR_MS));
  expect((await staying.get('/desk')).path).toBe('/desk/sign-in');
});

test('a new role counts at once, and an admin always remains', async () => {
  const [one, other] = [
    await newColleague(server, 'admin'),
    await newColleague(server, 'recruiter'),
  ];
  expect((await one.post('/desk/staff/removal', { email: one.email })).status).toBe(409);
  await one.post('/desk/staff', { email: other.email, role: 'admin' });
  expect((await other.get('/desk/staff')).status).toBe(200);

  await Promise.all([
    one.post('/desk/staff/removal', { email: other.email }),
    other.post('/desk/staff/removal', { email: one.email }),
  ]);
  const paths = [(await one.get('/desk')).path, (await other.get('/desk')).path];
  expect(paths.sort()).toEqual(['/desk', '/desk/sign-in']);
});
