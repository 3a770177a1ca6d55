import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    ...OFFER_WORDS.en,
    title: 'Offer',
    new: 'New',
    daysAgo: '{{days}} days ago',
    workingTime: 'Working time',
    sector: 'Sector',
    published: 'Published',
    workplace: 'Workplace',
    commute: 'Check the journey',
    save: 'Save {{title}}',
    share: 'Share',
    startsOn: 'From {{date}}',
    startsNow: 'Starts now',
    closed: 'Closed',
  },
  fr: {
    ...OFFER_WORDS.fr,
    title: 'Offre',
    new: 'Nouveau',
    daysAgo: 'Il y a {{days}} j',
    workingTime: 'Temps de travail',
    sector: 'Secteur',
    published: 'Publication',
    workplace: 'Lieu de travail',
    commute: 'Estimer le trajet',
    save: 'Enregistrer {{title}}',
    share: 'Partager',
    startsOn: 'Dès le {{date}}',
    startsNow: 'Dès maintenant',
    closed: 'Clôturée',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    offers: typeof texts.en;
  }
}
