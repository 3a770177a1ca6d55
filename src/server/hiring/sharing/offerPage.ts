import { and, eq } from 'drizzle-orm';
import { formatFor } from '@shared/format';
import { employerOf, hoursOf, OFFER_WORDS, payOf } from '@shared/hiring/offers/wording';
import { linkTo } from '@shared/links';
import type { PublicContext } from '../../identity/access/callers';
import type { Content } from '../../platform/http/endpoint';
import { appButton, facts, html, page } from '../../platform/pages/page';
import { isOpen } from '../offers/offers';
import { offers } from '../offers/tables';

const WORDS = {
  fr: {
    ...OFFER_WORDS.fr,
    apply: 'Postuler dans Jalon',
    needsApp: 'Pour postuler, installez l’application Jalon sur votre téléphone.',
    closed: 'Cette offre n’est plus en ligne',
    closedBody: 'Elle a été pourvue ou retirée, ou le lien est incomplet.',
    others: 'Voir les autres offres',
  },
  en: {
    ...OFFER_WORDS.en,
    apply: 'Apply in Jalon',
    needsApp: 'To apply, install the Jalon app on your phone.',
    closed: 'This offer is no longer online',
    closedBody: 'It has been filled or withdrawn, or the link is incomplete.',
    others: 'See the other offers',
  },
};

function closedPage(ctx: PublicContext): Content {
  const { language } = ctx;
  const { closed, closedBody, others } = WORDS[language];
  const body = html`<p>${closedBody}</p>
    ${appButton(ctx, linkTo('Search'), others)}`;
  return page({ language, title: closed, body, status: 404 });
}

export async function offerPage(ctx: PublicContext, id: string): Promise<Content> {
  const { db, now, language } = ctx;
  const [offer] = await db
    .select()
    .from(offers)
    .where(and(eq(offers.id, id), isOpen(now)));
  if (!offer) return closedPage(ctx);

  const words = WORDS[language];
  const format = formatFor(language);
  const employer = employerOf(offer, format);
  const contract = words.contractTypes[offer.contractType];
  const pay = payOf(offer, format);
  const terms = facts([
    [words.contractType, contract],
    [words.pay, pay],
    [words.hours, hoursOf(offer, format)],
    [words.startDate, offer.startDate && format.date(offer.startDate)],
  ]);
  return page({
    language,
    title: offer.title,
    preview: [employer, contract, pay].filter(Boolean).join(' · '),
    body: html`<p class="muted">${employer}</p>
      ${terms} ${appButton(ctx, linkTo('Offer', { id }), words.apply)}
      <p class="muted">${words.needsApp}</p>
      <h2>${words.description}</h2>
      <p class="typed">${offer.description}</p>`,
  });
}
