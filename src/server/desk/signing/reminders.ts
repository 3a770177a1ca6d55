import { and, between, desc, eq, lte, notExists, type SQL } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@shared/time';
import { profiles } from '../../identity/profiles/tables';
import { transact, type Context } from '../../platform/context';
import { found } from '../../platform/db/rows';
import type { Job } from '../../platform/jobs/job';
import type { SafeHtml } from '../../platform/pages/page';
import { lockWorker } from '../../work/workers/records';
import { readWorker } from '../../work/workers/workers';
import { action } from '../kit/forms';
import { logAct } from '../kit/log';
import { deskRefusals } from '../kit/refusals';
import { path, withQuery, workerPath, type DeskContext, type Redirect } from '../kit/route';
import { isReminderOf, signableNamed, SIGNABLES, type Signable } from './signables';
import { signingReminders } from './tables';

/** What has waited longer is history, such as an agency loads on its first day. */
const STALE_MS = 30 * DAY_MS;
/** A second click, or a colleague's, sends nothing more. */
const BY_HAND_EVERY_MS = 10 * MINUTE_MS;

export const reminderJob: Job = {
  name: 'remind-to-sign',
  cron: '* * * * *',
  async run(ctx) {
    for (const signable of SIGNABLES) {
      const { workerRef } = signable.table;
      const late = await ctx.db
        .selectDistinct({ workerRef })
        .from(signable.table)
        .innerJoin(profiles, eq(profiles.workerRef, workerRef))
        .where(isDue(ctx, signable));
      for (const worker of late)
        await transact(ctx, (tx) => remindOnce(tx, signable, worker.workerRef));
    }
  },
};

function isDue({ db, now }: Context, signable: Signable): SQL | undefined {
  return and(
    eq(signable.table.status, 'toSign'),
    between(signable.since, shiftInstant(now, -STALE_MS), shiftInstant(now, -DAY_MS)),
    notExists(
      db
        .select()
        .from(signingReminders)
        .where(and(isReminderOf(signable), signingReminders.automatic)),
    ),
  );
}

/** Several that fall due together make one reminder, about the latest. */
async function remindOnce(ctx: Context, signable: Signable, workerRef: string): Promise<void> {
  const { table, version, since } = signable;
  await lockWorker(ctx, workerRef);
  const due = await ctx.db
    .select({ recordId: table.id, version })
    .from(table)
    .where(and(eq(table.workerRef, workerRef), isDue(ctx, signable)))
    .orderBy(desc(since));
  if (!due[0]) return;
  await ctx.db
    .insert(signingReminders)
    .values(due.map((record) => ({ ...record, automatic: true, sentAt: ctx.now })));
  await signable.remind(ctx, due[0].recordId);
}

export function remindAction(
  ctx: DeskContext,
  kind: Signable['name'],
  { id }: { id: string },
  from?: 'list',
): SafeHtml {
  return action(ctx, {
    to: withQuery(path`/desk/signatures/${kind}/${id}/reminder`, { from }),
    label: { fr: 'Relancer', en: 'Remind' },
  });
}

export async function remindByHand(ctx: DeskContext): Promise<Redirect> {
  const { db, now, params, query } = ctx;
  const { name, title, table, version, remind } = signableNamed(params.kind);
  const { workerRef, status, ...record } = found(
    await db
      .select({ recordId: table.id, version, workerRef: table.workerRef, status: table.status })
      .from(table)
      .where(eq(table.id, params.id!)),
  );
  if (status !== 'toSign') throw commonRefusals.already_decided();
  const worker = await readWorker(ctx, workerRef);
  if (!worker.profileId) throw deskRefusals.no_account();

  const { rowCount } = await db
    .insert(signingReminders)
    .values({ ...record, automatic: false, sentAt: now })
    .onConflictDoUpdate({
      target: [signingReminders.recordId, signingReminders.version, signingReminders.automatic],
      set: { sentAt: now },
      setWhere: lte(signingReminders.sentAt, shiftInstant(now, -BY_HAND_EVERY_MS)),
    });
  const to = query.from ? withQuery('/desk/signatures', { kind: name }) : workerPath(worker);
  if (!rowCount)
    return {
      to,
      notice: { fr: 'Une relance vient déjà de partir.', en: 'A reminder has only just gone.' },
    };

  await remind(ctx, record.recordId);
  await logAct(
    ctx,
    { fr: `A relancé une signature (${title.fr})`, en: `Sent a reminder to sign (${title.en})` },
    worker,
  );
  return { to, notice: { fr: 'La relance est envoyée.', en: 'The reminder has been sent.' } };
}
