import { dayField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import type { Offer } from '@shared/hiring/offers/offer';
import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import { postingSchema, type Posting } from '@shared/hiring/postings/posting';
import {
  agencyDay,
  DEFAULT_TIME_ZONE,
  instantAt,
  shiftDay,
  shiftInstant,
  type Day,
  type Instant,
} from '@shared/time';
import type { Field } from '../../platform/pages/field';
import { deskRefusals } from '../kit/refusals';
import type { DeskContext } from '../kit/route';
import { centsIn, contractTypeField, eurosToType, valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';

const UNSAID: NonNullable<Field['options']>[number] = ['', { fr: 'Non précisé', en: 'Not stated' }];

function yesOrNo(name: string, label: Field['label'], value: boolean | null | undefined): Field {
  return {
    name,
    label,
    value: String(value),
    options: [UNSAID, ['true', { fr: 'Oui', en: 'Yes' }], ['false', { fr: 'Non', en: 'No' }]],
  };
}

function lastDayShown({ expiresAt }: Partial<Offer>): Day | undefined {
  return expiresAt ? agencyDay(shiftInstant(expiresAt, -1)) : undefined;
}

export function offerFields(ctx: DeskContext, offer: Partial<Offer>): Field[] {
  const words = OFFER_WORDS[ctx.language];
  return [
    { name: 'title', label: WORDS.jobTitle, value: offer.title, required: true },
    { name: 'city', label: WORDS.city, value: offer.city, required: true },
    { name: 'postcode', label: { fr: 'Code postal', en: 'Postcode' }, value: offer.postcode },
    {
      name: 'description',
      type: 'lines',
      label: 'Description',
      value: offer.description,
      required: true,
    },
    { name: 'company', label: { fr: 'Entreprise', en: 'Company' }, value: offer.company },
    contractTypeField(ctx, offer.contractType),
    {
      name: 'sector',
      label: { fr: 'Secteur', en: 'Sector' },
      value: offer.sector ?? 'other',
      options: Object.entries(words.sectors),
    },
    {
      name: 'salaryMin',
      label: { fr: 'Salaire brut, de (€)', en: 'Gross pay, from (€)' },
      value: eurosToType(ctx, offer.salaryMinCents),
    },
    {
      name: 'salaryMax',
      label: { fr: 'Jusqu’à (€)', en: 'Up to (€)' },
      value: eurosToType(ctx, offer.salaryMaxCents),
    },
    {
      name: 'salaryPeriod',
      label: { fr: 'Par', en: 'Per' },
      value: offer.salaryPeriod,
      options: [
        UNSAID,
        ['hour', { fr: 'Heure', en: 'Hour' }],
        ['month', WORDS.month],
        ['year', { fr: 'An', en: 'Year' }],
      ],
    },
    {
      name: 'workingTime',
      label: { fr: 'Temps de travail', en: 'Working time' },
      value: offer.workingTime,
      options: [UNSAID, ...Object.entries(words.workingTimes)],
    },
    { name: 'hours', label: words.hours, value: offer.hours },
    { name: 'startDate', type: 'date', label: words.startDate, value: offer.startDate },
    yesOrNo(
      'beginnersWelcome',
      { fr: 'Débutant accepté', en: 'Beginners welcome' },
      offer.beginnersWelcome,
    ),
    yesOrNo(
      'licenceRequired',
      { fr: 'Permis exigé', en: 'Driving licence required' },
      offer.licenceRequired,
    ),
    {
      name: 'lastDay',
      type: 'date',
      label: { fr: 'En ligne jusqu’au', en: 'Online until' },
      value: lastDayShown(offer),
    },
  ];
}

/** What the form does not show, such as the site's coordinates, stays as long as it still applies. */
export function postingIn(ctx: DeskContext, held: Partial<Offer>): Posting {
  const { typed } = ctx;
  const isSamePlace = typed.city === held.city && typed.postcode === held.postcode;
  const flag = (name: string): boolean | null => (typed[name] ? typed[name] === 'true' : null);
  return parseOrRefuse(postingSchema, {
    ...typed,
    ...(isSamePlace && { cityCode: held.cityCode, lat: held.lat, lng: held.lng }),
    romeCode: typed.title === held.title ? held.romeCode : null,
    salaryMinCents: centsIn(typed, 'salaryMin'),
    salaryMaxCents: centsIn(typed, 'salaryMax'),
    beginnersWelcome: flag('beginnersWelcome'),
    licenceRequired: flag('licenceRequired'),
    publishedAt: held.publishedAt ?? ctx.now,
    expiresAt: expiryIn(ctx, held),
  });
}

function expiryIn({ typed, now }: DeskContext, held: Partial<Offer>): Instant | null | undefined {
  const lastDay = valueIn(typed, 'lastDay', dayField.optional());
  if (lastDay === lastDayShown(held)) return held.expiresAt;
  if (lastDay && lastDay < agencyDay(now)) throw deskRefusals.already_past().at('lastDay');
  return lastDay && instantAt(DEFAULT_TIME_ZONE, shiftDay(lastDay, 1));
}
