import { CODE_MINUTES } from '@shared/identity/codes/code';
import type { Translated } from '@shared/language';
import { DAY_MS } from '@shared/time';
import { UNUSED_LIFE_MS } from '../identity/access/tokens';
import { NOTIFICATION_KEPT_MS } from '../identity/notifications/inbox';
import { MAIL_KEPT_MS } from '../platform/mail/outbox';
import { INACTIVE_MS, NOTICE_MS } from './inactivity';
import type { Publisher, Section } from './legalText';

// Each length of time comes from the code that enforces it.
const YEAR_MS = 365 * DAY_MS;
const years = (language: string, count: number): string =>
  count.toLocaleString(language, { style: 'unit', unit: 'year', unitDisplay: 'long' });

export const ERASED_WITH_ACCOUNT: Translated = {
  fr: 'Votre profil, vos CV, documents, candidatures, messages, souhaits d’emploi, alertes, offres enregistrées et votre carnet d’heures',
  en: 'Your profile, CVs, documents, applications, messages, job wishes, alerts, saved offers and hours diary',
};

export const KEPT_WITH_ACCOUNT: Translated<Section> = {
  fr: {
    heading: 'Combien de temps',
    facts: [
      [ERASED_WITH_ACCOUNT.fr, 'Tant que votre compte existe'],
      [
        'Un compte de candidat inutilisé',
        `${years('fr', INACTIVE_MS / YEAR_MS)}. Un e-mail vous prévient alors, et il est supprimé ${NOTICE_MS / DAY_MS} jours après.`,
      ],
      ['Une notification', years('fr', NOTIFICATION_KEPT_MS / YEAR_MS)],
      ['La connexion d’un téléphone inutilisé', `${UNUSED_LIFE_MS / DAY_MS} jours`],
      ['Un e-mail qui n’a pas pu partir', `${MAIL_KEPT_MS / DAY_MS} jours`],
      ['Un code reçu par e-mail', `Valable ${CODE_MINUTES} minutes`],
    ],
  },
  en: {
    heading: 'For how long',
    facts: [
      [ERASED_WITH_ACCOUNT.en, 'As long as your account exists'],
      [
        'A candidate’s unused account',
        `${years('en', INACTIVE_MS / YEAR_MS)}. An e-mail then warns you, and it is deleted ${NOTICE_MS / DAY_MS} days later.`,
      ],
      ['A notification', years('en', NOTIFICATION_KEPT_MS / YEAR_MS)],
      ['An unused phone’s sign-in', `${UNUSED_LIFE_MS / DAY_MS} days`],
      ['An e-mail that could not be sent', `${MAIL_KEPT_MS / DAY_MS} days`],
      ['A code sent by e-mail', `Valid for ${CODE_MINUTES} minutes`],
    ],
  },
};

export const KEPT_AFTER_ACCOUNT: Translated<(publisher: Publisher) => Section> = {
  fr: ({ settings: { HEALTH_RETENTION_YEARS } }) => ({
    heading: 'Ce qui reste après la suppression du compte',
    facts: [
      [
        'Arrêts de travail et autres justificatifs d’absence',
        `${years('fr', HEALTH_RETENTION_YEARS)} après la fin de l’absence`,
      ],
      ['Déclarations d’accident', `${years('fr', HEALTH_RETENTION_YEARS)} après leur envoi`],
      [
        'Votre dossier d’intérimaire : coordonnées connues de l’agence, missions, contrats, heures, paie, bulletins, disponibilités, absences, retards, demandes',
        'Sans limite de durée. Vos bulletins doivent rester disponibles 50 ans (Code du travail, D3243-8).',
      ],
      [
        'La preuve d’une signature : nom, e-mail, adresse IP, date et heure',
        'Aussi longtemps que le contrat',
      ],
      [
        'Le journal de ce qui a été envoyé, consulté et décidé',
        'Sans limite de durée. Il ne contient pas votre nom.',
      ],
      ['Les sauvegardes', 'Ce qui est effacé y reste jusqu’à ce que l’agence les remplace.'],
    ],
  }),
  en: ({ settings: { HEALTH_RETENTION_YEARS } }) => ({
    heading: 'What stays once the account is deleted',
    facts: [
      [
        'Sick notes and other proof of absence',
        `${years('en', HEALTH_RETENTION_YEARS)} from the end of the absence`,
      ],
      ['Accident reports', `${years('en', HEALTH_RETENTION_YEARS)} from when they were sent`],
      [
        'Your worker record: the contact details that the agency has, assignments, contracts, hours, pay, payslips, availability, absences, lateness, requests',
        'Without a time limit. Your payslips must stay available for 50 years (Code du travail, D3243-8).',
      ],
      [
        'A signature’s evidence: name, e-mail address, IP address, date and time',
        'As long as the contract',
      ],
      [
        'The log of what was sent, opened and decided',
        'Without a time limit. It does not hold your name.',
      ],
      ['Backups', 'What is erased stays in them until the agency replaces them.'],
    ],
  }),
};
