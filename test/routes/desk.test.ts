import { expect, test } from 'vitest';
import { DESK_ROUTES } from '@server/desk/routes';
import { DOMAINS } from '@server/domains';
import { removeStaff } from '@server/identity/staff/staff';
import { actsAs } from '@shared/identity/staff/role';
import { fillPath } from '@shared/paths';
import { deskClient } from '../../dev/deskClient';
import { newColleague, workerWhoAsksEverything } from '../../dev/fixtures/desk';
import { everyRow } from '../support/rows';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const { worker, offerId, ids, contractId, payslipId } = await workerWhoAsksEverything(server);
const [recruiter, payroll, admin, removed] = await Promise.all(
  ['recruiter', 'payroll', 'admin', 'admin'].map((role) => newColleague(server, role)),
);
const keptToken = /name="_csrf"\s+value="(.*?)"/.exec((await removed.get('/desk')).html)[1];
await removeStaff(server.ctx(), removed.email);
await server.settle();

const nameOf = ({ method, path }) => `${method} ${path}`;
const rows = () =>
  everyRow(server.db, [worker.profile.id, worker.workerRef, offerId, admin.email].join('|'));

/** Someone who shows a secret of the API's, both as a bearer and as the desk's cookie. */
function showing(secret: string) {
  const client = deskClient(server.url, { authorization: `Bearer ${secret}` });
  client.cookies.set('jalon_desk', secret);
  return client;
}

function call(client, { method, path, takesFiles }, extra = {}) {
  const [kind, id] = {
    queue: ['documents', ids.documents],
    files: ['', ids.documents],
    signatures: ['contracts', contractId],
    offers: ['', offerId],
  }[path.split('/')[2]] ?? ['', worker.profile.id];
  const ref = { vault: 'V', contracts: 'C' }[path.split('/')[4]] ?? 'A';
  const address = fillPath(path, {
    workerRef: worker.workerRef,
    kind,
    id,
    ref,
    shelf: 'documents',
    choice: 'validate',
  });
  if (method === 'GET') return client.get(address);
  const values = {
    email: admin.email,
    role: 'recruiter',
    reason: 'Non',
    requestedOn: '2027-01-11',
    firstName: 'A',
    lastName: 'B',
  };
  return client.post(`${address}?shown=${server.ctx().now}`, {
    ...values,
    ...extra,
    ...(takesFiles && { file: new File(['a'], 'a.pdf') }),
  });
}

test('only these routes are open to anyone, or closed to a recruiter', () => {
  const needing = (wanted) => DESK_ROUTES.filter(({ role }) => role === wanted).map(nameOf);
  expect(needing('anyone')).toEqual([
    'GET /desk/sign-in',
    'POST /desk/sign-in',
    'POST /desk/sign-in/code',
  ]);
  expect(needing('payroll')).toEqual([
    'GET /desk/new-worker',
    'POST /desk/new-worker',
    'POST /desk/workers/:workerRef',
    'GET /desk/workers/:workerRef/vault/:ref/retraction',
    'POST /desk/workers/:workerRef/vault/:ref/retraction',
  ]);
  expect(needing('admin')).toEqual([
    'POST /desk/workers/:workerRef/email',
    'GET /desk/workers/:workerRef/link',
    'POST /desk/workers/:workerRef/link',
    'POST /desk/workers/:workerRef/unlink',
    'GET /desk/accounts',
    'POST /desk/accounts/:id/email',
    'POST /desk/accounts/:id/export',
    'POST /desk/accounts/:id/erasure',
    'GET /desk/staff',
    'POST /desk/staff',
    'POST /desk/staff/removal',
    'GET /desk/log',
    'GET /desk/log.xlsx',
  ]);
});

test.each(
  DESK_ROUTES.filter(({ role }) => role !== 'anyone').map((route) => [nameOf(route), route]),
)('%s shows the wrong people nothing, and lets them change nothing', async (_name, route) => {
  await server.settle();
  const before = await rows();
  const outsiders = {
    stranger: deskClient(server.url),
    user: showing(worker.token),
    key: showing(server.agency.bearer),
    removed,
  };
  for (const [who, client] of Object.entries(outsiders)) {
    const answer = await call(client, route, who === 'removed' ? { _csrf: keptToken } : {});
    expect(answer, who).toMatchObject(
      route.method === 'GET' ? { path: '/desk/sign-in' } : { status: 401 },
    );
    expect(answer.html, who).not.toContain('Durand');
  }
  for (const [role, client] of Object.entries({ recruiter, payroll })) {
    if (actsAs({ role }, route.role)) continue;
    const answer = await call(client, route);
    expect(answer.status, role).toBe(403);
    expect(answer.text(), role).toBe(
      'That cannot be done Your role gives no access to this. Ask an admin. Back to the desk',
    );
  }
  for (const _csrf of route.method === 'POST' ? ['', keptToken] : []) {
    expect((await call(admin, route, { _csrf })).status, 'a forged form').toBe(403);
  }
  expect(await rows()).toEqual(before);
});

test('a recruiter has no way to payslips, bank details, sick notes or pay, and payroll has', async () => {
  const closed = [
    'bank-details',
    'sick-leave',
    'advances',
    'allowances',
    'disputes',
    'pay-queries',
  ];
  const files = [
    `/desk/files/vault/${payslipId}`,
    `/desk/files/documents/${ids['bank-details']}`,
    `/desk/files/leave/${ids['sick-leave']}`,
    ...closed.slice(0, 2).map((kind) => `/desk/queue/${kind}/${ids[kind]}/file`),
  ];
  const pages = closed.flatMap((kind) => [
    `/desk?kind=${kind}`,
    `/desk/queue.xlsx?kind=${kind}`,
    `/desk/queue/${kind}/${ids[kind]}`,
  ]);
  for (const path of [...files, ...pages]) {
    expect([(await recruiter.get(path)).status, (await payroll.get(path)).status], path).toEqual([
      403, 200,
    ]);
  }

  // Under the name of a kind that is theirs, the same ids lead nowhere.
  for (const { name, role } of DOMAINS.flatMap(({ queue = [] }) => queue)) {
    for (const [id, choice] of [
      [ids['bank-details'], 'validate'],
      [ids['sick-leave'], 'approve'],
    ]) {
      const item = `/desk/queue/${name}/${id}`;
      const statuses = [
        (await recruiter.get(`${item}/file`)).status,
        (await recruiter.post(`${item}/${choice}?shown=${server.ctx().now}`)).status,
      ];
      expect(statuses, item).toEqual(role === 'recruiter' ? [404, 409] : [403, 403]);
    }
  }
  for (const path of [
    '/desk',
    `/desk/workers/${worker.workerRef}`,
    `/desk/accounts/${worker.profile.id}`,
  ]) {
    expect((await recruiter.get(path)).text(), path).not.toMatch(/sick|payslip|123\.45|490\.78/i);
    expect((await payroll.get(path)).text(), path).toMatch(/Sick leave.*490\.78/);
  }
});

test('pages run no script, and a user’s file only ever downloads, which is logged', async () => {
  const { headers } = await recruiter.get('/desk');
  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none';style-src 'sha256-.*frame-ancestors 'none'/,
  );
  expect(headers.get('cache-control')).toBe('no-store');

  const file = await recruiter.get(`/desk/queue/applications/${ids.applications}/file`);
  expect(Object.fromEntries(file.headers)).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none';sandbox",
    'x-content-type-options': 'nosniff',
  });
  expect((await admin.get('/desk/log')).text()).toContain(
    `${recruiter.email} Opened a file: Application`,
  );
});

test('no odd value in an address, a filter or a form makes the server fail', async () => {
  const filters = 'kind branch cursor q day certificate worker email since'.split(' ');
  const names = [...filters, 'ref', 'id', 'reason', 'title', 'firstName', 'lastName'];
  for (const odd of ['\0', '%_\\[(', '2027-02-31', '__proto__', 'é'.repeat(120)]) {
    const values = Object.fromEntries(names.map((name) => [name, odd]));
    for (const route of DESK_ROUTES.filter(({ path }) => !path.includes('/sign-'))) {
      const address = route.path.replace(/:\w+/g, () => encodeURIComponent(odd));
      const isList = route.method === 'GET' && address === route.path && !address.endsWith('.xlsx');
      const queries = isList
        ? filters.map((name) => `?${new URLSearchParams({ [name]: odd })}`)
        : [''];
      const answers = await Promise.all(
        queries.map((query) =>
          route.method === 'GET' ? admin.get(address + query) : admin.post(address, values),
        ),
      );
      expect(answers.filter(({ status }) => status >= 500).map(({ path }) => path)).toEqual([]);
    }
  }
}, 120_000);
