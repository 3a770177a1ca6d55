import { and, eq, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import { DAY_MS, dayIn } from '@shared/time';
import { checkIncident, type Incident, type IncidentInput } from '@shared/work/incidents/incident';
import { incidentRefusals } from '@shared/work/incidents/refusals';
import { incidentName } from '@shared/work/incidents/wording';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { recordEvent } from '../../identity/events/events';
import { attachedFile, attachUpload } from '../../identity/files/attach';
import type { FileRow } from '../../identity/files/tables';
import { signal } from '../../identity/live/signal';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { withAssignments } from '../assignments/find';
import { assignments } from '../assignments/tables';
import { lockWorker } from '../workers/records';
import { readIncident } from './agency';
import { incidents, type IncidentRow } from './tables';

/** Each one mails the branch at once. */
const REPORTS: RateLimit = { name: 'incidents in a day', max: 30, windowMs: DAY_MS };

/** Recruiters read the branch's mailbox too, so it has one name for an absence and an accident. */
const ABSENCE_OR_ACCIDENT = { fr: 'Absence ou autre imprévu', en: 'Absence or other problem' };

function isMine({ workerRef }: WorkerContext, id: string): SQL | undefined {
  return and(eq(incidents.id, id), eq(incidents.workerRef, workerRef));
}

export async function listMyIncidents(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<Incident>> {
  const page = await readPage(ctx.db.select().from(incidents).$dynamic(), {
    where: eq(incidents.workerRef, ctx.workerRef),
    by: { createdAt: incidents.createdAt, id: incidents.id },
    cursor,
  });
  return { ...page, items: await withAssignments(ctx, page.items) };
}

export async function reportIncident(ctx: WorkerContext, input: IncidentInput): Promise<Incident> {
  const { db, workerRef, now } = ctx;
  const { kind, assignmentId } = input;
  await lockWorker(ctx, workerRef);
  const isOwn = and(eq(assignments.id, assignmentId), eq(assignments.workerRef, workerRef));
  const assignment = found(await db.select().from(assignments).where(isOwn), 'assignmentId');
  enforce(checkIncident(input, now));
  await spend(ctx, REPORTS, workerRef);

  const reported = { workerRef, kind, assignmentId, ...detailsOf(ctx, input) };
  const row = only(
    await db
      .insert(incidents)
      .values({ ...reported, createdAt: now, updatedAt: now })
      .returning(),
  );
  const incident = { ...row, assignment, assignmentRef: assignment.ref };
  await recordEvent(
    ctx,
    'incident.reported',
    { workerRef, incidentId: row.id, assignmentRef: assignment.ref },
    { fr: newsOf(ctx, incident, 'fr'), en: newsOf(ctx, incident, 'en') },
  );
  await signal(ctx, { workerRef });
  return incident;
}

/** Only an accident keeps free text, since only an accident is closed to recruiters. */
function detailsOf(
  ctx: WorkerContext,
  { kind, date, minutes, text, witness, ...input }: IncidentInput,
): Partial<IncidentRow> & Pick<IncidentRow, 'date'> {
  if (kind !== 'accident')
    return { date: date ?? todayOf(ctx), minutes: kind === 'late' ? minutes : null };
  const occurredAt = input.occurredAt ?? ctx.now;
  return {
    date: dayIn(ctx.profile.timeZone, occurredAt),
    occurredAt,
    text,
    witness: witness || null,
  };
}

/** Enough for the branch to ring the client straight from its mailbox. */
function newsOf(ctx: WorkerContext, incident: Incident, language: Language): string {
  const format = formatFor(language);
  const name = incident.kind === 'late' ? incidentName(incident, format) : ABSENCE_OR_ACCIDENT;
  // A day in the past would give an accident away.
  const day = incident.kind === 'accident' ? todayOf(ctx) : incident.date;
  return [name[language], format.weekdayDate(day), incident.assignment.client].join(', ');
}

export async function addPhoto(
  ctx: WorkerContext,
  id: string,
  storageKey: string,
): Promise<Incident> {
  const { db, workerRef } = ctx;
  await lockWorker(ctx, workerRef);
  const isMyAccident = and(isMine(ctx, id), eq(incidents.kind, 'accident'));
  const accident = found(await db.select().from(incidents).where(isMyAccident));
  if (accident.photoKey === storageKey) return readIncident(ctx, id);
  if (accident.photoKey) throw incidentRefusals.accident_has_photo();

  await attachUpload(
    ctx,
    { storageKey, field: 'storageKey', purpose: 'accident' },
    { profileId: null, workerRef, agencyMayRead: true },
  );
  // The agency may have read the report before its photo arrived, so the report waits again.
  await changeRow(ctx, incidents, id, { photoKey: storageKey, status: 'sent' });
  await recordEvent(ctx, 'incident.updated', { workerRef, incidentId: accident.id });
  await signal(ctx, { workerRef });
  return readIncident(ctx, id);
}

export function readPhoto(ctx: WorkerContext, id: string): Promise<FileRow> {
  return attachedFile(ctx, incidents.photoKey, isMine(ctx, id));
}
