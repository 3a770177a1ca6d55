import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Hours diary',
    note: 'Note my hours',
    private: 'The agency does not see this diary, unless you ask it to export your data.',
    offline: 'Offline. What you note stays on this phone until the signal is back.',
    empty: {
      title: 'Nothing noted yet',
      body: 'Note each day as you finish. If a statement says otherwise, Jalon will show you.',
    },
    lastNight: 'Last night',
    sameAsYesterday: 'Same as yesterday',
    sameAs: 'Same as {{day}}',
    pause: '{{pause}} break',
    planned: { title: 'Did you work these hours?', confirm: 'Confirm' },
    other: {
      label: 'For another employer',
      short: 'another employer',
      detail: 'These hours are never set against the agency’s statements.',
    },
    draft: 'Draft',
    unsaved_one: '{{count}} day of your hours diary is not saved yet, and will be lost.',
    unsaved_other: '{{count}} days of your hours diary are not saved yet, and will be lost.',
    lost_one: '{{count}} day of your hours diary had not been sent, and was lost.',
    lost_other: '{{count}} days of your hours diary had not been sent, and were lost.',
    day: 'Day the shift began',
    worked: 'Time worked',
    overnight: 'A night shift: it ends the next day.',
    clockChange: 'The clocks change that night. This is the time really worked.',
    noted: '{{hours}} noted',
    moves: 'These hours will move here from {{date}}.',
    replace: {
      title: 'Replace those hours?',
      body: 'You had noted {{shift}} for {{date}}. Those hours will be lost.',
      unread: 'If you had already noted hours at that time for {{date}}, they will be lost.',
      confirm: 'Replace the hours',
    },
    erase: {
      action: 'Erase',
      title: 'Erase these hours?',
      body: 'You had noted {{shift}} for {{date}}.',
      confirm: 'Erase the hours',
      done: 'Hours erased',
    },
    menuHint: 'Note your own hours',
  },
  fr: {
    title: 'Carnet d’heures',
    note: 'Noter mes heures',
    private: 'L’agence ne voit pas ce carnet, sauf si vous lui demandez d’exporter vos données.',
    offline: 'Hors ligne. Vos heures restent sur ce téléphone jusqu’au retour du réseau.',
    empty: {
      title: 'Rien de noté pour l’instant',
      body: 'Notez chaque journée en sortant. Si un relevé dit autre chose, Jalon vous le montrera.',
    },
    lastNight: 'La nuit dernière',
    sameAsYesterday: 'Comme hier',
    sameAs: 'Comme {{day}}',
    pause: 'pause {{pause}}',
    planned: { title: 'Avez-vous fait ces heures ?', confirm: 'Confirmer' },
    other: {
      label: 'Pour un autre employeur',
      short: 'autre employeur',
      detail: 'Ces heures ne sont pas comparées aux relevés de l’agence.',
    },
    draft: 'Brouillon',
    unsaved_one: '{{count}} journée de votre carnet n’est pas encore enregistrée et sera perdue.',
    unsaved_other:
      '{{count}} journées de votre carnet ne sont pas encore enregistrées et seront perdues.',
    lost_one: '{{count}} journée de votre carnet n’était pas envoyée et a été perdue.',
    lost_other: '{{count}} journées de votre carnet n’étaient pas envoyées et ont été perdues.',
    day: 'Jour de la prise de poste',
    worked: 'Temps travaillé',
    overnight: 'Poste de nuit : il se termine le lendemain.',
    clockChange: 'On change d’heure cette nuit-là. C’est le temps réellement travaillé.',
    noted: 'C’est noté : {{hours}}',
    moves: 'Les heures du {{date}} seront déplacées à ce jour.',
    replace: {
      title: 'Remplacer ces heures ?',
      body: 'Vous aviez noté {{shift}} pour le {{date}}. Ces heures seront perdues.',
      unread:
        'Si vous aviez déjà noté des heures au même moment pour le {{date}}, elles seront perdues.',
      confirm: 'Remplacer les heures',
    },
    erase: {
      action: 'Effacer',
      title: 'Effacer ces heures ?',
      body: 'Vous aviez noté {{shift}} pour le {{date}}.',
      confirm: 'Effacer les heures',
      done: 'Heures effacées',
    },
    menuHint: 'Notez vous-même vos heures',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    diary: typeof texts.en;
  }
}
