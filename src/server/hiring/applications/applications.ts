import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput, RouteOutput } from '@shared/api/route';
import {
  checkConsent,
  OPEN_STATUSES,
  type Application,
  type ApplicationInput,
} from '@shared/hiring/applications/application';
import { applicationRefusals } from '@shared/hiring/applications/refusals';
import type { applicationRoutes } from '@shared/hiring/applications/routes';
import { offerSchema } from '@shared/hiring/offers/offer';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { mapPage, readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { handOverCv } from '../cvs/cvs';
import { readOpenOffer } from '../offers/offers';
import { lockApplication, moveApplication } from './status';
import { applications, type ApplicationRow } from './tables';

/** Each one carries its offer's whole text. */
const PAGE_SIZE = 20;

const isUnderWay = inArray(applications.status, OPEN_STATUSES);

function isMine({ profile }: AccountContext): SQL {
  return eq(applications.userId, profile.id);
}

export function presentApplication({
  storageKey,
  fileName,
  mime,
  sizeBytes,
  ...row
}: ApplicationRow): Application {
  return { ...row, cv: { storageKey, fileName, mime, sizeBytes } };
}

export async function apply(
  ctx: AccountContext,
  { offerId, cvId, message, consent }: ApplicationInput,
): Promise<Application> {
  const { db, profile, now } = ctx;
  enforce(checkConsent(consent));
  const offer = await readOpenOffer(ctx, offerId, 'offerId');
  const cv = await handOverCv(ctx, cvId);

  const [row] = await db
    .insert(applications)
    .values({
      userId: profile.id,
      offerId,
      cvId,
      ...cv,
      message: message || null,
      status: 'sent',
      history: [{ status: 'sent', at: now }],
      offerSnapshot: offerSchema.parse(offer),
      consentedAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw applicationRefusals.already_applied();

  await recordEvent(ctx, 'application.sent', {
    applicationId: row.id,
    profileId: profile.id,
    offerId,
    storageKey: cv.storageKey,
  });
  return presentApplication(row);
}

export async function listApplications(
  ctx: AccountContext,
  { query: { stage, offerId, cursor } }: ParsedInput<typeof applicationRoutes.list>,
): Promise<RouteOutput<typeof applicationRoutes.list>> {
  const [page, openCount] = await Promise.all([
    readPage(ctx.db.select().from(applications).$dynamic(), {
      where: and(
        isMine(ctx),
        stage && (stage === 'open' ? isUnderWay : not(isUnderWay)),
        offerId ? eq(applications.offerId, offerId) : undefined,
      ),
      by: { createdAt: applications.createdAt, id: applications.id },
      cursor,
      size: PAGE_SIZE,
    }),
    ctx.db.$count(applications, and(isMine(ctx), isUnderWay)),
  ]);
  return { ...mapPage(page, presentApplication), openCount };
}

export async function appliedOfferIds(ctx: AccountContext): Promise<string[]> {
  const { offerId } = applications;
  const rows = await ctx.db
    .select({ offerId })
    .from(applications)
    .where(isMine(ctx))
    .orderBy(offerId);
  return rows.map((row) => row.offerId);
}

export async function findApplications(ctx: AccountContext, where?: SQL): Promise<Application[]> {
  const rows = await ctx.db
    .select()
    .from(applications)
    .where(and(isMine(ctx), where))
    .orderBy(applications.createdAt);
  return rows.map(presentApplication);
}

export async function readApplication(ctx: AccountContext, id: string): Promise<Application> {
  return found(await findApplications(ctx, eq(applications.id, id)));
}

export async function withdrawApplication(ctx: AccountContext, id: string): Promise<Application> {
  const profileId = ctx.profile.id;
  const current = await lockApplication(ctx, { id, userId: profileId });
  const row = await moveApplication(ctx, current, { status: 'withdrawn' });
  await recordEvent(ctx, 'application.withdrawn', {
    applicationId: row.id,
    profileId,
    offerId: row.offerId,
  });
  return presentApplication(row);
}
