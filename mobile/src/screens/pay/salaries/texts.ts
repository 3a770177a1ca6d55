import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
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
      expensesCents: 'Meals and travel',
      savingsCents: 'Moved to time savings, not paid out',
      netSocialCents: 'Net social, to declare to the CAF',
      advancesCents: 'Advances deducted',
    },
    chart: 'Net pay over 12 months',
    lineByLine: 'Line by line',
    compared: {
      minutes: 'Hours',
      grossCents: 'Pay for hours',
      premiumsCents: 'Premiums',
      ifmCents: 'End of assignment',
      iccpCents: 'Paid leave',
      expensesCents: 'Meals, travel',
    },
    verdict: {
      right: 'Checked',
      short: 'Shortfall',
      madeUp: 'Made up',
      toCheck: 'To check',
      partial: 'Partly checked',
    },
    explained: {
      right: 'This salary covers everything on your statements.',
      madeUp: 'This salary was short, and the difference has been paid since.',
      elsewhere:
        'Another salary covers the same days. What the check found for both shows on that one.',
    },
    seeOther: 'See the other salary',
    answers: {
      missing: '{{amount}} is missing',
      toCheck: '{{amount}} to check',
      unchecked: '{{amount}} not checked',
    },
    notes: {
      backPay: '{{amount}} of what was paid makes up for an earlier salary.',
      together: '{{summaries}} salaries cover these days, and are checked together.',
      broughtForward: 'Includes {{amount}} earned before this period.',
      paidAhead: 'The previous salary had already paid {{amount}}.',
      deferred: '{{amount}} from the last, unfinished week is expected on the next salary.',
      setAside:
        '{{amount}} of allowances is not expected here: it is saved, awaits your choice or comes later.',
    },
    query: {
      claim: 'Query the shortfall',
      toCheck: 'Ask the agency to check',
      unchecked: 'Ask the agency for the detail',
      ask: 'Ask a question',
      title: 'Write to the agency',
      message: 'Your message',
      hint: 'The expected and paid figures are sent with it.',
      filled:
        'Hello,\nI have a question about my salary for {{month}}.\n{{reasons}}\nCould you check it? Thank you.',
      done: 'Query sent',
    },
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
      expensesCents: 'Repas et trajets',
      savingsCents: 'Placé en épargne (CET), non versé',
      netSocialCents: 'Net social, à déclarer à la CAF',
      advancesCents: 'Acomptes retenus',
    },
    chart: 'Net payé sur 12 mois',
    lineByLine: 'Ligne à ligne',
    compared: {
      minutes: 'Heures',
      grossCents: 'Brut des heures',
      premiumsCents: 'Primes',
      ifmCents: 'Fin de mission',
      iccpCents: 'Congés payés',
      expensesCents: 'Repas, trajets',
    },
    verdict: {
      right: 'Conforme',
      short: 'Écart',
      madeUp: 'Régularisé',
      toCheck: 'À vérifier',
      partial: 'Vérifié en partie',
    },
    explained: {
      right: 'Cette paie couvre tout ce qui figure sur vos relevés.',
      madeUp: 'Cette paie était incomplète, et la différence a été versée depuis.',
      elsewhere:
        'Une autre paie couvre les mêmes jours. Le résultat du contrôle des deux y figure.',
    },
    seeOther: 'Voir l’autre paie',
    answers: {
      missing: 'Écart de {{amount}}',
      toCheck: '{{amount}} à vérifier',
      unchecked: '{{amount}} non vérifiés',
    },
    notes: {
      backPay: '{{amount}} de ce qui est payé régularisent une paie précédente.',
      together: '{{summaries}} paies couvrent ces jours : elles sont vérifiées ensemble.',
      broughtForward: 'Dont {{amount}} gagnés avant cette période.',
      paidAhead: 'La paie précédente avait déjà versé {{amount}}.',
      deferred: '{{amount}} de la semaine à cheval sont attendus sur la prochaine paie.',
      setAside:
        '{{amount}} d’indemnités ne sont pas attendus ici : placés en épargne (CET), en attente de votre choix ou versés plus tard.',
    },
    query: {
      claim: 'Il manque de l’argent',
      toCheck: 'Faire vérifier par l’agence',
      unchecked: 'Demander le détail à l’agence',
      ask: 'Poser une question',
      title: 'Écrire à l’agence',
      message: 'Votre message',
      hint: 'Les montants attendus et payés y sont joints.',
      filled:
        'Bonjour,\nJ’ai une question sur ma paie pour {{month}}.\n{{reasons}}\nPouvez-vous vérifier ? Merci.',
      done: 'Question envoyée',
    },
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    salaries: typeof texts.en;
  }
}
