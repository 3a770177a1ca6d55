import { and, sql } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import type { Instant } from '@shared/time';
import { offers, type OfferRow } from '../../hiring/offers/tables';
import { readPage } from '../../platform/db/page';
import type { Content } from '../../platform/http/endpoint';
import { exportButton, exportList, shownSlice, type Slice } from '../kit/excel';
import { filters } from '../kit/forms';
import { deskPage, MENU } from '../kit/layout';
import { linkButton, type Standing } from '../kit/parts';
import { path, type DeskContext } from '../kit/route';
import { pagedTable, type Column } from '../kit/table';
import { WORDS } from '../kit/words';

export const NEW_OFFER = { fr: 'Nouvelle offre', en: 'New offer' };

export function offerPath({ id }: { id: string }): string {
  return path`/desk/offers/${id}`;
}

export function offerStanding(
  { withdrawnAt, expiresAt, publishedAt }: OfferRow,
  now: Instant,
): Standing {
  if (withdrawnAt) return [{ fr: 'Retirée', en: 'Withdrawn' }, 'quiet'];
  if (expiresAt && expiresAt <= now) return [{ fr: 'Expirée', en: 'Expired' }, 'quiet'];
  return publishedAt > now
    ? [{ fr: 'À paraître', en: 'Scheduled' }, 'wait']
    : [{ fr: 'En ligne', en: 'Online' }, 'good'];
}

function findOffers({ db, query: { q } }: DeskContext, slice: Slice): Promise<Page<OfferRow>> {
  const { id, title, company, city, updatedAt } = offers;
  const said = sql`lower(concat_ws(' ', ${id}, ${title}, ${company}, ${city}))`;
  const where = and(
    ...(q?.split(/\s+/, 10) ?? []).map((word) => sql`strpos(${said}, lower(${word})) > 0`),
  );
  return readPage(db.select().from(offers).$dynamic(), { ...slice, where, by: { updatedAt, id } });
}

function columnsFor({ language, format, now }: DeskContext): Column<OfferRow>[] {
  const words = OFFER_WORDS[language];
  return [
    [WORDS.jobTitle, ({ title }) => title, offerPath],
    [WORDS.reference, ({ id }) => id],
    [WORDS.city, ({ city }) => city],
    [words.contractType, ({ contractType }) => words.contractTypes[contractType]],
    [{ fr: 'Publiée le', en: 'Published on' }, ({ publishedAt }) => format.date(publishedAt)],
    [WORDS.status, (offer) => offerStanding(offer, now)],
  ];
}

export async function offersPage(ctx: DeskContext): Promise<Content> {
  return deskPage(ctx, {
    under: 'offers',
    tools: [
      exportButton(ctx, '/desk/offers.xlsx'),
      linkButton(ctx, '/desk/new-offer', NEW_OFFER, 'primary'),
    ],
    body: [
      filters(ctx, [
        {
          name: 'q',
          label: { fr: 'Intitulé, ville ou référence', en: 'Title, town or reference' },
        },
      ]),
      pagedTable(ctx, await findOffers(ctx, shownSlice(ctx)), {
        columns: columnsFor(ctx),
        empty: {
          fr: 'Aucune offre ici. Rédigez-en une, ou importez-les depuis « Fichiers ».',
          en: 'No offers here. Write one, or import them under “Files”.',
        },
      }),
    ],
  });
}

export function exportOffers(ctx: DeskContext): Promise<Content> {
  return exportList(ctx, MENU.offers.title, columnsFor(ctx), findOffers);
}
