import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { pathOf } from '@shared/api/route';
import { DAY_MS, shiftInstant } from '@shared/time';
import { putContract, putVaultItem, signingCode } from '../../dev/fixtures/contracts';
import { addCv } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { ALLOWANCE, MOVEMENT, WEEK, type Owner } from '../../dev/fixtures/owner';
import { noteShift, SALARY } from '../../dev/fixtures/pay';
import { weekOf } from '../../dev/fixtures/week';
import { putAssignment, putProposal } from '../../dev/fixtures/workers';
import { sendCall, type KeptCall } from '../../dev/kept';
import type { TestServer } from '../../dev/testServer';

/** From now on, notes each PUT of the agency's client. */
export function notePuts({ agency }: TestServer): KeptCall[] {
  const puts: KeptCall[] = [];
  const { call, bearer } = agency;
  agency.call = (route, input) => {
    const { params, body } = (input ?? {}) as { params?: Record<string, unknown>; body?: unknown };
    if (route.method === 'PUT')
      puts.push({ method: 'PUT', path: pathOf(route, params), bearer, body });
    return call(route, input);
  };
  return puts;
}

/** One record of every kind as it is first made, and a second one that has been acted on. */
export async function makeRecords(owner: Owner, puts: KeptCall[]): Promise<void> {
  const { server, workerRef } = owner;
  const ofWorker = `/agency/v1/workers/${workerRef}`;

  async function send(method: string, path: string, body?: object): Promise<{ id: string }> {
    const ofAgency = path.startsWith('/agency');
    const call = { method, path, bearer: (ofAgency ? server.agency : owner).bearer, body };
    const response = await sendCall(server.url, call, { 'idempotency-key': randomUUID() });
    const text = await response.text();
    assert(response.ok, `${method} ${path}: ${text}`);
    if (ofAgency && method === 'PUT') puts.push(call);
    return JSON.parse(text || '{}');
  }

  await owner.furnish();
  await send('POST', '/v1/alerts', { name: 'Soudure', keywords: 'soudeur', frequency: 'daily' });
  await publishOffer(server, { title: 'Soudeuse TIG', contractType: 'CDD', sector: 'industry' });
  await send('DELETE', `/v1/cvs/${(await addCv(owner)).id}`);
  await send('PATCH', '/v1/me/notification-toggles', { documents: false });
  await send('PUT', '/v1/payslip-objection', { objects: true });
  await noteShift(owner, shiftInstant(server.ctx().now, -DAY_MS).slice(0, 10));

  const checklist = [{ label: 'Gants' }, { label: 'Casque' }, { label: 'Gants' }];
  const assignment = await putAssignment(server, workerRef, {
    ref: 'Été "B"',
    checklist,
    payRules: { ifmPercent: 12.5 },
  });
  await send('PATCH', `/v1/assignments/${assignment.id}/checklist`, { label: 'Gants', done: true });
  await putAssignment(server, workerRef, { ref: 'cancelled' });
  await send('POST', `${ofWorker}/assignments/cancelled/cancellation`);

  await send('POST', `/v1/proposals/${(await putProposal(server, workerRef)).id}/acceptance`);
  const contract = await putContract(server, workerRef, { assignmentRef: assignment.ref });
  const code = await signingCode(server, owner, contract.id);
  await send('POST', `/v1/contracts/${contract.id}/signature`, { code });

  const week = {
    assignmentRef: assignment.ref,
    ...weekOf('2026-12-28', [7, 7]),
    hourlyRateCents: 1450,
  };
  const signed = await send('PUT', `${ofWorker}/activity-statements/signed`, week);
  await send('POST', `/v1/activity-statements/${signed.id}/signature`, { version: 1 });
  const disputed = await send('PUT', `${ofWorker}/activity-statements/disputed`, {
    ...WEEK,
    ...weekOf('2026-12-21', [7]),
    hourlyRateCents: null,
  });
  await send('POST', `/v1/activity-statements/${disputed.id}/dispute`, {
    version: 1,
    days: weekOf('2026-12-21', [9]).days,
    comment: 'Lundi, 9 h.',
  });

  const allowance = await send('PUT', `${ofWorker}/allowances/placed`, ALLOWANCE);
  await send('POST', `/v1/allowances/${allowance.id}/choice`, { choice: 'savings' });
  await send('PUT', `${ofWorker}/time-savings-movements/reversed`, MOVEMENT);
  await send('POST', `${ofWorker}/time-savings-movements/reversed/reversal`, { reason: 'Doublon' });
  await putVaultItem(server, workerRef, { ref: 'retracted' });
  await send('POST', `${ofWorker}/vault-items/retracted/retraction`, { reason: 'Mauvais mois' });

  const advance = await owner.record('advances');
  await send('POST', `/agency/v1/advances/${advance.id}/decision`, { status: 'paid' });
  const november = {
    period: '2026-12',
    periodFrom: '2026-11-01',
    periodTo: '2026-11-30',
    paidOn: '2026-12-12',
  };
  await send('PUT', `${ofWorker}/salary-summaries/named`, {
    ...SALARY,
    ...november,
    advanceIds: [advance.id],
  });
}
