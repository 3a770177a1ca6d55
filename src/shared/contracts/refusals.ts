import { defineRefusals } from '../api/refusal';

export const contractRefusals = defineRefusals({
  contract_not_opened: {
    status: 409,
    text: {
      fr: 'Ouvrez le contrat avant de le signer.',
      en: 'Open the contract before you sign it.',
    },
  },
  contract_signed: {
    status: 409,
    text: { fr: 'Ce contrat est déjà signé.', en: 'This contract is already signed.' },
  },
  contract_withdrawn: {
    status: 409,
    text: { fr: 'L’agence a retiré ce contrat.', en: 'The agency has withdrawn this contract.' },
  },
});
