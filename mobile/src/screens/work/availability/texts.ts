import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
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
    older: { title: 'Older periods', more: 'Show more' },
    oddDates: {
      title: 'Are these dates right?',
      past: 'From {{from}} to {{to}}: this starts in the past.',
      far: 'From {{from}} to {{to}}: this ends more than a year from now.',
      confirm: 'Confirm these dates',
      change: 'Change the dates',
    },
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
    older: { title: 'Périodes plus anciennes', more: 'Voir plus' },
    oddDates: {
      title: 'Ces dates sont-elles les bonnes ?',
      past: 'Du {{from}} au {{to}} : cette période commence dans le passé.',
      far: 'Du {{from}} au {{to}} : cette période se termine dans plus d’un an.',
      confirm: 'Confirmer ces dates',
      change: 'Modifier les dates',
    },
    menuHint: 'Dites quand vous êtes libre',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    availability: typeof texts.en;
  }
}
