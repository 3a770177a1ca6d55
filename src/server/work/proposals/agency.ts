import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import type { Instant } from '@shared/time';
import {
  proposalInputSchema,
  proposalStatusAt,
  proposalTermsSchema,
  type ProposalInput,
  type ProposalTerms,
} from '@shared/work/proposals/proposal';
import { proposalRefusals } from '@shared/work/proposals/refusals';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { signal } from '../../identity/live/signal';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { assignments } from '../assignments/tables';
import { hasKey, lockWorker, putWorkerRecord, type Put } from '../workers/records';
import { cancellationNotice, proposalNotice } from './notices';
import { proposals, type ProposalRow } from './tables';

export function presentProposal({ now }: Context, row: ProposalRow): ProposalRow {
  return { ...row, status: proposalStatusAt(row, now) };
}

/** The same status, for a query. */
export function statusAt(now: Instant): SQL {
  const { status, respondBy } = proposals;
  return sql`case when ${status} = 'pending' and ${respondBy} < ${now} then 'expired' else ${status} end`;
}

export async function putProposal(
  ctx: Context,
  key: WorkerRecordKey,
  sent: ProposalInput,
): Promise<Put<ProposalRow>> {
  if (sent.endDate && sent.endDate < sent.startDate)
    throw commonRefusals.range_reversed().at('endDate');
  const { row, previous, outcome } = await putWorkerRecord(
    ctx,
    proposals,
    { ...key, sent, schema: proposalInputSchema },
    (held) => {
      if (held?.answeredAt && !hasSameTerms(held, sent)) throw proposalRefusals.proposal_answered();
      return sent;
    },
  );

  const proposal = presentProposal(ctx, row);
  const isNews = previous?.respondBy !== sent.respondBy || !hasSameTerms(previous, sent);
  if (isNews && proposal.status === 'pending') {
    await notify(ctx, key, proposalNotice(previous ? 'updated' : 'created', proposal));
  }
  return { outcome, row: proposal, previous };
}

export async function cancelProposal(ctx: Context, key: WorkerRecordKey): Promise<ProposalRow> {
  await lockWorker(ctx, key.workerRef);
  const held = presentProposal(
    ctx,
    found(await ctx.db.select().from(proposals).where(hasKey(proposals, key))),
  );
  if (held.status === 'cancelled') return held;

  const [standing] = await ctx.db
    .select({ ref: assignments.ref })
    .from(assignments)
    .where(
      and(
        eq(assignments.workerRef, key.workerRef),
        eq(assignments.proposalRef, key.ref),
        isNull(assignments.cancelledAt),
      ),
    );
  if (standing && held.status === 'accepted') throw proposalRefusals.proposal_confirmed(standing);

  const isJobLost = !standing && (held.status === 'pending' || held.status === 'accepted');
  await (isJobLost ? notify(ctx, key, cancellationNotice(held)) : signal(ctx, key));
  return changeRow(ctx, proposals, held.id, { status: 'cancelled' });
}

function hasSameTerms(a: ProposalTerms, b: ProposalTerms): boolean {
  return isDeepStrictEqual(proposalTermsSchema.parse(a), proposalTermsSchema.parse(b));
}
