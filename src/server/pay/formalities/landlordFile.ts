import { and, desc, eq, inArray } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { LANDLORD_FILE_NAME, MONTHS_ASKED } from '@shared/pay/formalities/formalities';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import { HOUR_MS, shiftDay } from '@shared/time';
import { assignmentAtHand } from '@shared/work/assignments/atHand';
import { nameOfCaller, type WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { reportIfLost } from '../../identity/files/contents';
import { readFileContent } from '../../identity/files/files';
import { noteOpened } from '../../identity/files/openings';
import { files } from '../../identity/files/tables';
import { Content } from '../../platform/http/endpoint';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { assignmentsSince } from '../../work/availability/calendar';
import { contracts, type ContractRow } from '../../work/contracts/tables';
import { isInVaultOf } from '../../work/vault/items';
import { vaultItems, type VaultItemRow } from '../../work/vault/tables';

const LANDLORD_FILES: RateLimit = { name: 'landlord files', max: 60, windowMs: HOUR_MS };

/** Every payslip of the last months that have one, latest first. A month can hold several. */
export function lastPayslips({ db, workerRef }: WorkerContext): Promise<VaultItemRow[]> {
  const { period, kind, createdAt } = vaultItems;
  const isPayslip = and(isInVaultOf(workerRef), eq(kind, 'payslip'));
  const months = db
    .selectDistinct({ period })
    .from(vaultItems)
    .where(isPayslip)
    .orderBy(desc(period))
    .limit(MONTHS_ASKED);

  return db
    .select()
    .from(vaultItems)
    .where(and(isPayslip, inArray(period, months)))
    .orderBy(desc(period), desc(createdAt));
}

/** The signed contract of the assignment under way, or else of the next, then its amendments. */
export async function currentContracts(ctx: WorkerContext): Promise<ContractRow[]> {
  const { db, workerRef, profile, now } = ctx;
  const standing = await assignmentsSince(ctx, shiftDay(todayOf(ctx), -1));
  const ids = standing.map(({ id }) => id);
  const signed = await db
    .select()
    .from(contracts)
    .where(
      and(
        eq(contracts.workerRef, workerRef),
        eq(contracts.status, 'signed'),
        inArray(contracts.assignmentId, ids),
      ),
    )
    .orderBy(contracts.createdAt);

  const covered = standing.filter(({ id }) => signed.some((one) => one.assignmentId === id));
  const current = assignmentAtHand(covered, profile.timeZone, now);
  return signed.filter(({ assignmentId }) => assignmentId === current?.id);
}

export function fileKeysOf(payslips: VaultItemRow[], signed: ContractRow[]): string[] {
  return [...payslips.map(({ fileKey }) => fileKey), ...signed.map(({ pdfKey }) => pdfKey)];
}

/** It is never stored, so a payslip that the agency retracts leaves no copy. */
export async function landlordFile(ctx: WorkerContext): Promise<Content> {
  await spend(ctx, LANDLORD_FILES, ctx.workerRef);
  const keys = fileKeysOf(await lastPayslips(ctx), await currentContracts(ctx));
  if (keys.length === 0) throw commonRefusals.not_found();

  const isPart = inArray(files.storageKey, keys);
  for (const { storageKey, fileName } of await ctx.db.select().from(files).where(isPart)) {
    if (await reportIfLost(ctx, storageKey, nameOfCaller(ctx)))
      throw fileRefusals.file_lost({ fileName });
  }
  const joined = await ctx.pdf.join(
    await Promise.all(keys.map((key) => readFileContent(ctx, key))),
  );
  if (typeof joined === 'string') throw fileRefusals[joined]();
  await noteOpened(ctx, isPart);
  return new Content(MIMES.pdf, Buffer.from(joined), LANDLORD_FILE_NAME[ctx.profile.language]);
}
