import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('statements', {
  en: {
    activity: 'Activity',
    title: 'Statement',
    weekOf: 'Week of {{date}}',
    including: 'including {{overtime}}',
    signedOn: 'signed on {{date}}',
    statuses: { toSign: 'To sign', disputed: 'Disputed', signed: 'Signed' },
    empty: {
      title: 'No statement yet',
      body: 'The agency sends one for each week worked. Note your hours, and you can compare them.',
    },
    differing_one: '{{count}} day differs from your diary',
    differing_other: '{{count}} days differ from your diary',
    missing: '{{day}}: {{hours}} missing',
    extra: '{{day}}: {{hours}} more than you noted',
    difference: 'You noted {{noted}}, the statement says {{stated}}.',
    corrected: 'Corrected by the agency',
    change: '{{what}}: {{after}} instead of {{before}}',
    rate: 'Hourly rate',
    lowerRate:
      'This week is counted at {{rate}} an hour. The assignment’s rate is now {{current}}.',
    sign: {
      action: 'Sign',
      title: 'Sign this statement?',
      body: 'You confirm {{hours}} for the week of {{date}}. You can then no longer dispute it here.',
      short: 'Your diary shows hours that are not on it.',
      confirm: 'Sign the statement',
      done: 'Statement signed',
    },
    dispute: {
      action: 'Dispute',
      fromDiary: 'Report the gap',
      fromDiaryComment: 'The statement differs from the hours that I noted. Please correct it.',
      title: 'Dispute the statement',
      days: 'Days to correct',
      worked: 'Hours worked on {{day}}',
      stated: 'The statement says {{hours}}.',
      unreadable: 'Type 8 for 8 h, or 930 for 9 h 30.',
      comment: 'Comment',
      quoted: '“{{comment}}”',
      done: 'Dispute sent',
      waiting: 'Waiting for the agency',
      refused: 'The agency turned down your dispute',
    },
    menuHint: 'Statements and salaries',
  },
  fr: {
    activity: 'Heures et salaires',
    title: 'Relevé d’heures',
    weekOf: 'Semaine du {{date}}',
    including: 'dont {{overtime}}',
    signedOn: 'signé le {{date}}',
    statuses: { toSign: 'À signer', disputed: 'Contesté', signed: 'Signé' },
    empty: {
      title: 'Pas encore de relevé',
      body: 'L’agence en envoie un par semaine travaillée. Notez vos heures pour pouvoir comparer.',
    },
    differing_one: '{{count}} jour diffère de votre carnet',
    differing_other: '{{count}} jours diffèrent de votre carnet',
    missing: '{{day}} : il manque {{hours}}',
    extra: '{{day}} : {{hours}} de plus que noté',
    difference: 'Vous avez noté {{noted}}, le relevé indique {{stated}}.',
    corrected: 'Corrigé par l’agence',
    change: '{{what}} : {{after}} au lieu de {{before}}',
    rate: 'Taux horaire',
    lowerRate:
      'Cette semaine est comptée à {{rate}} de l’heure. Le taux actuel de la mission est de {{current}}.',
    sign: {
      action: 'Signer',
      title: 'Signer ce relevé ?',
      body: 'Vous confirmez {{hours}} pour la semaine du {{date}}. Vous ne pourrez plus le contester ici.',
      short: 'Votre carnet compte des heures qui n’y figurent pas.',
      confirm: 'Signer le relevé',
      done: 'Relevé signé',
    },
    dispute: {
      action: 'Contester',
      fromDiary: 'Signaler l’écart',
      fromDiaryComment: 'Le relevé diffère des heures que j’ai notées. Merci de le corriger.',
      title: 'Contester le relevé',
      days: 'Jours à corriger',
      worked: 'Heures travaillées {{day}}',
      stated: 'Le relevé indique {{hours}}.',
      unreadable: 'Tapez 8 pour 8 h, ou 930 pour 9 h 30.',
      comment: 'Commentaire',
      quoted: '« {{comment}} »',
      done: 'Contestation envoyée',
      waiting: 'En attente de l’agence',
      refused: 'L’agence maintient ce relevé',
    },
    menuHint: 'Relevés d’heures, paies',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    statements: typeof texts.en;
  }
}
