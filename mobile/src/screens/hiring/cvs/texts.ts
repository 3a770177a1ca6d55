import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'My CVs',
    empty: {
      title: 'No CV yet',
      body: 'Add one, and you can apply in two taps. A paper CV will do.',
    },
    added: 'Added on {{date}}',
    default: 'Default',
    build: 'No CV to hand? Write one here',
    name: 'Name',
    rename: 'Save the name',
    open: 'Open',
    edit: 'Edit',
    resume: 'Finish the CV that you began',
    makeDefault: 'Set as default',
    updated: 'CV updated',
    delete: {
      title: 'Delete {{name}}?',
      body: 'Applications that you have already sent keep their copy.',
      confirm: 'Delete the CV',
      done: 'CV deleted',
    },
    menuHint: 'Import, photograph or write one',
  },
  fr: {
    title: 'Mes CV',
    empty: {
      title: 'Pas encore de CV',
      body: 'Ajoutez-en un pour postuler en deux gestes. Un CV papier suffit.',
    },
    added: 'Ajouté le {{date}}',
    default: 'Par défaut',
    build: 'Pas de CV sous la main ? Créez-le ici',
    name: 'Nom',
    rename: 'Enregistrer le nom',
    open: 'Ouvrir',
    edit: 'Modifier',
    resume: 'Terminer le CV commencé',
    makeDefault: 'Utiliser par défaut',
    updated: 'CV mis à jour',
    delete: {
      title: 'Supprimer {{name}} ?',
      body: 'Les candidatures déjà envoyées gardent leur copie.',
      confirm: 'Supprimer le CV',
      done: 'CV supprimé',
    },
    menuHint: 'Importer, photographier ou créer',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    cvs: typeof texts.en;
  }
}
