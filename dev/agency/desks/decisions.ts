import type { Decision } from '@shared/api/agencyRoutes';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { canMove, OPEN_STATUSES } from '@shared/hiring/applications/application';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { slotName } from '@shared/hiring/documents/document';
import { agencyDay } from '@shared/hiring/documents/rules';
import { fullName } from '@shared/identity/accounts/profile';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { STANDING_LEAVE_STATUSES } from '@shared/work/leave/leave';
import { everyItem } from '../../client';
import { DECISIONS } from '../decisions';
import { format, workerDesk, type Desk, type DeskRow } from './desk';

function buttons<Body extends Decision<string>>(
  decisions: Record<string, Body>,
  isAllowed: (status: Body['status']) => boolean,
  decide: (body: Body) => Promise<unknown>,
): DeskRow['actions'] {
  return Object.fromEntries(
    Object.entries(decisions)
      .filter(([, { status }]) => isAllowed(status))
      .map(([label, body]) => [label, () => decide(body)]),
  );
}

export const applicationsDesk: Desk = {
  title: 'Applications',
  rows: async ({ agency }) =>
    (await everyItem(agency, agencyApplicationRoutes.list))
      .filter(({ status }) => OPEN_STATUSES.includes(status))
      .map(({ id, candidate, offerSnapshot, status }) => ({
        id,
        label: `${fullName(candidate)} · ${offerSnapshot.title} · ${status}`,
        actions: buttons(
          DECISIONS.application,
          (next) => canMove(status, next),
          (body) => agency.call(agencyApplicationRoutes.decide, { params: { id }, body }),
        ),
      })),
};

export const documentsDesk: Desk = {
  title: 'Documents',
  rows: async ({ agency }) =>
    (await everyItem(agency, agencyDocumentRoutes.list))
      .filter(({ status }) => status === 'uploaded')
      .map(({ id, owner, ...slot }) => ({
        id,
        label: `${fullName(owner)} · ${slotName(slot, 'en')}`,
        actions: buttons(
          DECISIONS.document,
          () => true,
          (body) => agency.call(agencyDocumentRoutes.decide, { params: { id }, body }),
        ),
      })),
};

export const advancesDesk = workerDesk('Advances', async ({ agency }, { workerRef }) =>
  (await everyItem(agency, agencyAdvanceRoutes.list))
    .filter((one) => one.workerRef === workerRef && ['requested', 'approved'].includes(one.status))
    .map(({ id, amountCents, status }) => ({
      id,
      label: `${format.money(amountCents)} · ${status}`,
      actions: buttons(
        DECISIONS.advance,
        (next) => next !== status,
        (body) => agency.call(agencyAdvanceRoutes.decide, { params: { id }, body }),
      ),
    })),
);

export const leaveDesk = workerDesk('Leave', async ({ agency, ctx }, { workerRef }) =>
  (await everyItem(agency, agencyLeaveRoutes.list))
    .filter((one) => one.workerRef === workerRef && STANDING_LEAVE_STATUSES.includes(one.status))
    .filter(({ status, to }) => status === 'pending' || to >= agencyDay(ctx().now))
    .map(({ id, type, status, ...days }) => ({
      id,
      label: `${format.range(days)} (${type}) · ${status}`,
      actions: buttons(
        DECISIONS.leave,
        (next) => (next === 'cancelled') === (status === 'approved'),
        (body) => agency.call(agencyLeaveRoutes.decide, { params: { id }, body }),
      ),
    })),
);
