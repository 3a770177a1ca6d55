import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('offers', {
  en: {
    ...OFFER_WORDS.en,
    title: 'Offer',
    new: 'New',
    daysAgo: '{{days}} days ago',
    workingTime: 'Working time',
    sector: 'Sector',
    sectors: {
      agriculture: 'Farming and nature',
      crafts: 'Arts and crafts',
      finance: 'Banking and property',
      sales: 'Retail and sales',
      media: 'Communication and media',
      construction: 'Construction',
      hospitality: 'Hospitality and leisure',
      industry: 'Industry',
      maintenance: 'Maintenance',
      health: 'Health',
      services: 'Personal and public services',
      entertainment: 'Entertainment',
      office: 'Office and IT',
      transport: 'Transport and logistics',
      other: 'Other',
    },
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
    sectors: {
      agriculture: 'Agriculture et nature',
      crafts: 'Artisanat d’art',
      finance: 'Banque et immobilier',
      sales: 'Commerce et vente',
      media: 'Communication et médias',
      construction: 'BTP',
      hospitality: 'Hôtellerie, restauration, loisirs',
      industry: 'Industrie',
      maintenance: 'Maintenance',
      health: 'Santé',
      services: 'Services à la personne et collectivités',
      entertainment: 'Spectacle',
      office: 'Bureau et informatique',
      transport: 'Transport et logistique',
      other: 'Autre',
    },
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
