import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('cvBuilder', {
  en: {
    title: 'Create a CV',
    intro: 'Check what is filled in and add what you like. Jalon makes the PDF for you.',
    headline: 'Job you are looking for',
    jobs: 'Experience',
    job: {
      title: 'Job title',
      employer: 'Company',
      dates: 'Dates',
      tasks: 'What you did (optional)',
      add: 'Add a job',
      remove: 'Remove this job',
    },
    certificates: 'Certificates and licences',
    education: 'Education',
    skills: 'Skills and languages',
    onePerLine: 'Optional. One on each line.',
    examples: {
      headline: 'E.g. order picker',
      certificates: 'E.g. CACES 3',
      education: 'E.g. CAP in logistics, 2021',
      skills: 'E.g. fluent Portuguese',
    },
    contact: 'How to reach you',
    name: 'Full name',
    phone: 'Phone',
    email: 'E-mail',
    city: 'City',
    build: 'Create my CV',
    faulty: 'Check the field marked in red.',
    done: 'Your CV is ready.',
  },
  fr: {
    title: 'Créer un CV',
    intro: 'Vérifiez ce qui est prérempli et complétez à votre guise. Jalon fait le PDF pour vous.',
    headline: 'Poste recherché',
    jobs: 'Expérience',
    job: {
      title: 'Poste',
      employer: 'Entreprise',
      dates: 'Dates',
      tasks: 'Vos tâches (facultatif)',
      add: 'Ajouter un emploi',
      remove: 'Retirer cet emploi',
    },
    certificates: 'Habilitations et permis',
    education: 'Formation',
    skills: 'Compétences et langues',
    onePerLine: 'Facultatif. Un élément par ligne.',
    examples: {
      headline: 'Ex. magasinier',
      certificates: 'Ex. CACES 3',
      education: 'Ex. CAP logistique, 2021',
      skills: 'Ex. portugais courant',
    },
    contact: 'Pour vous joindre',
    name: 'Prénom et nom',
    phone: 'Téléphone',
    email: 'E-mail',
    city: 'Ville',
    build: 'Créer mon CV',
    faulty: 'Vérifiez le champ signalé en rouge.',
    done: 'Votre CV est prêt.',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    cvBuilder: typeof texts.en;
  }
}
