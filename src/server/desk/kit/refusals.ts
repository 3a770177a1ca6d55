import { defineRefusals } from '@shared/api/refusal';

export const deskRefusals = defineRefusals({
  role_too_low: {
    status: 403,
    text: {
      fr: 'Votre rôle ne donne pas accès à cela. Voyez avec un administrateur.',
      en: 'Your role gives no access to this. Ask an admin.',
    },
  },
  form_expired: {
    status: 403,
    text: {
      fr: 'Ce formulaire n’est plus valable. Rechargez sa page et recommencez.',
      en: 'This form is no longer valid. Reload its page and try again.',
    },
  },
  decided_by: {
    status: 409,
    text: ({ email }: { email: string }) => ({
      fr: `Cette demande a déjà été traitée par ${email}.`,
      en: `This request has already been decided by ${email}.`,
    }),
  },
  too_many_files: {
    status: 413,
    field: 'file',
    text: ({ megabytes, count }: { megabytes: number; count: number }, { number }) => ({
      fr: `C’est trop pour un envoi : ${megabytes} Mo et ${number(count)} fichier(s) au plus.`,
      en: `That is too much at once: ${megabytes} MB and ${number(count)} file(s) at most.`,
    }),
  },
  bad_file_name: {
    status: 400,
    field: 'file',
    text: ({ name }: { name: string }) => ({
      fr: `Le nom « ${name} » est trop long, ou contient un caractère interdit. Renommez ce fichier.`,
      en: `The name “${name}” is too long, or holds a forbidden character. Rename this file.`,
    }),
  },
  one_list_at_a_time: {
    status: 422,
    field: 'file',
    text: {
      fr: 'Déposez un seul fichier, ou une seule liste avec les PDF qu’elle nomme.',
      en: 'Drop one file, or one list with the PDFs that it names.',
    },
  },
  export_too_long: {
    status: 422,
    text: ({ max }: { max: number }, { number }) => ({
      fr: `Un export tient en ${number(max)} lignes. Filtrez la liste, puis recommencez.`,
      en: `An export holds ${number(max)} rows. Filter the list, then try again.`,
    }),
  },
  own_access: {
    status: 409,
    text: {
      fr: 'Seul un autre administrateur peut modifier votre accès.',
      en: 'Only another admin can change your own access.',
    },
  },
  no_account: {
    status: 409,
    text: {
      fr: 'Cette personne n’a pas encore de compte relié. Invitez-la d’abord.',
      en: 'This person has no linked account yet. Invite them first.',
    },
  },
  no_address: {
    status: 409,
    text: {
      fr: 'Son dossier n’a pas d’adresse e-mail. Un administrateur peut en ajouter une.',
      en: 'Their record has no e-mail address. An admin can add one.',
    },
  },
  worker_exists: {
    status: 409,
    field: 'workerRef',
    text: { fr: 'Ce matricule est déjà pris.', en: 'This staff number is already in use.' },
  },
  nobody_chosen: {
    status: 422,
    text: { fr: 'Cochez au moins une personne.', en: 'Tick at least one person.' },
  },
  not_an_amount: {
    status: 400,
    text: { fr: 'Saisissez un montant comme 12,50.', en: 'Enter an amount such as 12.50.' },
  },
  already_past: {
    status: 422,
    text: { fr: 'Ce moment est déjà passé.', en: 'That time has already passed.' },
  },
});
