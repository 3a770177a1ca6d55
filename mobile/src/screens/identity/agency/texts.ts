import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    unnamed: 'The agency',
    contact: 'Contact the agency',
    contactHint: 'Phone and address',
    call: 'Call the agency',
    directions: 'Directions',
    ask: 'Ask the agency a question',
  },
  fr: {
    unnamed: 'L’agence',
    contact: 'Contacter l’agence',
    contactHint: 'Téléphone et adresse',
    call: 'Appeler l’agence',
    directions: 'Itinéraire',
    ask: 'Poser une question à l’agence',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    agency: typeof texts.en;
  }
}
