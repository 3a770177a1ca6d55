import { defineRefusals } from '../../api/refusal';

export const payRefusals = defineRefusals({
  pay_query_open: {
    status: 409,
    text: {
      fr: 'Une question sur cette paie attend déjà la réponse de l’agence.',
      en: 'A query about this salary is already waiting for the agency’s answer.',
    },
  },
});
