import { sql } from 'drizzle-orm';
import type { Offer } from '@shared/hiring/offers/offer';
import type { Context } from '../../platform/context';
import { defineImport, type Importer, type ImportKind, type RowOf } from '../../platform/imports';
import type { Columns } from '../../platform/imports/columns';
import { offers } from '../offers/tables';
import { tidyIndex } from '../search/indexing';
import {
  FRANCE_TRAVAIL_COLUMNS,
  FRANCE_TRAVAIL_MADE_FROM,
  fromFranceTravail,
} from './franceTravail';
import { fromOwnColumns, OWN_COLUMNS, OWN_MADE_FROM, UNDATED } from './ownColumns';
import { MAX_WITHDRAWN_PERCENT, withdrawAbsent } from './replace';
import { sourceOf, type UsualSource } from './sources';
import { writeOfferRows, writeOffers } from './writes';

function offerKind<Of extends Columns>(
  usualSource: UsualSource,
  columns: Of,
  madeFrom: ImportKind['madeFrom'],
  fromRow: (row: RowOf<Of>) => Offer,
): ImportKind {
  return defineImport({
    columns,
    madeFrom,
    key: ['id'],
    fromRow,
    async writeBatch(ctx, batch) {
      // Entries that are rolled back tell nothing, and weigh on search until they are vacuumed.
      const write = ctx.dryRun ? writeOfferRows : writeOffers;
      return write(ctx, await dated(ctx, batch), sourceOf(ctx, usualSource));
    },
    async finish(ctx, outcome) {
      const source = sourceOf(ctx, usualSource);
      const withdrawn = ctx.options.replace
        ? await withdrawAbsent(ctx, source, outcome)
        : undefined;
      if (!ctx.dryRun) await tidyIndex(ctx.db);
      return withdrawn;
    },
  });
}

/** An offer with no date is published when it is first imported, and is not news again the next day. */
async function dated({ db, now }: Context, batch: Offer[]): Promise<Offer[]> {
  const ids = batch.filter(({ publishedAt }) => publishedAt === UNDATED).map(({ id }) => id);
  if (ids.length === 0) return batch;
  const held = await db
    .select({ id: offers.id, publishedAt: offers.publishedAt })
    .from(offers)
    .where(sql`${offers.id} = any(${sql.param(ids)})`);
  const dates = new Map(held.map(({ id, publishedAt }) => [id, publishedAt]));
  return batch.map((offer) =>
    offer.publishedAt === UNDATED ? { ...offer, publishedAt: dates.get(offer.id) ?? now } : offer,
  );
}

export const offerImport: Importer = {
  name: 'offers',
  title: { fr: 'Offres d’emploi', en: 'Job offers' },
  job: 'recruiting',
  options: [
    {
      name: 'source',
      value: 'name',
      text: {
        fr: 'Le flux d’où vient le fichier (par défaut "france-travail" ou "agency", selon ses colonnes)',
        en: 'The feed that the file comes from (by default "france-travail" or "agency", by its columns)',
      },
    },
    {
      name: 'replace',
      text: {
        fr: 'Retirer les offres de ce flux qui ne sont pas dans le fichier',
        en: 'Withdraw the feed’s offers that are not in the file',
      },
    },
    {
      name: 'force',
      text: {
        fr: `Permettre d’en retirer plus de ${MAX_WITHDRAWN_PERCENT} %`,
        en: `Allow over ${MAX_WITHDRAWN_PERCENT}% of them to be withdrawn`,
      },
    },
  ],
  kinds: [
    offerKind('agency', OWN_COLUMNS, OWN_MADE_FROM, fromOwnColumns),
    offerKind(
      'france-travail',
      FRANCE_TRAVAIL_COLUMNS,
      FRANCE_TRAVAIL_MADE_FROM,
      fromFranceTravail,
    ),
  ],
};
