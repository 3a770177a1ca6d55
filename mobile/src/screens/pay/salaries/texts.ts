import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts('salaries', {
  en: {
    title: 'Salary',
    netAmount: '{{amount}} net',
    paidOn: 'pay day {{date}}',
    payslip: 'See the payslip',
    unstated:
      'Your diary has {{hours}} on days that are on no statement. If you worked them for the agency, ask about them.',
    expected: 'Expected',
    paid: 'Paid',
    empty: {
      title: 'No salary yet',
      body: 'Each one will be checked against your statements as it arrives.',
    },
    lines: {
      grossCents: 'Gross for {{hours}}',
      premiumsCents: 'Premiums',
      ifmCents: 'End of assignment (IFM)',
      iccpCents: 'Paid leave (ICCP)',
      savingsCents: 'Moved to time savings, not paid out',
      advancesCents: 'Advances deducted',
    },
    compared: { minutes: 'Hours', grossCents: 'Pay for hours', ifmCents: 'IFM', iccpCents: 'ICCP' },
    verdict: { right: 'Checked', short: 'Shortfall', madeUp: 'Made up', partial: 'Partly checked' },
    explained: {
      right: 'This salary covers everything on your statements.',
      madeUp: 'This salary was short, and a later one paid the difference.',
      partial:
        'This salary pays more hours than your statements show, so it cannot be fully checked.',
    },
    short: {
      title: '{{amount}} gross seems to be missing',
      hours:
        'The statements show {{stated}} and {{paid}} were paid: {{hours}} and {{amount}} are missing.',
      rate: 'All the hours are there, but paid {{amount}} less than the rate and overtime give.',
      ifmCents: 'The end-of-assignment allowance (IFM) is {{amount}} short.',
      iccpCents: 'The paid-leave allowance (ICCP) is {{amount}} short.',
    },
    notes: {
      together: '{{summaries}} salaries cover these days, and are checked together.',
      broughtForward: 'Includes {{amount}} left over from the previous salary.',
      paidAhead: 'The previous salary had already paid {{amount}}.',
      deferred: '{{amount}} from the last, unfinished week is expected on the next salary.',
      setAside:
        '{{amount}} of allowances is not expected here: it is saved, awaits your choice or comes later.',
    },
    query: {
      claim: 'Query the shortfall',
      ask: 'Ask a question',
      title: 'Write to the agency',
      message: 'Your message',
      hint: 'The expected and paid figures are sent with it.',
      filled:
        'Hello,\nMy salary for {{month}} seems to be short.\n{{reasons}}\nCould you check it? Thank you.',
      done: 'Query sent',
    },
    menuHint: 'Was I paid right?',
  },
  fr: {
    title: 'Salaire',
    netAmount: '{{amount}} net',
    paidOn: 'versement le {{date}}',
    payslip: 'Voir le bulletin',
    unstated:
      'Votre carnet compte {{hours}} sur des jours absents de vos relevés. Si c’était pour l’agence, posez-lui la question.',
    expected: 'Attendu',
    paid: 'Payé',
    empty: {
      title: 'Pas encore de salaire',
      body: 'Chaque paie sera comparée à vos relevés dès son arrivée.',
    },
    lines: {
      grossCents: 'Brut pour {{hours}}',
      premiumsCents: 'Primes',
      ifmCents: 'Fin de mission (IFM)',
      iccpCents: 'Congés payés (ICCP)',
      savingsCents: 'Placé sur le CET, non versé',
      advancesCents: 'Acomptes retenus',
    },
    compared: {
      minutes: 'Heures',
      grossCents: 'Brut des heures',
      ifmCents: 'IFM',
      iccpCents: 'ICCP',
    },
    verdict: {
      right: 'Conforme',
      short: 'Écart',
      madeUp: 'Régularisé',
      partial: 'Vérifié en partie',
    },
    explained: {
      right: 'Cette paie couvre tout ce qui figure sur vos relevés.',
      madeUp: 'Cette paie était incomplète, et une paie suivante a versé la différence.',
      partial:
        'Cette paie compte plus d’heures que vos relevés : elle ne peut pas être entièrement vérifiée.',
    },
    short: {
      title: 'Il semble manquer {{amount}} brut',
      hours:
        'Les relevés comptent {{stated}}, la paie {{paid}} : il manque {{hours}} et {{amount}}.',
      rate: 'Toutes les heures y sont, mais payées {{amount}} de moins que le taux et les majorations ne le prévoient.',
      ifmCents: 'Il manque {{amount}} d’indemnité de fin de mission (IFM).',
      iccpCents: 'Il manque {{amount}} d’indemnité de congés payés (ICCP).',
    },
    notes: {
      together: '{{summaries}} paies couvrent ces jours : elles sont vérifiées ensemble.',
      broughtForward: 'Dont {{amount}} reportés de la paie précédente.',
      paidAhead: 'La paie précédente avait déjà versé {{amount}}.',
      deferred: '{{amount}} de la semaine à cheval sont attendus sur la prochaine paie.',
      setAside:
        '{{amount}} d’indemnités ne sont pas attendus ici : placés sur le CET, en attente de votre choix ou versés plus tard.',
    },
    query: {
      claim: 'Signaler l’écart',
      ask: 'Poser une question',
      title: 'Écrire à l’agence',
      message: 'Votre message',
      hint: 'Les montants attendus et payés y sont joints.',
      filled:
        'Bonjour,\nMa paie pour {{month}} me semble incomplète.\n{{reasons}}\nPouvez-vous vérifier ? Merci.',
      done: 'Question envoyée',
    },
    menuHint: 'Le compte y est-il ?',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    salaries: typeof texts.en;
  }
}
