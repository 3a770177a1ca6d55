import { agencyDay } from '@shared/hiring/documents/rules';
import { mondayOf, shiftDay } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import type { Proposal } from '@shared/work/proposals/proposal';
import { everyItem, type Client } from '../../client';
import { sendContract } from '../papers';
import { assignmentConfirming, proposalAt, SITES } from '../sites';
import { format, newRef, workerDesk, type DeskRow } from './desk';

export const proposalsDesk = workerDesk('Proposals', async ({ agency, ctx }, worker) => {
  const proposals = await everyItem(agency, agencyProposalRoutes.listForWorker, worker);
  const assignments = await everyItem(agency, agencyAssignmentRoutes.listForWorker, worker);
  const open = proposals
    .filter(({ status }) => status === 'pending' || status === 'accepted')
    .filter(({ ref }) => !assignments.some(({ proposalRef }) => proposalRef === ref));

  const today = agencyDay(ctx().now);
  const busyUntil = [
    ...assignments.flatMap(({ endAt, cancelledAt }) => (cancelledAt ? [] : endAt)),
    ...open.flatMap(({ endDate }) => endDate ?? []),
  ];
  const from = [today, ...busyUntil.map((day) => shiftDay(mondayOf(day), 7))].sort().at(-1)!;
  const days = { from, to: shiftDay(mondayOf(from), 18) };
  const site = SITES[proposals.length % SITES.length]!;
  return [
    ...open.map((proposal) => proposalRow(agency, proposal)),
    {
      id: 'new',
      label: `${site.title}, ${format.range(days)}`,
      actions: {
        Propose: () =>
          agency.call(agencyProposalRoutes.put, {
            params: { ...worker, ref: newRef('P') },
            body: proposalAt(site, days, shiftDay(today, 2)),
          }),
      },
    },
  ];
});

function proposalRow(agency: Client, proposal: Proposal): DeskRow {
  const { id, workerRef, title, startDate, status, hourlyRateCents } = proposal;
  const confirm = (lessCents: number): Promise<unknown> =>
    agency.call(agencyAssignmentRoutes.put, {
      params: { workerRef, ref: newRef('M') },
      body: assignmentConfirming({ ...proposal, hourlyRateCents: hourlyRateCents - lessCents }),
    });
  return {
    id,
    label: `${title}, from ${format.shortDate(startDate)} · ${status}`,
    actions: {
      ...(status === 'accepted' && {
        Confirm: () => confirm(0),
        'Confirm at a lower rate': () => confirm(30),
      }),
      Cancel: () => agency.call(agencyProposalRoutes.cancel, { params: proposal }),
    },
  };
}

export const assignmentsDesk = workerDesk('Assignments', async ({ agency, ctx }, worker) => {
  const contracts = await everyItem(agency, agencyContractRoutes.listForWorker, worker);
  return (await everyItem(agency, agencyAssignmentRoutes.listForWorker, worker))
    .filter(({ endAt, cancelledAt }) => !cancelledAt && endAt >= agencyDay(ctx().now))
    .map((assignment) => {
      const { id, title, startAt, endAt } = assignment;
      const sent = contracts.filter(({ assignmentId }) => assignmentId === id);
      const next = { ref: newRef('C'), title: sent.length ? `Avenant n° ${sent.length}` : null };
      return {
        id,
        label: `${title}, ${format.range({ from: agencyDay(startAt), to: endAt })}`,
        actions: {
          'Send a contract': () => sendContract(agency, worker, assignment, next),
          async Cancel() {
            await agency.call(agencyAssignmentRoutes.cancel, {
              params: assignment,
              body: { by: 'agency' },
            });
            for (const params of sent.filter(({ status }) => status === 'toSign')) {
              await agency.call(agencyContractRoutes.withdraw, { params });
            }
          },
        },
      };
    });
});
