import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('availability', {
  en: {
    title: 'Availability',
    kind: 'I am',
    kinds: {
      available: 'Available',
      unavailable: 'Unavailable',
      assignment: 'Assignment',
      leave: 'Leave',
    },
    tapFirst: 'To add a period, tap its first day, then its last.',
    tapLast: 'From {{date}}. Now tap the last day.',
    add: 'Add a period',
    newPeriod: 'New period',
    editPeriod: 'Edit the period',
    remove: 'Delete this period',
    replaces: 'This replaces what you had said for these days. It cancels no assignment.',
    sent: 'Your availability has been sent to the agency.',
    menuHint: 'Say when you can work',
  },
  fr: {
    title: 'Disponibilités',
    kind: 'Je suis',
    kinds: {
      available: 'Disponible',
      unavailable: 'Indisponible',
      assignment: 'Mission',
      leave: 'Absence',
    },
    tapFirst: 'Touchez le premier jour d’une période, puis le dernier.',
    tapLast: 'Dès le {{date}}. Touchez le dernier jour.',
    add: 'Ajouter une période',
    newPeriod: 'Nouvelle période',
    editPeriod: 'Modifier la période',
    remove: 'Supprimer cette période',
    replaces:
      'Cette période remplace ce que vous aviez indiqué pour ces jours. Elle n’annule aucune mission.',
    sent: 'Vos disponibilités sont envoyées à l’agence.',
    menuHint: 'Dites quand vous êtes libre',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    availability: typeof texts.en;
  }
}
