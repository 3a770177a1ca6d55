import { defineRefusals } from '../../api/refusal';

export const contractRefusals = defineRefusals({
  contract_not_opened: {
    status: 409,
    text: {
      fr: 'Ouvrez le contrat avant de le signer.',
      en: 'Open the contract before you sign it.',
    },
  },
  contract_code_not_sent: {
    status: 409,
    field: 'code',
    text: {
      fr: 'Demandez d’abord un code pour ce contrat.',
      en: 'Ask for a code for this contract first.',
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
