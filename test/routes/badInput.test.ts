import { afterAll, expect, test } from 'vitest';
import { refusalBodySchema } from '@shared/api/refusal';
import { agencySalaryRoutes } from '@shared/pay/salaries/agencyRoutes';
import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { MOVEMENT, newOwner } from '../../dev/fixtures/owner';
import { noteShift, SALARY } from '../../dev/fixtures/pay';
import {
  callRightly,
  nameOf,
  probeFor,
  READS,
  rightfulCaller,
  ROUTES,
} from '../../dev/fixtures/probes';
import { POSITION } from '../../dev/fixtures/validInputs';
import { answerOf } from '../../dev/fixtures/replies';
import { weekOf } from '../../dev/fixtures/week';
import { newRef, putProposal } from '../../dev/fixtures/workers';
import { startDeployment } from '../support/deployment';
import { spoilersFor } from './badRequests';

const server = await startDeployment();
afterAll(server.stop);
const reader = await newOwner(server);

test.concurrent.for(ROUTES.map((route) => [nameOf(route), route]))(
  '%s answers bad input with a refusal, never a failure',
  // One route may take hundreds of requests, and the CV builder writes a PDF for many of them.
  { timeout: 240_000 },
  async ([, route], { expect }) => {
    async function prepare() {
      const owner = route.method === 'GET' ? reader : await newOwner(server);
      return { caller: rightfulCaller(route, owner), input: await probeFor(route, owner) };
    }

    let { caller, input } = await prepare();
    for (const spoil of spoilersFor(route)) {
      const { path, headers, body } = spoil(input);
      const { status, text } = await answerOf(
        fetch(server.url + path, {
          method: route.method,
          headers: { authorization: `Bearer ${caller.bearer}`, ...headers },
          body,
        }),
      );
      const sent = `${status} for ${path.slice(0, 200)} ${String(body).slice(0, 600)}`;
      expect.soft(status, sent).toBeLessThan(500);
      // A page tells its reader that there is nothing there.
      if (status === 404 && route.produces === 'text/html') continue;
      if (status >= 400)
        expect(JSON.parse(text), sent).toEqual(expect.schemaMatching(refusalBodySchema));
      // What was taken may not be done twice, and that refusal would hide the next fault.
      else if (route.method === 'POST') ({ caller, input } = await prepare());
    }
    const { status, text } = await answerOf(caller.fetch(route, input));
    expect(status, text).toBeLessThan(500);
  },
);

test('records that span three centuries, at the highest figures, break no read', async () => {
  const owner = await newOwner(server);
  await owner.furnish();
  const { workerRef } = owner;
  const [from, to] = ['1900-01-01', '2199-12-31'];
  const put = (route, body, ref = newRef('R')) =>
    server.agency.call(route, { params: { workerRef, ref }, body });

  const terms = { startAt: `${from}T12:00:00Z`, endAt: to, hourlyRateCents: 100_000 };
  await put(agencyAssignmentRoutes.put, { ...(await owner.record('assignments')), ...terms }, 'A');
  const { ref } = await owner.record('proposals');
  await putProposal(server, workerRef, { ...terms, ref, startDate: from, endDate: to });
  await owner.call(availabilityRoutes.add, { body: { kind: 'unavailable', from, to } });
  await owner.call(leaveRoutes.request, { body: { type: 'paid', from: '2028-01-01', to } });
  for (const monday of [from, '2199-12-23']) {
    await noteShift(owner, monday);
    const week = weekOf(monday, Array(7).fill(24), terms.hourlyRateCents);
    await put(agencyStatementRoutes.put, { assignmentRef: 'A', ...week });
    await put(agencySalaryRoutes.put, { ...SALARY, periodFrom: monday, periodTo: monday });
  }
  // Together they pass what an integer column holds.
  for (let count = 0; count < 22; count += 1) {
    await put(agencySavingsRoutes.put, { ...MOVEMENT, amountCents: 1e8 });
    await put(agencySalaryRoutes.put, { ...SALARY, grossCents: 1e8, netCents: 1e8 });
  }

  for (const route of READS) {
    expect.soft((await callRightly(route, owner)).status, nameOf(route)).toBe(200);
  }
});

test('after all of that, the debug log names routes, and nothing personal', async () => {
  for (const route of READS) await callRightly(route, reader);
  expect(server.log()).toContain('"route":"/v1/offers","statusCode":200');
  expect(server.secretsInLog(POSITION.lat, 'soudeur', 'Diallo', reader.workerRef)).toEqual([]);
});
