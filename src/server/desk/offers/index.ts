import { refField } from '@shared/api/fields';
import type { Offer } from '@shared/hiring/offers/offer';
import { readOffer } from '../../hiring/offers/offers';
import { offerFrom } from '../../hiring/postings/posting';
import { withdrawOffers, writeOffers } from '../../hiring/postings/writes';
import type { Content } from '../../platform/http/endpoint';
import { action, form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { badge, card } from '../kit/parts';
import type { DeskContext, Redirect, StaffRoute } from '../kit/route';
import { newReference, valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';
import { exportOffers, NEW_OFFER, offerPath, offersPage, offerStanding } from './listPage';
import { offerFields, postingIn } from './offerForm';

function newOfferPage(ctx: DeskContext): Content {
  const hidden = { id: newReference('O') };
  const label = { fr: 'Publier l’offre', en: 'Publish the offer' };
  return deskPage(ctx, {
    under: 'offers',
    title: NEW_OFFER,
    body: card(form(ctx, { to: '/desk/new-offer', hidden, fields: offerFields(ctx, {}), label })),
  });
}

async function offerPage(ctx: DeskContext): Promise<Content> {
  const offer = await readOffer(ctx, ctx.params.id!);
  const [standing, colour] = offerStanding(offer, ctx.now);
  const withdrawal = action(ctx, {
    to: `${offerPath(offer)}/withdrawal`,
    label: { fr: 'Retirer l’offre', en: 'Withdraw the offer' },
    look: 'danger',
    explain: {
      fr: 'Elle disparaît de l’application. Les candidatures déjà reçues restent à traiter.',
      en: 'It disappears from the app. The applications already received still wait for an answer.',
    },
  });
  const label = offer.withdrawnAt ? { fr: 'Publier de nouveau', en: 'Publish again' } : WORDS.save;
  return deskPage(ctx, {
    under: 'offers',
    title: offer.title,
    tools: [badge(ctx.say(standing), colour), offer.withdrawnAt ? null : withdrawal],
    body: card(form(ctx, { to: offerPath(offer), fields: offerFields(ctx, offer), label })),
  });
}

async function publish(ctx: DeskContext, id: string, held: Partial<Offer> = {}): Promise<Redirect> {
  await writeOffers(ctx, [offerFrom(id, postingIn(ctx, held))], null);
  await logAct(ctx, { fr: `A enregistré l’offre ${id}`, en: `Saved offer ${id}` });
  return { to: offerPath({ id }), notice: WORDS.saved };
}

async function edit(ctx: DeskContext): Promise<Redirect> {
  const offer = await readOffer(ctx, ctx.params.id!);
  return publish(ctx, offer.id, offer);
}

async function withdraw(ctx: DeskContext): Promise<Redirect> {
  const { id } = await readOffer(ctx, ctx.params.id!);
  await withdrawOffers(ctx, [id]);
  await logAct(ctx, { fr: `A retiré l’offre ${id}`, en: `Withdrew offer ${id}` });
  return {
    to: '/desk/offers',
    notice: { fr: 'L’offre est retirée.', en: 'The offer has been withdrawn.' },
  };
}

const role = 'recruiter';

export const offerRoutes: StaffRoute[] = [
  { method: 'GET', path: '/desk/offers', role, handle: offersPage },
  { method: 'GET', path: '/desk/offers.xlsx', role, handle: exportOffers },
  { method: 'GET', path: '/desk/new-offer', role, handle: newOfferPage },
  {
    method: 'POST',
    path: '/desk/new-offer',
    role,
    handle: (ctx) => publish(ctx, valueIn(ctx.typed, 'id', refField)),
    formPage: newOfferPage,
  },
  { method: 'GET', path: '/desk/offers/:id', role, handle: offerPage },
  { method: 'POST', path: '/desk/offers/:id', role, handle: edit, formPage: offerPage },
  { method: 'POST', path: '/desk/offers/:id/withdrawal', role, handle: withdraw },
];
