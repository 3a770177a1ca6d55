import { subYears } from 'date-fns/subYears';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { agencyDay, type Instant } from '@shared/time';
import { discardFiles } from '../identity/files/files';
import { files } from '../identity/files/tables';
import { transact, type Context } from '../platform/context';
import { changeRow } from '../platform/db/rows';
import type { Job } from '../platform/jobs/job';
import { incidents } from '../work/incidents/tables';
import { leaveRequests } from '../work/leave/tables';

/** Health data, unlike the rest of a worker's records, is not kept without limit. */
export const healthRetentionJob: Job = {
  name: 'erase-old-health-records',
  cron: '37 3 * * *',
  async run(ctx) {
    const before = subYears(ctx.now, ctx.settings.HEALTH_RETENTION_YEARS).toISOString();
    await eraseSickNotes(ctx, before);
    await transact(ctx, (tx) => eraseAccidentReports(tx, before));
  },
};

/** Any absence's attachment may be medical. Its dates stay, since pay rests on them. */
async function eraseSickNotes(ctx: Context, before: Instant): Promise<void> {
  const { attachmentKey, createdAt, to } = leaveRequests;
  const isOld = and(lt(createdAt, before), lt(to, agencyDay(before)));
  const old = await ctx.db
    .select()
    .from(leaveRequests)
    .where(and(isNotNull(attachmentKey), isOld));
  for (const request of old) {
    await transact(ctx, async (tx) => {
      await changeRow(tx, leaveRequests, request.id, { attachmentKey: null });
      await discardFiles(tx, eq(files.storageKey, request.attachmentKey!));
    });
  }
}

async function eraseAccidentReports(ctx: Context, before: Instant): Promise<void> {
  const erased = await ctx.db
    .delete(incidents)
    .where(and(eq(incidents.kind, 'accident'), lt(incidents.createdAt, before)))
    .returning({ photoKey: incidents.photoKey });
  for (const { photoKey } of erased)
    if (photoKey) await discardFiles(ctx, eq(files.storageKey, photoKey));
}
