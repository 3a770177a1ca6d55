import { unzipSync } from 'fflate';
import { z } from 'zod';
import { ENDPOINTS } from '@server/domains';
import { accountRoutes } from '@shared/accounts/routes';
import { advanceRoutes, agencyAdvanceRoutes } from '@shared/advances/routes';
import { alertRoutes } from '@shared/alerts/routes';
import { agencyAllowanceRoutes, allowanceRoutes } from '@shared/allowances/routes';
import type { Route } from '@shared/api/route';
import { agencyApplicationRoutes, applicationRoutes } from '@shared/applications/routes';
import { agencyAssignmentRoutes, assignmentRoutes } from '@shared/assignments/routes';
import { availabilityRoutes } from '@shared/availability/routes';
import { cityRoutes } from '@shared/cities/routes';
import { agencyContractRoutes, contractRoutes } from '@shared/contracts/routes';
import { cvBuilderRoutes } from '@shared/cvs/builder';
import { cvRoutes } from '@shared/cvs/routes';
import { diaryRoutes } from '@shared/diary/routes';
import { agencyDocumentRoutes, documentRoutes } from '@shared/documents/routes';
import type { FilePurpose } from '@shared/files/file';
import { fileRoutes } from '@shared/files/routes';
import { agencyLeaveRoutes, leaveRoutes } from '@shared/leave/routes';
import { liveRoutes } from '@shared/live/routes';
import { notificationRoutes } from '@shared/notifications/routes';
import { agencyOfferRoutes } from '@shared/offers/routes';
import { agencyPayQueryRoutes, payRoutes } from '@shared/pay/routes';
import { agencyProposalRoutes, proposalRoutes } from '@shared/proposals/routes';
import { agencySalaryRoutes } from '@shared/salaries/routes';
import { agencySavingsRoutes } from '@shared/savings/routes';
import { searchRoutes } from '@shared/search/routes';
import {
  agencyDisputeRoutes,
  agencyStatementRoutes,
  statementRoutes,
} from '@shared/statements/routes';
import { agencyVaultRoutes, vaultRoutes } from '@shared/vault/routes';
import { agencyWorkerRoutes, workerRoutes } from '@shared/workers/routes';
import { signingCode } from '../support/contracts';
import { makePdf, uploadFile } from '../support/files';
import { SALARY } from '../support/pay';
import { newEmail } from '../support/people';
import { newRef } from '../support/workers';
import { ALLOWANCE, AWAY, MOVEMENT, SICK_LEAVE, WEEK, WORKER, type Owner } from './owner';

export const ROUTES: Route[] = [...ENDPOINTS.map(({ route }) => route), liveRoutes.stream];
export const READS = ROUTES.filter(({ method }) => method === 'GET');
export const nameOf = ({ method, path }: Route) => `${method} ${path}`;

export const POSITION = { lat: 45.7578, lng: 4.832 };
export const DISPUTE = { version: 1, days: [{ date: '2027-01-04', minutes: 540 }], comment: '9 h' };
const REASON = { reason: 'Erreur de saisie' };

const idOf = async (owner: Owner, kind: string) => (await owner.record(kind)).id;
const keyOf = async (owner: Owner, purpose: FilePurpose) =>
  (await uploadFile(owner, purpose)).storageKey;

async function provenAddress(owner: Owner, codeRoute: Route) {
  const email = newEmail();
  await owner.call(codeRoute, { params: {}, body: { email } });
  return { email, code: await owner.server.nextCode(email) };
}

const QUERIES = new Map<Route, object>([
  [cityRoutes.find, { q: 'Lyon' }],
  [fileRoutes.upload, { purpose: 'cv' }],
  [searchRoutes.offers, { q: 'soudeur', radiusKm: 10, ...POSITION }],
  [searchRoutes.titles, { q: 'sou' }],
]);

const BODIES = new Map<Route, object | ((owner: Owner) => object)>([
  [accountRoutes.requestCode, () => ({ email: newEmail() })],
  [accountRoutes.signIn, (owner) => provenAddress(owner, accountRoutes.requestCode)],
  [accountRoutes.update, { firstName: 'Camille', city: 'Lyon', ...POSITION }],
  [accountRoutes.requestEmailCode, () => ({ email: newEmail() })],
  [accountRoutes.changeEmail, (owner) => provenAddress(owner, accountRoutes.requestEmailCode)],
  [advanceRoutes.request, { amountCents: 5000 }],
  [alertRoutes.create, { name: 'Bois', frequency: 'daily', keywords: 'ébéniste' }],
  [alertRoutes.update, { active: false }],
  [allowanceRoutes.choose, { choice: 'savings' }],
  [
    applicationRoutes.create,
    async (owner) => ({
      offerId: await idOf(owner, 'offers'),
      cvId: await idOf(owner, 'cvs'),
      consent: true,
    }),
  ],
  [assignmentRoutes.tick, { label: 'Badge', done: true }],
  [availabilityRoutes.add, AWAY],
  [availabilityRoutes.change, { ...AWAY, kind: 'available' }],
  [
    contractRoutes.sign,
    async (owner) => ({
      code: await signingCode(owner.server, owner, await idOf(owner, 'contracts')),
    }),
  ],
  [
    cvBuilderRoutes.build,
    { name: 'Awa', email: newEmail(), headline: 'Cariste', jobs: [{ title: 'Cariste' }] },
  ],
  [cvRoutes.create, async (owner) => ({ storageKey: await keyOf(owner, 'cv') })],
  [cvRoutes.update, { fileName: 'Cariste', isDefault: true }],
  [diaryRoutes.put, { start: '06:00', end: '13:00', breakMinutes: 20 }],
  [
    documentRoutes.create,
    async (owner) => ({ type: 'bank', storageKey: await keyOf(owner, 'document') }),
  ],
  [documentRoutes.update, { expiresOn: '2099-01-01' }],
  [
    leaveRoutes.request,
    async (owner) => ({ ...SICK_LEAVE, attachmentKey: await keyOf(owner, 'leave') }),
  ],
  [notificationRoutes.markRead, { until: '2099-01-01T00:00:00Z' }],
  [notificationRoutes.setToggles, { pay: false }],
  [
    payRoutes.sendQuery,
    async (owner) => ({ salaryId: await idOf(owner, 'salary-summaries'), message: 'Et l’IFM ?' }),
  ],
  [proposalRoutes.accept, {}],
  [proposalRoutes.decline, REASON],
  [statementRoutes.sign, { version: 1 }],
  [statementRoutes.dispute, DISPUTE],
  [vaultRoutes.setObjection, { objects: true }],
  [
    workerRoutes.link,
    (owner) => owner.server.agency.call(agencyWorkerRoutes.createLinkCode, { params: owner }),
  ],

  [agencyAdvanceRoutes.decide, { status: 'paid' }],
  [agencyAllowanceRoutes.put, ALLOWANCE],
  [agencyApplicationRoutes.decide, { status: 'rejected', ...REASON }],
  [agencyAssignmentRoutes.put, (owner) => owner.record('assignments')],
  [
    agencyContractRoutes.put,
    async (owner) => ({ assignmentRef: 'A', pdfKey: (await owner.record('contracts')).pdfKey }),
  ],
  [agencyDisputeRoutes.decide, { status: 'refused', ...REASON }],
  [agencyDocumentRoutes.decide, { status: 'rejected', ...REASON }],
  [agencyLeaveRoutes.decide, { status: 'refused', ...REASON }],
  [agencyOfferRoutes.put, (owner) => owner.record('offers')],
  [agencyPayQueryRoutes.answer, { answer: 'Corrigé en février.' }],
  [agencyProposalRoutes.put, (owner) => owner.record('proposals')],
  [
    agencySalaryRoutes.put,
    async (owner) => ({ ...SALARY, advanceIds: [await idOf(owner, 'advances')] }),
  ],
  [agencySavingsRoutes.put, MOVEMENT],
  [agencySavingsRoutes.reverse, REASON],
  [agencyStatementRoutes.put, WEEK],
  [agencyVaultRoutes.put, (owner) => owner.record('vault-items')],
  [agencyVaultRoutes.retract, REASON],
  [agencyWorkerRoutes.put, { ...WORKER, branchName: 'Lyon Est' }],
  [agencyWorkerRoutes.link, ({ profile, email }) => ({ profileId: profile.id, email })],
]);

/** What must have happened for a route to succeed, beside the records that it names. */
const BEFORE = new Map<Route, (owner: Owner) => Promise<unknown>>([
  [contractRoutes.requestCode, (owner) => callRightly(contractRoutes.open, owner)],
  [agencyAllowanceRoutes.put, (owner) => owner.record('assignments')],
  [agencyDisputeRoutes.decide, (owner) => callRightly(statementRoutes.dispute, owner)],
  [agencySalaryRoutes.put, (owner) => callRightly(agencyAdvanceRoutes.decide, owner)],
  [agencyStatementRoutes.put, (owner) => owner.record('assignments')],
]);

/** `/contracts/:id` takes the `id` of the owner's `contracts`. An upsert takes a new reference. */
async function paramsFor({ method, path }: Route, owner: Owner) {
  const params: Record<string, unknown> = {};
  for (const [, kind = '', names = ''] of path.matchAll(/([\w-]+)((?:\/:\w+)+)/g)) {
    for (const name of names.split('/:').slice(1)) {
      const isNew = method === 'PUT' && name === 'ref';
      params[name] = isNew ? newRef('R') : (await owner.record(kind))[name];
    }
  }
  return params;
}

async function bodyFor(route: Route, owner: Owner) {
  const given = BODIES.get(route);
  if (!given) throw new Error(`${nameOf(route)} has no valid body. Add one to BODIES.`);
  const body = typeof given === 'function' ? await given(owner) : given;
  const names = fieldsOf(route.body).map(({ path }) => path[0]);
  return Object.fromEntries(Object.entries(body).filter(([name]) => names.includes(name)));
}

/** A valid request about the owner's records. */
export async function probeFor(route: Route, owner: Owner) {
  await BEFORE.get(route)?.(owner);
  return {
    params: await paramsFor(route, owner),
    query: QUERIES.get(route),
    body: route.body && (await bodyFor(route, owner)),
    file: route.upload && { name: 'scan.pdf', content: await makePdf() },
  };
}

export const rightfulCaller = ({ access }: Route, owner: Owner) =>
  ({ public: owner.server.stranger, account: owner, worker: owner, agency: owner.server.agency })[
    access
  ];

export async function callRightly(route: Route, owner: Owner) {
  return answerOf(rightfulCaller(route, owner).fetch(route, await probeFor(route, owner)));
}

interface JsonSchema {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  propertyNames?: { enum?: string[] };
  items?: JsonSchema;
}
type Path = (string | number)[];

/** Every field of a schema, nested ones and the first item of a list included. */
export function fieldsOf(schema?: z.ZodType) {
  const under = (node: JsonSchema, path: Path): (JsonSchema & { path: Path })[] =>
    (node.anyOf ?? [node]).flatMap(({ properties = {}, propertyNames, items }) =>
      [
        ...Object.entries(properties),
        ...(propertyNames?.enum ?? []).map((name) => [name, {} as JsonSchema] as const),
        ...(items ? [[0, items] as const] : []),
      ].flatMap(([name, field]) => [
        { ...(field.anyOf?.[0] ?? field), path: [...path, name] },
        ...under(field, [...path, name]),
      ]),
    );
  return schema ? under(z.toJSONSchema(schema, { io: 'input' }) as JsonSchema, []) : [];
}

/** All that an answer says: an archive is unpacked, and a stream gives its first event. */
export async function answerOf(answering: Promise<Response>) {
  const response = await answering;
  return { status: response.status, text: await textOf(response) };
}

async function textOf(response: Response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('zip')) {
    const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
    return entries.map(([name, content]) => `${name}\n${Buffer.from(content)}`).join('\n');
  }
  if (type.includes(liveRoutes.stream.produces)) {
    for await (const chunk of response.body!) return Buffer.from(chunk).toString();
  }
  return response.text();
}
