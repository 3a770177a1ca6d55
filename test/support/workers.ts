import { randomUUID } from 'node:crypto';
import { agencyRoutes } from '@shared/agency/routes';
import type { RouteInput } from '@shared/api/route';
import { agencyAssignmentRoutes } from '@shared/assignments/routes';
import { notificationRoutes } from '@shared/notifications/routes';
import { agencyProposalRoutes } from '@shared/proposals/routes';
import { DAY_MS, shiftInstant } from '@shared/time';
import type { Client } from '../../dev/client';
import type { TestServer } from './server';

type Overrides<Body> = Partial<Body> & { ref?: string };
type AssignmentBody = RouteInput<typeof agencyAssignmentRoutes.put>['body'];
type ProposalBody = RouteInput<typeof agencyProposalRoutes.put>['body'];

export const newRef = (prefix: string) => `${prefix}-${randomUUID().slice(0, 8)}`;

const JOB = {
  title: 'Cariste CACES 3',
  client: 'Plateforme Sud',
  city: 'Corbas',
  lat: 45.668,
  lng: 4.902,
  contractType: 'INTERIM',
  hourlyRateCents: 1300,
} as const;

/** From Monday 4 to Friday 29 January 2027, at 13 € an hour. */
export function putAssignment(
  server: TestServer,
  workerRef: string,
  { ref = newRef('A'), ...overrides }: Overrides<AssignmentBody> = {},
) {
  return server.agency.call(agencyAssignmentRoutes.put, {
    params: { workerRef, ref },
    body: {
      ...JOB,
      address: '12 avenue de l’Industrie, 69960 Corbas',
      startAt: '2027-01-04T05:00:00.000Z',
      endAt: '2027-01-29',
      contactRole: 'Chef de quai',
      ...overrides,
    },
  });
}

/** The terms of `putAssignment`, to be answered within two days on the server's clock. */
export function putProposal(
  server: TestServer,
  workerRef: string,
  { ref = newRef('P'), ...overrides }: Overrides<ProposalBody> = {},
) {
  return server.agency.call(agencyProposalRoutes.put, {
    params: { workerRef, ref },
    body: {
      ...JOB,
      startDate: '2027-01-04',
      endDate: '2027-01-29',
      respondBy: shiftInstant(server.ctx().now, 2 * DAY_MS),
      ...overrides,
    },
  });
}

/** Oldest first. */
export async function inboxTitles(user: Client) {
  const { items } = await user.call(notificationRoutes.list);
  return items.map(({ wording }) => wording.en.title).reverse();
}

/** The types of the events about a worker, in order. */
export async function eventsAbout(server: TestServer, workerRef: string) {
  const { items } = await server.agency.call(agencyRoutes.events);
  return items.filter(({ data }) => data.workerRef === workerRef).map(({ type }) => type);
}
