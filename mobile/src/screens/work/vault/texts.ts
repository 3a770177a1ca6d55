import { defineTexts } from '../../../i18n/texts';

export const texts = defineTexts({
  en: {
    title: 'Vault',
    lock: {
      prompt: 'Unlock your vault',
      title: 'Your vault is locked',
      body: 'Your payslips and signed contracts open with your fingerprint, your face or your phone’s passcode.',
      action: 'Unlock',
    },
    noLock: {
      title: 'Set a screen lock first',
      body: 'Without one, anyone holding this phone could read your payslips. Add a passcode or a fingerprint in its settings, then come back.',
    },
    year: 'Year',
    allYears: 'All years',
    kind: 'Kind of document',
    kinds: { all: 'All', payslip: 'Payslips', contract: 'Contracts', certificate: 'Certificates' },
    archive: 'Whole year (ZIP)',
    archiveOf: 'Whole year (ZIP), {{year}}',
    empty: {
      title: 'Your vault is empty',
      body: 'Your payslips, signed contracts and certificates will be kept here.',
    },
    noMatch: { title: 'No such document', action: 'Show the whole vault' },
    noPayslip: {
      title: 'No payslip for this month yet',
      body: 'You will be told as soon as the agency sends it.',
    },
    objection: {
      title: 'Paper payslips',
      short: 'On paper',
      body: 'You may object to electronic payslips at any time. Your agency is told, and has three months at most to switch to paper. What is in your vault stays there.',
      toggle: 'I want my payslips on paper',
      since: 'Agency told on {{date}}',
      done: 'Your agency has been told.',
    },
    menuHint: 'Payslips, contracts, certificates',
  },
  fr: {
    title: 'Coffre',
    lock: {
      prompt: 'Déverrouillez votre coffre',
      title: 'Votre coffre est verrouillé',
      body: 'Vos bulletins et vos contrats signés s’ouvrent avec votre empreinte, votre visage ou le code du téléphone.',
      action: 'Déverrouiller',
    },
    noLock: {
      title: 'Protégez d’abord votre téléphone',
      body: 'Sans verrouillage d’écran, toute personne qui le tient pourrait lire vos bulletins. Ajoutez un code ou une empreinte dans ses réglages, puis revenez.',
    },
    year: 'Année',
    allYears: 'Toutes les années',
    kind: 'Type de document',
    kinds: { all: 'Tout', payslip: 'Bulletins', contract: 'Contrats', certificate: 'Attestations' },
    archive: 'Toute l’année (ZIP)',
    archiveOf: 'Toute l’année (ZIP), {{year}}',
    empty: {
      title: 'Votre coffre est vide',
      body: 'Vos bulletins de paie, contrats signés et attestations seront conservés ici.',
    },
    noMatch: { title: 'Aucun document de ce type', action: 'Voir tout le coffre' },
    noPayslip: {
      title: 'Pas encore de bulletin pour ce mois',
      body: 'Vous recevrez un message dès que l’agence l’aura déposé.',
    },
    objection: {
      title: 'Bulletins sur papier',
      short: 'Sur papier',
      body: 'Vous pouvez vous opposer à tout moment au bulletin électronique. Votre agence est prévenue et a trois mois au plus pour passer au papier. Ce qui est dans votre coffre y reste.',
      toggle: 'Je veux mes bulletins sur papier',
      since: 'Agence prévenue le {{date}}',
      done: 'Votre agence est prévenue.',
    },
    menuHint: 'Bulletins, contrats, attestations',
  },
});

declare module '../../../i18n/texts' {
  interface Texts {
    vault: typeof texts.en;
  }
}
