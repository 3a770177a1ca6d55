import { and, eq, lt } from 'drizzle-orm';
import { contextOf } from '../../platform/context';
import { FileError, type ImportContext } from '../../platform/imports';
import type { Outcome } from '../../platform/imports/kind';
import { isListed } from '../offers/offers';
import { offers } from '../offers/tables';
import { withdrawOffers } from './writes';

export const MAX_WITHDRAWN_PERCENT = 20;
const WITHDRAWN_AT_ONCE = 1000;

function nothingWithdrawn(fr: string, en: string): FileError {
  return new FileError({ fr: `Rien n’a été retiré : ${fr}`, en: `Nothing was withdrawn: ${en}` });
}

/**
 * Withdraws the source's offers that the file did not mention, and says how many. `ctx` is the one
 * that the import began with, so the share is that of the offers which were open before it.
 */
export async function withdrawAbsent(
  ctx: ImportContext,
  source: string,
  { accepted, mentions, damagedRow }: Outcome,
): Promise<number> {
  if (damagedRow) {
    throw nothingWithdrawn(
      `le fichier est tronqué ou abîmé à la ligne ${damagedRow}.`,
      `the file is cut short or damaged at row ${damagedRow}.`,
    );
  }
  if (accepted === 0)
    throw nothingWithdrawn('le fichier n’a aucune offre.', 'the file holds no offer.');
  const open = await ctx.db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.source, source), isListed(ctx.now), lt(offers.createdAt, ctx.now)));
  const absent = open.map(({ id }) => id).filter((id) => !mentions(id));
  if (!ctx.options.force && absent.length * 100 > open.length * MAX_WITHDRAWN_PERCENT) {
    throw nothingWithdrawn(
      `il manque au fichier ${absent.length} des ${open.length} offres ouvertes de "${source}", soit plus de ${MAX_WITHDRAWN_PERCENT} %. Si c’est voulu, ajoutez --force.`,
      `the file lacks ${absent.length} of the ${open.length} open offers from "${source}", which is over ${MAX_WITHDRAWN_PERCENT}%. If that is meant, add --force.`,
    );
  }
  for (let start = 0; !ctx.dryRun && start < absent.length; start += WITHDRAWN_AT_ONCE) {
    await withdrawOffers(contextOf(ctx), absent.slice(start, start + WITHDRAWN_AT_ONCE));
  }
  return absent.length;
}
