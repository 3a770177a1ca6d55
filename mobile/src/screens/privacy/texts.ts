import { defineTexts } from '../../i18n/texts';

export const texts = defineTexts({
  en: {
    exportMenu: { title: 'Export my data', hint: 'Everything in one ZIP file' },
    deletionMenu: { title: 'Delete account', hint: 'Erase your data for good' },
    export: {
      intro: 'Save a copy of everything that Jalon holds about you.',
      records: { title: 'Your information', body: 'Profile, applications, alerts, notifications' },
      files: { title: 'Your files', body: 'CVs and documents' },
      payroll: { title: 'Your work and your vault', body: 'Hours, pay, payslips and contracts' },
      care: 'The file has no password. Keep it where nobody else can open it.',
      action: 'Download the ZIP',
    },
    deletion: {
      lost: {
        title: 'What will be erased',
        body: 'Your profile, CVs, documents, alerts, saved offers and applications. The agency will be told.',
      },
      kept: {
        title: 'What the agency keeps',
        body: 'Your contracts, hours and payslips. You get them back by linking a new account. Your hours diary is yours alone, and will be erased.',
      },
      first: 'Keep a copy first',
      action: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmBody:
        'The account {{email}}, its CVs, documents and applications cannot be brought back.',
      confirm: 'Delete for good',
      done: 'Your account is deleted.',
    },
  },
  fr: {
    exportMenu: { title: 'Exporter mes données', hint: 'Tout dans un fichier ZIP' },
    deletionMenu: { title: 'Supprimer le compte', hint: 'Effacer vos données pour de bon' },
    export: {
      intro: 'Gardez une copie de tout ce que Jalon conserve à votre sujet.',
      records: { title: 'Vos informations', body: 'Profil, candidatures, alertes, notifications' },
      files: { title: 'Vos fichiers', body: 'CV et documents' },
      payroll: {
        title: 'Vos missions et votre coffre',
        body: 'Heures, salaires, bulletins et contrats',
      },
      care: 'Ce fichier n’a pas de mot de passe. Rangez-le là où personne d’autre ne peut l’ouvrir.',
      action: 'Télécharger le ZIP',
    },
    deletion: {
      lost: {
        title: 'Ce qui sera effacé',
        body: 'Votre profil, vos CV, documents, alertes, offres enregistrées et candidatures. L’agence en sera informée.',
      },
      kept: {
        title: 'Ce que l’agence conserve',
        body: 'Vos contrats, relevés d’heures et bulletins. Vous les retrouverez en reliant un nouveau compte. Votre carnet d’heures, lui, sera effacé.',
      },
      first: 'Gardez d’abord une copie',
      action: 'Supprimer mon compte',
      confirmTitle: 'Supprimer votre compte ?',
      confirmBody:
        'Le compte {{email}}, ses CV, documents et candidatures ne pourront pas être récupérés.',
      confirm: 'Supprimer définitivement',
      done: 'Votre compte est supprimé.',
    },
  },
});

declare module '../../i18n/texts' {
  interface Texts {
    privacy: typeof texts.en;
  }
}
