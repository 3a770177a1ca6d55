import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Contracts',
    one: 'Contract',
    statuses: { toSign: 'To sign', signed: 'Signed', withdrawn: 'Withdrawn' },
    empty: {
      title: 'No contract yet',
      body: 'When the agency confirms an assignment, its contract comes here for you to sign.',
    },
    terms: {
      job: 'Job',
      contractType: 'Contract type',
      start: 'Start',
      end: 'End',
      rate: 'Gross hourly rate',
      raises: 'Later rates',
      premiums: 'Premiums',
      place: 'Place',
      shifts: 'Shifts',
      payRules: 'Pay rules',
      renews: 'Renewal',
    },
    none: 'None',
    raise: '{{rate}} from {{date}}',
    premiumPer: {
      day: '{{label}}: {{amount}} a day',
      hour: '{{label}}: {{amount}} an hour',
      nightHour: '{{label}}: {{amount}} a night hour',
      sundayHour: '{{label}}: {{amount}} a Sunday hour',
      holidayHour: '{{label}}: {{amount}} a public holiday hour',
    },
    changes: {
      title: 'The assignment has changed since this contract was sent',
      body: 'The contract keeps its own terms. If you did not agree to the change, call your agency.',
      now: 'The assignment today',
      other: 'Changed',
    },
    cancelledSince: 'The assignment has since been cancelled or ended early.',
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
    certificate: 'Signature certificate',
    openVault: 'Open the vault',
    seeAll: 'See my contracts',
    signedOn: 'Signed on {{date}} at {{time}}',
    inVault: 'The contract and its signature certificate are in your vault.',
    withdrawn: 'The agency has withdrawn this contract. It can no longer be signed.',
    endsEarly: 'This assignment ends early, on {{date}}. You are expected at work until then.',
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
    terms: {
      job: 'Poste',
      contractType: 'Type de contrat',
      start: 'Début',
      end: 'Fin',
      rate: 'Taux horaire brut',
      raises: 'Taux suivants',
      premiums: 'Primes',
      place: 'Lieu',
      shifts: 'Horaires',
      payRules: 'Règles de paie',
      renews: 'Renouvellement',
    },
    none: 'Rien de prévu',
    raise: '{{rate}} dès le {{date}}',
    premiumPer: {
      day: '{{label}} : {{amount}} par jour',
      hour: '{{label}} : {{amount}} par heure',
      nightHour: '{{label}} : {{amount}} par heure de nuit',
      sundayHour: '{{label}} : {{amount}} par heure du dimanche',
      holidayHour: '{{label}} : {{amount}} par heure de jour férié',
    },
    changes: {
      title: 'La mission a changé depuis l’envoi de ce contrat',
      body: 'Le contrat garde ses conditions. Si ce changement n’était pas convenu, appelez votre agence.',
      now: 'La mission aujourd’hui',
      other: 'Changement',
    },
    cancelledSince: 'Depuis, la mission a été annulée ou arrêtée avant la fin.',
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
    certificate: 'Preuve de signature',
    openVault: 'Ouvrir le coffre',
    seeAll: 'Voir mes contrats',
    signedOn: 'Signé le {{date}} à {{time}}',
    inVault: 'Le contrat et sa preuve de signature sont dans votre coffre.',
    withdrawn: 'L’agence a retiré ce contrat. Il ne peut plus être signé.',
    endsEarly:
      'Cette mission se termine plus tôt, le {{date}}. Vous travaillez jusqu’à ce jour inclus.',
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
