import { profiles } from '@server/accounts/tables';
import { issueToken } from '@server/accounts/tokens';
import { only } from '@server/db/rows';
import { unsubscribeUrlOf } from '@server/notifications/links';
import { advanceRoutes } from '@shared/advances/routes';
import { agencyAllowanceRoutes } from '@shared/allowances/routes';
import type { Route } from '@shared/api/route';
import { availabilityRoutes } from '@shared/availability/routes';
import { leaveRoutes } from '@shared/leave/routes';
import { savedOfferRoutes } from '@shared/offers/routes';
import { payRoutes } from '@shared/pay/routes';
import { agencySalaryRoutes } from '@shared/salaries/routes';
import { agencySavingsRoutes } from '@shared/savings/routes';
import { agencyStatementRoutes } from '@shared/statements/routes';
import { DEFAULT_TIME_ZONE } from '@shared/time';
import { agencyWorkerRoutes } from '@shared/workers/routes';
import { createClient } from '../../dev/client';
import { addAlert } from '../support/alerts';
import { applyTo } from '../support/applications';
import { putContract, putVaultItem } from '../support/contracts';
import { addCv, addDocument, uploadFile } from '../support/files';
import { publishOffer } from '../support/offers';
import { noteShift, SALARY } from '../support/pay';
import { weekOf } from '../support/payroll';
import { newEmail, type TestUser } from '../support/people';
import type { TestServer } from '../support/server';
import { newRef, putAssignment, putProposal } from '../support/workers';

export const WORKER = { firstName: 'Awa', lastName: 'Diallo', advanceCeilingCents: 30_000 };
export const WEEK = { assignmentRef: 'A', ...weekOf('2027-01-04', [8, 8, 8, 8, 7]) };
export const ALLOWANCE = { assignmentRef: 'A', amountCents: 5200 };
export const MOVEMENT = { date: '2027-01-04', minutes: 60, amountCents: 1300, label: 'Prime' };
export const SICK_LEAVE = { type: 'sick', from: '2027-05-03', to: '2027-05-05' } as const;
export const AWAY = { kind: 'unavailable', from: '2027-06-01', to: '2027-06-05' } as const;

/** Hundreds are needed, so they skip the code in the mail. */
export async function newAccount(server: TestServer) {
  const ctx = server.ctx();
  const dates = { timeZone: DEFAULT_TIME_ZONE, createdAt: ctx.now, lastSeenAt: ctx.now };
  const profile = only(
    await ctx.db
      .insert(profiles)
      .values({ email: newEmail(), firstName: 'Awa', lastName: 'Diallo', language: 'en', ...dates })
      .returning(),
  );
  const token = await issueToken(ctx, profile.id);
  return { ...createClient(server.url, token), token, profile, email: profile.email };
}

export async function newWorker(server: TestServer, workerRef = newRef('W')) {
  const user = await newAccount(server);
  const params = { workerRef };
  await server.agency.call(agencyWorkerRoutes.put, { params, body: WORKER });
  const body = { profileId: user.profile.id, email: user.email };
  await server.agency.call(agencyWorkerRoutes.link, { params, body });
  return { ...user, workerRef };
}

export const newOwner = async (server: TestServer, workerRef?: string) =>
  ownerFrom(server, await newWorker(server, workerRef));

/** A worker whose records are made when first asked for, by the name that they have in paths. */
export function ownerFrom(server: TestServer, user: TestUser & { workerRef: string }) {
  const { workerRef } = user;
  const put = (route: Route, body: object) =>
    server.agency.call(route, { params: { workerRef, ref: newRef('R') }, body });
  const onAssignment = (make: () => Promise<unknown>) => () => record('assignments').then(make);

  const makers: Record<string, () => Promise<unknown>> = {
    'activity-statements': onAssignment(() => put(agencyStatementRoutes.put, WEEK)),
    advances: () => user.call(advanceRoutes.request, { body: { amountCents: 5000 } }),
    alerts: () => addAlert(user, { keywords: 'ébéniste' }),
    allowances: onAssignment(() => put(agencyAllowanceRoutes.put, ALLOWANCE)),
    applications: async () => applyTo(user, (await record('offers')).id),
    assignments: () =>
      putAssignment(server, workerRef, { ref: 'A', checklist: [{ label: 'Badge' }] }),
    availability: () => user.call(availabilityRoutes.add, { body: AWAY }),
    contracts: onAssignment(() => putContract(server, workerRef, { assignmentRef: 'A' })),
    cvs: () => addCv(user),
    declarations: () => record('salary-summaries'),
    diary: () => noteShift(user, '2027-01-04'),
    documents: () => addDocument(user, { type: 'identity' }),
    files: () => record('documents'),
    'leave-requests': async () => {
      const { storageKey: attachmentKey } = await uploadFile(user, 'leave');
      return user.call(leaveRoutes.request, { body: { ...SICK_LEAVE, attachmentKey } });
    },
    offers: () => publishOffer(server),
    'pay-queries': async () => {
      const { id: salaryId } = await record('salary-summaries');
      return user.call(payRoutes.sendQuery, { body: { salaryId, message: 'Il manque 2 h.' } });
    },
    proposals: () => putProposal(server, workerRef),
    'salary-summaries': () => put(agencySalaryRoutes.put, SALARY),
    'saved-offers': async () => {
      const offer = await record('offers');
      await user.call(savedOfferRoutes.save, { params: offer });
      return offer;
    },
    'time-savings-movements': () => put(agencySavingsRoutes.put, MOVEMENT),
    unsubscribe: async () => {
      const url = unsubscribeUrlOf(server.ctx(), user.profile, 'pay');
      const [profileId, topic, signature] = url.split('/').slice(-3);
      return { profileId, topic, signature };
    },
    'vault-archives': async () => ({ year: (await record('vault-items')).period?.slice(0, 4) }),
    'vault-items': () => putVaultItem(server, workerRef),
    workers: async () => ({ workerRef }),
  };

  const made: Record<string, Promise<unknown>> = {};
  function record(kind: string) {
    const make = makers[kind];
    if (!make) throw new Error(`The owner has no "${kind}". Add it to ownerFrom.`);
    return (made[kind] ??= make()) as Promise<Record<string, string> & { id: string }>;
  }
  const furnish = (kinds = Object.keys(makers)) => Promise.all(kinds.map(record));
  return { ...user, server, record, furnish };
}

export type Owner = Awaited<ReturnType<typeof newOwner>>;
