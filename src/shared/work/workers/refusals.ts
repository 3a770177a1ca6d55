import { defineRefusals } from '../../api/refusal';

export const workerRefusals = defineRefusals({
  link_code_wrong: {
    status: 422,
    field: 'code',
    text: {
      fr: 'Ce code est incorrect, a expiré ou a déjà servi. Vérifiez-le, ou demandez-en un autre à votre agence.',
      en: 'This code is wrong, has expired or was already used. Check it, or ask your agency for another.',
    },
  },
  link_code_not_yours: {
    status: 422,
    field: 'code',
    text: {
      fr: 'Ce code est prévu pour un autre nom ou une autre adresse e-mail. Vérifiez votre profil, ou demandez à votre agence de relier votre compte.',
      en: 'This code is meant for another name or e-mail address. Check your profile, or ask your agency to link your account itself.',
    },
  },
  worker_has_records: {
    status: 409,
    text: {
      fr: 'Ce dossier contient des éléments (missions, paie, demandes) et ne peut pas être supprimé.',
      en: 'This worker has records (assignments, pay, requests), and cannot be deleted.',
    },
  },
  worker_already_linked: {
    status: 409,
    text: {
      fr: 'Ce dossier est déjà relié à un autre compte. L’agence doit d’abord l’en détacher.',
      en: 'This worker record is already linked to another account. The agency must unlink it first.',
    },
  },
  account_already_linked: {
    status: 409,
    text: {
      fr: 'Ce compte est déjà relié à un autre dossier. L’agence doit d’abord l’en détacher.',
      en: 'This account is already linked to another worker record. The agency must unlink it first.',
    },
  },
});
