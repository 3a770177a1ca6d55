import { refField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { DEFAULT_TIME_ZONE, instantAt } from '@shared/time';
import { assignmentInputSchema } from '@shared/work/assignments/assignment';
import { defineQueueKind } from '../../identity/queue/kind';
import type { Context } from '../../platform/context';
import type { Field, Typed } from '../../platform/pages/field';
import { assignmentsDuring } from '../assignments/find';
import { cancelProposal } from './agency';
import { awaitsConfirmation, confirmProposal, readCall } from './calls';
import { siteFields, siteSchema, type CallSite } from './site';
import { proposals, type ProposalRow } from './tables';

const confirmationSchema = siteSchema.extend({ ref: refField });

function confirmationFields(proposal: ProposalRow, site?: CallSite): Field[] {
  return [
    ...siteFields(
      site ?? { city: proposal.city, address: proposal.city, startTime: proposal.shifts[0]?.start },
    ),
    {
      name: 'endAt',
      type: 'date',
      label: { fr: 'Dernier jour', en: 'Last day' },
      value: proposal.endDate,
      required: true,
    },
    {
      name: 'ref',
      label: { fr: 'N° de mission', en: 'Assignment number' },
      hint: {
        fr: 'Celui que porteront vos relevés d’heures.',
        en: 'The one that your timesheets will give.',
      },
      value: proposal.ref,
      required: true,
    },
  ];
}

function confirm(ctx: Context, proposal: ProposalRow, typed: Typed): Promise<void> {
  const { ref, startTime, ...site } = parseOrRefuse(confirmationSchema, typed);
  const assignment = parseOrRefuse(assignmentInputSchema, {
    ...proposal,
    ...site,
    ...(site.city !== proposal.city && { lat: null, lng: null }),
    proposalRef: proposal.ref,
    startAt: instantAt(DEFAULT_TIME_ZONE, proposal.startDate, startTime),
    endAt: typed.endAt,
  });
  return confirmProposal(ctx, proposal, ref, assignment);
}

export const proposalQueue = [
  defineQueueKind({
    name: 'proposals',
    title: { fr: 'Proposition acceptée', en: 'Accepted proposal' },
    role: 'recruiter',
    rank: 'urgent',
    table: proposals,
    waiting: awaitsConfirmation,
    since: proposals.updatedAt,
    sender: { workerRef: proposals.workerRef },
    async describe(proposal, { range, date, money }, reader) {
      const { workerRef, callRef, startDate: from, endDate: to } = proposal;
      const call = callRef ? await readCall(reader, callRef) : null;
      const [clash] = await assignmentsDuring(reader, workerRef, { from, to: to ?? from });
      return {
        summary: proposal.title,
        facts: [
          ['Client', `${proposal.client}, ${proposal.city}`],
          [
            'Dates',
            to ? range({ from, to }) : { fr: `Dès le ${date(from)}`, en: `From ${date(from)}` },
          ],
          [{ fr: 'Taux horaire', en: 'Hourly rate' }, money(proposal.hourlyRateCents)],
          [{ fr: 'Postes', en: 'Places' }, call && String(call.places)],
        ],
        warning: clash && {
          fr: `Déjà en mission à ces dates, chez ${clash.client}.`,
          en: `Already on an assignment on those days, at ${clash.client}.`,
        },
        choices: [
          {
            name: 'confirm',
            label: { fr: 'Confirmer la mission', en: 'Confirm the assignment' },
            fields: confirmationFields(proposal, call?.site),
            decide: (ctx, typed) => confirm(ctx, proposal, typed),
          },
          {
            name: 'withdraw',
            label: { fr: 'Retirer la proposition', en: 'Withdraw the proposal' },
            fields: [],
            decide: (ctx) => cancelProposal(ctx, { workerRef, ref: proposal.ref }),
          },
        ],
      };
    },
  }),
];
