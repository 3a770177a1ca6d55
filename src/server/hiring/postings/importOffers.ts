import { and, eq, lt } from 'drizzle-orm';
import type { Offer } from '@shared/hiring/offers/offer';
import { contextOf, type Context } from '../../platform/context';
import { defineImport, importFile, type ImportKind, type RowOf } from '../../platform/imports';
import type { Columns } from '../../platform/imports/columns';
import type { ImportOptions, ImportResult } from '../../platform/imports/importFile';
import { acceptedIn } from '../../platform/imports/report';
import { isListed } from '../offers/offers';
import { offers } from '../offers/tables';
import { FRANCE_TRAVAIL_COLUMNS, fromFranceTravail } from './franceTravail';
import { checkedOffer, OWN_COLUMNS } from './ownColumns';
import { withdrawOffers, writeOffers } from './writes';

export const MAX_WITHDRAWN_PERCENT = 20;
const WITHDRAWN_AT_ONCE = 1000;

type OfferKind = ImportKind & { source: string };
export type OfferImport = ImportResult<OfferKind>;

function offerKind<Of extends Columns>(
  source: string,
  columns: Of,
  fromRow: (row: RowOf<Of>) => Offer,
): OfferKind {
  const kind = defineImport({
    columns,
    key: ['id'],
    fromRow,
    writeBatch: (ctx, batch) => writeOffers(ctx, batch, source),
  });
  return { ...kind, source };
}

export function importOffers(
  ctx: Context,
  file: string,
  { source, ...options }: ImportOptions & { source?: string } = {},
): Promise<OfferImport> {
  const kinds = [
    offerKind(source ?? 'agency', OWN_COLUMNS, checkedOffer),
    offerKind(source ?? 'france-travail', FRANCE_TRAVAIL_COLUMNS, fromFranceTravail),
  ];
  return importFile(ctx, kinds, file, options);
}

/**
 * Withdraws the source's offers that the file did not mention, and says how many. `ctx` is the one
 * that the import began with, so the share is that of the offers which were open before it.
 */
export async function withdrawAbsent(
  ctx: Context,
  { kind: { source }, mentions, damagedRow, report }: OfferImport,
  { dryRun, force }: { dryRun?: boolean; force?: boolean },
): Promise<number> {
  if (damagedRow) {
    throw new Error(
      `Nothing was withdrawn: the file is cut short or damaged at row ${damagedRow}.`,
    );
  }
  if (acceptedIn(report) === 0) throw new Error('Nothing was withdrawn: the file holds no offer.');
  const open = await ctx.db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.source, source), isListed(ctx.now), lt(offers.createdAt, ctx.now)));
  const absent = open.map(({ id }) => id).filter((id) => !mentions(id));
  if (!force && absent.length * 100 > open.length * MAX_WITHDRAWN_PERCENT) {
    throw new Error(
      `Nothing was withdrawn: the file lacks ${absent.length} of the ${open.length} open offers from "${source}", which is over ${MAX_WITHDRAWN_PERCENT}%. If that is meant, add --force.`,
    );
  }
  for (let start = 0; !dryRun && start < absent.length; start += WITHDRAWN_AT_ONCE) {
    await withdrawOffers(contextOf(ctx), absent.slice(start, start + WITHDRAWN_AT_ONCE));
  }
  return absent.length;
}
