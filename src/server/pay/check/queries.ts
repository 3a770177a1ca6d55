import { eq } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { commonRefusals } from '@shared/api/refusals';
import { linkTo } from '@shared/links';
import type { PayQuery, PayQueryInput } from '@shared/pay/check/query';
import { payRefusals } from '@shared/pay/check/refusals';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { readSalary } from './salaries';
import { payQueries } from './tables';

export function listPayQueries(
  { db, workerRef }: WorkerContext,
  cursor: string | undefined,
): Promise<Page<PayQuery>> {
  return readPage(db.select().from(payQueries).$dynamic(), {
    where: eq(payQueries.workerRef, workerRef),
    by: { createdAt: payQueries.createdAt, id: payQueries.id },
    cursor,
  });
}

export async function readPayQuery({ db }: Context, id: string): Promise<PayQuery> {
  return found(await db.select().from(payQueries).where(eq(payQueries.id, id)));
}

export async function sendPayQuery(ctx: WorkerContext, input: PayQueryInput): Promise<PayQuery> {
  const { db, workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const { ref: salaryRef, period, check, queries } = await readSalary(ctx, input.salaryId);
  if (queries.some(({ status }) => status === 'open')) throw payRefusals.pay_query_open();

  const values = { ...input, workerRef, salaryRef, period, check, createdAt: now, updatedAt: now };
  const query = only(
    await db
      .insert(payQueries)
      .values({ ...values, status: 'open' })
      .returning(),
  );
  await recordEvent(ctx, 'pay-query.sent', { payQueryId: query.id, salaryRef, workerRef });
  return query;
}

export async function answerPayQuery(ctx: Context, id: string, answer: string): Promise<PayQuery> {
  const { workerRef } = await lockWorker(ctx, (await readPayQuery(ctx, id)).workerRef);
  const query = await readPayQuery(ctx, id);
  if (query.answer === answer) return query;
  if (query.status !== 'open') throw commonRefusals.already_decided();

  await notify(
    ctx,
    { workerRef },
    {
      topic: 'pay',
      link: linkTo('Salary', { id: query.salaryId }),
      wording: (format) => ({
        fr: {
          title: 'L’agence vous a répondu',
          body: `Lisez sa réponse sur votre paie pour ${format.month(query.period)}.`,
        },
        en: {
          title: 'The agency has answered',
          body: `Read its answer about your salary for ${format.month(query.period)}.`,
        },
      }),
    },
  );
  return changeRow(ctx, payQueries, id, { status: 'answered', answer, answeredAt: ctx.now });
}
