import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    papers: 'Its papers',
    acceptedOn: 'Accepted on {{date}}',
    signedOn: 'Signed on {{date}}',
    earnings: 'What it has earned',
  },
  fr: {
    papers: 'Papiers de la mission',
    acceptedOn: 'Acceptée le {{date}}',
    signedOn: 'Signé le {{date}}',
    earnings: 'Ce que vous avez gagné',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    job: typeof texts.en;
  }
}
