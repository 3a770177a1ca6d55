import { eq } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { linkTo } from '@shared/links';
import type { Incident } from '@shared/work/incidents/incident';
import { notify, type Notice } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { readChanges } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { withAssignments } from '../assignments/find';
import { lockWorker } from '../workers/records';
import { incidents } from './tables';

export async function readIncident(ctx: Context, id: string): Promise<Incident> {
  const rows = await ctx.db.select().from(incidents).where(eq(incidents.id, id));
  return found(await withAssignments(ctx, rows));
}

export async function listIncidentChanges(
  ctx: Context,
  query: ChangesQuery,
): Promise<Page<Incident>> {
  const page = await readChanges(ctx.db.select().from(incidents).$dynamic(), incidents, query);
  return { ...page, items: await withAssignments(ctx, page.items) };
}

export async function markSeen(
  ctx: Context,
  id: string,
  answer?: string | null,
): Promise<Incident> {
  const { workerRef } = await lockWorker(ctx, (await readIncident(ctx, id)).workerRef);
  const incident = await readIncident(ctx, id);
  const reason = answer || incident.reason;
  if (incident.status === 'seen' && reason === incident.reason) return incident;

  await notify(ctx, { workerRef }, seenNotice(incident));
  return { ...incident, ...(await changeRow(ctx, incidents, id, { status: 'seen', reason })) };
}

/** It names neither the kind nor the answer: an injury is nobody's business on a lock screen. */
function seenNotice({ createdAt }: Incident): Notice {
  return {
    topic: 'assignments',
    link: linkTo('Incidents'),
    wording: ({ date }) => ({
      fr: {
        title: 'L’agence a vu votre signalement',
        body: `Vous l’avez envoyé le ${date(createdAt)}.`,
      },
      en: { title: 'The agency has seen your report', body: `You sent it on ${date(createdAt)}.` },
    }),
  };
}
