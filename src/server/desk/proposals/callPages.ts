import { eq, inArray } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { fullName } from '@shared/identity/accounts/profile';
import { groupBy } from '@shared/lists';
import { proposalStatusAt } from '@shared/work/proposals/proposal';
import { mapPage, readPage } from '../../platform/db/page';
import type { Content } from '../../platform/http/endpoint';
import { HAS_ASSIGNMENT, HOLDS_A_PLACE, readCall } from '../../work/proposals/calls';
import {
  proposalCalls,
  proposals,
  type CallRow,
  type ProposalRow,
} from '../../work/proposals/tables';
import { workers } from '../../work/workers/tables';
import { exportButton, exportList, shownSlice, type Slice } from '../kit/excel';
import { action } from '../kit/forms';
import { deskPage, MENU } from '../kit/layout';
import { card, dateAndTime, factRow, linkButton, section, type Markup } from '../kit/parts';
import { path, workerPath, type DeskContext } from '../kit/route';
import { PROPOSAL_STANDINGS } from '../kit/standings';
import { pagedTable, table, type Column } from '../kit/table';
import { WORDS } from '../kit/words';

export const CHOOSE_WORKERS = { fr: 'Choisir des intérimaires', en: 'Choose workers' };
const FILLED = { fr: 'Postes pourvus', en: 'Places filled' };

type Reply = ProposalRow & { name: string; standing: keyof typeof PROPOSAL_STANDINGS };
type Call = CallRow & { replies: Reply[] };

export function callPath({ ref }: { ref: string }): string {
  return path`/desk/proposals/${ref}`;
}

async function repliesTo({ db, now }: DeskContext, calls: CallRow[]): Promise<Reply[]> {
  const rows = await db
    .select({
      proposal: proposals,
      worker: workers,
      holdsAPlace: HOLDS_A_PLACE,
      wasConfirmed: HAS_ASSIGNMENT,
    })
    .from(proposals)
    .innerJoin(workers, eq(workers.workerRef, proposals.workerRef))
    .where(
      inArray(
        proposals.callRef,
        calls.map(({ ref }) => ref),
      ),
    )
    .orderBy(workers.lastName, workers.firstName);
  return rows.map(({ proposal, worker, holdsAPlace, wasConfirmed }) => {
    const afterwards = holdsAPlace ? 'confirmed' : 'cancelled';
    return {
      ...proposal,
      name: fullName(worker),
      standing: wasConfirmed ? afterwards : proposalStatusAt(proposal, now),
    };
  });
}

function countOf({ replies }: Call, wanted: Reply['standing']): number {
  return replies.filter(({ standing }) => standing === wanted).length;
}

function filled(call: Call): string {
  return `${countOf(call, 'confirmed')} / ${call.places}`;
}

async function readCalls(ctx: DeskContext, slice: Slice): Promise<Page<Call>> {
  const { createdAt, ref } = proposalCalls;
  const page = await readPage(ctx.db.select().from(proposalCalls).$dynamic(), {
    ...slice,
    by: { createdAt, ref },
  });
  const replies = groupBy(await repliesTo(ctx, page.items), ({ callRef }) => callRef);
  return mapPage(page, (call) => ({ ...call, replies: replies.get(call.ref) ?? [] }));
}

function columnsFor({ format }: DeskContext): Column<Call>[] {
  return [
    [WORDS.assignment, ({ proposal }) => proposal.title, callPath],
    ['Client', ({ proposal }) => proposal.client],
    [WORDS.firstDay, ({ proposal }) => format.date(proposal.startDate)],
    [{ fr: 'Sans réponse', en: 'No answer yet' }, (call) => countOf(call, 'pending')],
    [{ fr: 'À confirmer', en: 'To confirm' }, (call) => countOf(call, 'accepted')],
    [FILLED, (call) => [filled(call), countOf(call, 'confirmed') >= call.places ? 'good' : 'wait']],
  ];
}

export function exportCalls(ctx: DeskContext): Promise<Content> {
  return exportList(ctx, MENU.proposals.title, columnsFor(ctx), readCalls);
}

export async function callsPage(ctx: DeskContext): Promise<Content> {
  return deskPage(ctx, {
    under: 'proposals',
    tools: [
      exportButton(ctx, '/desk/proposals.xlsx'),
      linkButton(ctx, '/desk/workers', CHOOSE_WORKERS, 'primary'),
    ],
    body: pagedTable(ctx, await readCalls(ctx, shownSlice(ctx)), {
      columns: columnsFor(ctx),
      empty: {
        fr: 'Aucune proposition n’est encore partie d’ici. Choisissez des intérimaires, puis proposez-leur une mission.',
        en: 'No proposal has been sent from here yet. Choose some workers, then propose a job to them.',
      },
    }),
  });
}

export async function callPage(ctx: DeskContext): Promise<Content> {
  const held = await readCall(ctx, ctx.params.ref!);
  const call = { ...held, replies: await repliesTo(ctx, [held]) };
  const { title, client, city, startDate, endDate, hourlyRateCents, respondBy } = call.proposal;
  const closing = action(ctx, {
    to: `${callPath(call)}/closing`,
    label: { fr: 'Fermer la proposition', en: 'Close the proposal' },
    explain: {
      fr: 'Elle est retirée à tous ceux qui ne sont pas confirmés, et ils sont prévenus.',
      en: 'It is withdrawn from all who are not confirmed, and they are told.',
    },
  });
  const terms = factRow(ctx, [
    ['Client', `${client}, ${city}`],
    ['Dates', ctx.format.range({ from: startDate, to: endDate ?? startDate })],
    [WORDS.hourlyRate, ctx.format.money(hourlyRateCents)],
    [WORDS.respondBy, dateAndTime(ctx, respondBy)],
    [FILLED, filled(call)],
  ]);
  const replies = table(ctx, call.replies, {
    columns: [
      [WORDS.name, ({ name }) => name, workerPath],
      [WORDS.status, ({ standing }) => PROPOSAL_STANDINGS[standing]],
      [WORDS.reason, ({ declineReason }) => declineReason],
    ],
    actions: (reply) => nextStep(ctx, reply),
  });
  return deskPage(ctx, {
    under: 'proposals',
    title,
    tools: countOf(call, 'pending') + countOf(call, 'accepted') > 0 ? closing : null,
    body: [card(terms), section(ctx, { fr: 'Réponses', en: 'Answers' }, replies)],
  });
}

function nextStep(ctx: DeskContext, reply: Reply): Markup {
  if (reply.standing === 'confirmed')
    return linkButton(ctx, workerPath(reply), {
      fr: 'Mission et contrat',
      en: 'Assignment and contract',
    });
  if (reply.standing !== 'accepted') return null;
  return linkButton(
    ctx,
    path`/desk/queue/proposals/${reply.id}`,
    { fr: 'Confirmer…', en: 'Confirm…' },
    'primary',
  );
}
