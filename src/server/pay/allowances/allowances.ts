import { and, eq } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import { linkTo } from '@shared/links';
import {
  allowanceInputSchema,
  type Allowance,
  type AllowanceInput,
} from '@shared/pay/allowances/allowance';
import { allowanceRefusals } from '@shared/pay/allowances/refusals';
import type { allowanceRoutes } from '@shared/pay/allowances/routes';
import { dayIn } from '@shared/time';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { notify, type Notice } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { namedAssignment } from '../../work/assignments/find';
import { lockWorker, putWorkerRecord, type Put } from '../../work/workers/records';
import { deriveMovement } from '../savings/movements';
import { presentAllowances } from './reads';
import { allowances, type AllowanceRow } from './tables';

const TO_PLACE: Notice = {
  topic: 'pay',
  link: linkTo('Allowances'),
  wording: () => ({
    fr: {
      title: 'Une prime de fin de mission vous attend',
      body: 'Faites-la verser, ou placez-la en épargne (CET).',
    },
    en: {
      title: 'An end-of-assignment allowance is waiting',
      body: 'Have it paid out, or move it to your time savings.',
    },
  }),
};

export async function putAllowance(
  ctx: Context,
  key: WorkerRecordKey,
  sent: AllowanceInput,
): Promise<Put<AllowanceRow>> {
  const put = await putWorkerRecord(
    ctx,
    allowances,
    { ...key, sent, schema: allowanceInputSchema },
    async (previous) => {
      if (previous && previous.choice !== 'pending') throw allowanceRefusals.allowance_placed();
      const assignment = await namedAssignment(ctx, key.workerRef, sent.assignmentRef);
      return { assignmentId: assignment.id, amountCents: sent.amountCents };
    },
  );
  if (put.outcome !== 'unchanged') await notify(ctx, key, TO_PLACE);
  return put;
}

/** The agency can then correct its amount, and the worker chooses again. */
export async function reopenAllowance(ctx: Context, id: string): Promise<void> {
  const { workerRef } = await changeRow(ctx, allowances, id, {
    choice: 'pending',
    decidedAt: null,
    notedAt: null,
  });
  await notify(ctx, { workerRef }, TO_PLACE);
}

export async function placeAllowance(
  ctx: WorkerContext,
  { params: { id }, body }: ParsedInput<typeof allowanceRoutes.choose>,
): Promise<Allowance> {
  const { db, workerRef, profile, now } = ctx;
  await lockWorker(ctx, workerRef);
  const own = and(eq(allowances.id, id), eq(allowances.workerRef, workerRef));
  const allowance = found(
    await presentAllowances(ctx, await db.select().from(allowances).where(own)),
  );
  const { amountCents, minutes, title: label } = allowance;
  if (allowance.choice !== 'pending') throw allowanceRefusals.allowance_placed();
  if ((body.amountCents ?? amountCents) !== amountCents)
    throw allowanceRefusals.allowance_changed();

  const placed = await changeRow(ctx, allowances, id, { choice: body.choice, decidedAt: now });
  if (body.choice === 'savings') {
    const date = dayIn(profile.timeZone, now);
    await deriveMovement(ctx, {
      workerRef,
      origin: 'allowance',
      sourceId: id,
      date,
      minutes,
      amountCents,
      label,
    });
  }
  await recordEvent(ctx, 'allowance.placed', {
    allowanceId: id,
    allowanceRef: allowance.ref,
    workerRef,
  });
  return { ...allowance, ...placed };
}
