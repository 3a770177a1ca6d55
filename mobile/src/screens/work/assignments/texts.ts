import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Assignments',
    going: 'Going on assignment',
    stages: { upcoming: 'Upcoming', current: 'Under way', ended: 'Ended', cancelled: 'Cancelled' },
    empty: {
      title: 'No assignment yet',
      body: 'An assignment appears here once the agency confirms it.',
    },
    rate: '{{rate}} gross /h',
    start: 'Start: {{date}} at {{time}}',
    until: 'Until {{date}}',
    askFor: 'Ask for: {{contactRole}}',
    callSite: 'Call the site',
    directions: 'Directions',
    checklist: 'Checklist · {{progress}}',
    equipment: 'Required equipment',
    documents: 'Documents to bring',
    cancelled: {
      title: 'Assignment cancelled',
      body: 'The agency has cancelled this assignment ({{dates}}). Do not go to the site.',
    },
    menuHint: 'Past and upcoming',
  },
  fr: {
    title: 'Missions',
    going: 'Partir en mission',
    stages: { upcoming: 'À venir', current: 'En cours', ended: 'Terminée', cancelled: 'Annulée' },
    empty: {
      title: 'Pas encore de mission',
      body: 'Une mission apparaît ici dès que l’agence la confirme.',
    },
    rate: '{{rate}} brut /h',
    start: 'Début : {{date}} à {{time}}',
    until: 'Jusqu’au {{date}}',
    askFor: 'Contact : {{contactRole}}',
    callSite: 'Appeler le site',
    directions: 'Itinéraire',
    checklist: 'À préparer · {{progress}}',
    equipment: 'Équipement obligatoire',
    documents: 'Documents à apporter',
    cancelled: {
      title: 'Mission annulée',
      body: 'L’agence a annulé cette mission ({{dates}}). Ne vous rendez pas sur le site.',
    },
    menuHint: 'Passées et à venir',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    assignments: typeof texts.en;
  }
}
