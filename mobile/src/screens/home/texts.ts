import { defineTexts } from '../../i18n/texts';

export const texts = defineTexts('home', {
  en: {
    tab: 'Temp work',
    assignment: {
      current: 'Current assignment',
      next: 'Next assignment',
      none: 'No assignment planned',
      prepare: 'Get ready',
    },
    toDo: 'To do',
    chores: {
      cancellation_one: 'Assignment cancelled',
      cancellation_other: 'Assignments cancelled',
      contract_one: 'Contract to sign',
      contract_other: 'Contracts to sign',
      proposal_one: 'Proposal to answer',
      proposal_other: 'Proposals to answer',
      statement_one: 'Statement to sign',
      statement_other: 'Statements to sign',
      shortfall_one: 'Salary to check',
      shortfall_other: 'Salaries to check',
      document_one: 'Document to replace',
      document_other: 'Documents to replace',
      allowance_one: 'Allowance to place',
      allowance_other: 'Allowances to place',
    },
    short: '{{month}} seems {{amount}} short',
    payOrSave: '{{amount}} to take or to save',
    advance: 'Advance available',
    payOn: 'Net pay, on {{date}}',
    nextPay: 'Next net pay',
    nextPayOn: 'Net pay, around {{date}}',
    estimate: 'Estimated from your statements so far, before income tax.',
    afterAdvances: 'Estimated from your statements so far, less advances, before income tax.',
    freeFrom: 'Free from {{date}}',
    groups: { hours: 'Hours and pay', money: 'Money', schedule: 'Schedule', papers: 'Papers' },
  },
  fr: {
    tab: 'Intérim',
    assignment: {
      current: 'Mission en cours',
      next: 'Prochaine mission',
      none: 'Pas de mission prévue',
      prepare: 'Préparer',
    },
    toDo: 'À faire',
    chores: {
      cancellation_one: 'Mission annulée',
      cancellation_other: 'Missions annulées',
      contract_one: 'Contrat à signer',
      contract_other: 'Contrats à signer',
      proposal_one: 'Proposition de mission',
      proposal_other: 'Propositions de mission',
      statement_one: 'Relevé d’heures à signer',
      statement_other: 'Relevés d’heures à signer',
      shortfall_one: 'Paie à vérifier',
      shortfall_other: 'Paies à vérifier',
      document_one: 'Document à remplacer',
      document_other: 'Documents à remplacer',
      allowance_one: 'Indemnité à placer',
      allowance_other: 'Indemnités à placer',
    },
    short: 'Il manquerait {{amount}} en {{month}}',
    payOrSave: '{{amount}} à verser ou à épargner',
    advance: 'Acompte disponible',
    payOn: 'Paie nette, le {{date}}',
    nextPay: 'Prochaine paie nette',
    nextPayOn: 'Paie nette, vers le {{date}}',
    estimate: 'Estimation d’après vos relevés à ce jour, avant impôt.',
    afterAdvances: 'Estimation d’après vos relevés à ce jour, acomptes déduits, avant impôt.',
    freeFrom: 'Libre à partir du {{date}}',
    groups: { hours: 'Heures et paie', money: 'Argent', schedule: 'Planning', papers: 'Papiers' },
  },
});

declare module '../../i18n/texts' {
  interface Texts {
    home: typeof texts.en;
  }
}
