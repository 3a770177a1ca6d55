import type { StaffRole } from '@shared/identity/staff/role';
import type { Translated } from '@shared/language';

export const ROLE_NAMES: Record<StaffRole, Translated> = {
  recruiter: { fr: 'Recrutement', en: 'Recruiter' },
  payroll: { fr: 'Paie', en: 'Payroll' },
  admin: { fr: 'Administration', en: 'Admin' },
};

/** The labels that several pages share. */
export const WORDS = {
  name: { fr: 'Nom', en: 'Name' },
  workerRef: { fr: 'Matricule', en: 'Staff number' },
  branch: { fr: 'Agence', en: 'Branch' },
  email: { fr: 'Adresse e-mail', en: 'E-mail address' },
  phone: { fr: 'Téléphone', en: 'Phone' },
  status: { fr: 'État', en: 'Status' },
  reference: { fr: 'Référence', en: 'Reference' },
  assignment: { fr: 'Mission', en: 'Assignment' },
  jobTitle: { fr: 'Intitulé du poste', en: 'Job title' },
  city: { fr: 'Ville', en: 'Town' },
  hourlyRate: { fr: 'Taux horaire brut', en: 'Gross hourly rate' },
  amount: { fr: 'Montant', en: 'Amount' },
  hours: { fr: 'Heures', en: 'Hours' },
  month: { fr: 'Mois', en: 'Month' },
  file: { fr: 'Fichier', en: 'File' },
  sentOn: { fr: 'Envoi', en: 'Sent' },
  reason: { fr: 'Motif', en: 'Reason' },
  certificate: { fr: 'Habilitation', en: 'Certificate' },
  validUntil: { fr: 'Valable jusqu’au', en: 'Valid until' },
  firstDay: { fr: 'Premier jour', en: 'First day' },
  lastDay: { fr: 'Dernier jour', en: 'Last day' },
  respondBy: { fr: 'Répondre avant', en: 'Answer by' },
  statements: { fr: 'Relevés d’heures', en: 'Statements' },
  weekOf: { fr: 'Semaine du', en: 'Week of' },
  appAccount: { fr: 'Compte dans l’application', en: 'Account in the app' },
  noSuchAccount: { fr: 'Aucun compte n’a cette adresse.', en: 'No account has this address.' },
  newWorker: { fr: 'Nouvel intérimaire', en: 'New worker' },
  propose: { fr: 'Proposer une mission', en: 'Propose a job' },
  backToRecord: { fr: 'Revenir au dossier', en: 'Back to the record' },
  saved: { fr: 'C’est enregistré.', en: 'Saved.' },
  save: { fr: 'Enregistrer', en: 'Save' },
  search: { fr: 'Rechercher', en: 'Search' },
} satisfies Record<string, Translated>;
