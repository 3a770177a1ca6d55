import { and, between, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ParsedInput, RouteOutput } from '@shared/api/route';
import type { vaultRoutes } from '@shared/work/vault/routes';
import type { WorkerContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { vaultItems, type VaultItemRow } from './tables';

/** What the worker may see: everything of theirs that was not retracted. */
export function isInVaultOf(workerRef: string, year?: string): SQL | undefined {
  return and(
    eq(vaultItems.workerRef, workerRef),
    isNull(vaultItems.retraction),
    year ? between(vaultItems.period, `${year}-01`, `${year}-12`) : undefined,
  );
}

export async function listVault(
  { db, workerRef }: WorkerContext,
  { query: { year, period, kind, cursor } }: ParsedInput<typeof vaultRoutes.list>,
): Promise<RouteOutput<typeof vaultRoutes.list>> {
  const itsYear = sql<string>`left(${vaultItems.period}, 4)`;
  const [page, years] = await Promise.all([
    readPage(db.select().from(vaultItems).$dynamic(), {
      where: and(
        isInVaultOf(workerRef, year),
        period ? eq(vaultItems.period, period) : undefined,
        kind && eq(vaultItems.kind, kind),
      ),
      by: { period: vaultItems.period, createdAt: vaultItems.createdAt, id: vaultItems.id },
      cursor,
    }),
    db
      .selectDistinct({ year: itsYear })
      .from(vaultItems)
      .where(isInVaultOf(workerRef))
      .orderBy(desc(itsYear)),
  ]);
  return { ...page, years: years.map((row) => row.year) };
}

export async function myVaultItem(
  { db, workerRef }: WorkerContext,
  id: string,
): Promise<VaultItemRow> {
  const mine = and(isInVaultOf(workerRef), eq(vaultItems.id, id));
  return found(await db.select().from(vaultItems).where(mine));
}

/** A whole vault, or one year of it, oldest first. */
export function wholeVault(
  { db }: Context,
  workerRef: string,
  year?: string,
): Promise<VaultItemRow[]> {
  return db
    .select()
    .from(vaultItems)
    .where(isInVaultOf(workerRef, year))
    .orderBy(vaultItems.period, vaultItems.createdAt);
}
