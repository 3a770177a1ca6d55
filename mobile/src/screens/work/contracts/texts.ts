import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('contracts', {
  en: {
    title: 'Contracts',
    one: 'Contract',
    statuses: { toSign: 'To sign', signed: 'Signed', withdrawn: 'Withdrawn' },
    empty: {
      title: 'No contract yet',
      body: 'When the agency confirms an assignment, its contract comes here for you to sign.',
    },
    terms: { start: 'Start', end: 'End', rate: 'Gross hourly rate', place: 'Place' },
    differences: {
      title: 'This differs from the proposal that you accepted',
      body: 'If you did not agree to the change, call your agency before you sign.',
      accepted: 'You accepted',
      written: 'In this contract',
    },
    howTo:
      'Read the contract, then sign it with a code sent to you by e-mail. This is a simple electronic signature.',
    read: { toSign: 'Read and sign', signed: 'View the contract' },
    sign: 'Sign',
    openVault: 'Open the vault',
    seeAll: 'See my contracts',
    signedOn: 'Signed on {{date}} at {{time}}',
    inVault: 'The contract and its signature certificate are in your vault.',
    withdrawn: 'The agency has withdrawn this contract. It can no longer be signed.',
    cancelled: 'This assignment was cancelled. Call your agency before you sign.',
    code: {
      title: 'Confirm your signature',
      body: 'Enter the code sent to {{email}} to accept this contract. It is valid for {{minutes}} minutes, and you have {{tries}} tries.',
      confirm: 'Sign the contract',
      done: 'Your contract is signed.',
    },
    menuHint: 'Read and sign',
  },
  fr: {
    title: 'Contrats',
    one: 'Contrat',
    statuses: { toSign: 'À signer', signed: 'Signé', withdrawn: 'Retiré' },
    empty: {
      title: 'Pas encore de contrat',
      body: 'Quand l’agence confirme une mission, son contrat arrive ici pour que vous le signiez.',
    },
    terms: { start: 'Début', end: 'Fin', rate: 'Taux horaire brut', place: 'Lieu' },
    differences: {
      title: 'Ce contrat diffère de la proposition acceptée',
      body: 'Si ce changement n’était pas convenu, appelez votre agence avant de signer.',
      accepted: 'Proposition',
      written: 'Ce contrat',
    },
    howTo:
      'Lisez le contrat, puis signez-le avec un code reçu par e-mail. Il s’agit d’une signature électronique simple.',
    read: { toSign: 'Lire et signer', signed: 'Voir le contrat' },
    sign: 'Signer',
    openVault: 'Ouvrir le coffre',
    seeAll: 'Voir mes contrats',
    signedOn: 'Signé le {{date}} à {{time}}',
    inVault: 'Le contrat et sa preuve de signature sont dans votre coffre.',
    withdrawn: 'L’agence a retiré ce contrat. Il ne peut plus être signé.',
    cancelled: 'Cette mission a été annulée. Appelez votre agence avant de signer.',
    code: {
      title: 'Confirmez votre signature',
      body: 'Pour accepter ce contrat, saisissez le code envoyé à {{email}}. Il est valable {{minutes}} minutes, et vous avez {{tries}} essais.',
      confirm: 'Signer le contrat',
      done: 'Votre contrat est signé.',
    },
    menuHint: 'À signer et signés',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    contracts: typeof texts.en;
  }
}
