import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'My paperwork',
    landlord: {
      title: 'For a landlord',
      file: 'Rental file',
      payslips_one: '{{count}} month’s payslip',
      payslips_other: '{{count}} months’ payslips',
      noPayslip: 'No payslip yet',
      contract: 'current contract',
      noContract: 'no current contract',
      nothing: 'Your payslips and your signed contract will make one PDF here.',
    },
    caf: {
      title: 'For the CAF',
      intro: 'The “montant net social” of your last salaries.',
      paidOn: '{{month}}, paid on {{date}}',
      onPayslip: 'See your payslip',
      nothing: 'Your “montant net social” will show here with your first salary.',
    },
    declaration: {
      title: 'For France Travail',
      days: 'From the month’s end to the 15th',
      remind: 'Remind me when it opens',
      how: 'In Jalon and by e-mail',
    },
    rights: {
      title: 'My rights',
      health: 'Health cover',
      unemployment: 'Unemployment benefit',
      reached: 'Reached',
      hoursDone: '{{hours}} worked',
      daysDone_one: '{{hours}} worked, on {{count}} day',
      daysDone_other: '{{hours}} worked, on {{count}} days',
      healthRule: 'It takes more than {{hours}} in {{months}} months.',
      byContract: 'Your contract gives it from its first day.',
      unemploymentRule:
        'It takes {{hours}} or {{days}} days in {{months}} months. Some people need less.',
      caveat:
        'Only this agency’s hours are counted here. Those worked elsewhere count too. Intérimaires Santé and France Travail decide.',
    },
    menuHint: 'Landlord, CAF, France Travail, rights',
  },
  fr: {
    title: 'Mes démarches',
    landlord: {
      title: 'Pour un logement',
      file: 'Dossier de location',
      payslips_one: '{{count}} mois de bulletins',
      payslips_other: '{{count}} mois de bulletins',
      noPayslip: 'Pas encore de bulletin',
      contract: 'contrat en cours',
      noContract: 'pas de contrat en cours',
      nothing: 'Vos bulletins et votre contrat signé feront ici un seul PDF.',
    },
    caf: {
      title: 'Pour la CAF',
      intro: 'Le « montant net social » de vos dernières paies.',
      paidOn: '{{month}}, payé le {{date}}',
      onPayslip: 'Voir votre bulletin',
      nothing: 'Votre « montant net social » sera ici dès votre première paie.',
    },
    declaration: {
      title: 'Pour France Travail',
      days: 'De la fin du mois jusqu’au 15',
      remind: 'Me prévenir quand elle ouvre',
      how: 'Dans Jalon et par e-mail',
    },
    rights: {
      title: 'Mes droits',
      health: 'Mutuelle',
      unemployment: 'Chômage',
      reached: 'Atteint',
      hoursDone: '{{hours}} de travail',
      daysDone_one: '{{hours}} de travail, sur {{count}} jour',
      daysDone_other: '{{hours}} de travail, sur {{count}} jours',
      healthRule: 'Il faut plus de {{hours}} en {{months}} mois.',
      byContract: 'Votre contrat y donne droit dès le premier jour.',
      unemploymentRule: 'Il faut {{hours}} ou {{days}} jours en {{months}} mois. Parfois moins.',
      caveat:
        'Jalon compte seulement les heures de cette agence. Celles faites ailleurs comptent aussi. Intérimaires Santé et France Travail décident.',
    },
    menuHint: 'Logement, CAF, France Travail, droits',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    formalities: typeof texts.en;
  }
}
