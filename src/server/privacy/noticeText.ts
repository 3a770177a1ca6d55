import type { Language } from '@shared/language';
import type { LegalText, Publisher, Section } from './legalText';

const LABELS = {
  fr: { name: 'Nom', address: 'Adresse', phone: 'Téléphone' },
  en: { name: 'Name', address: 'Address', phone: 'Phone' },
};

export function contactFacts(
  { settings, email }: Publisher,
  language: Language,
): NonNullable<Section['facts']> {
  const labels = LABELS[language];
  return [
    [labels.name, settings.AGENCY_NAME ?? null],
    [labels.address, settings.AGENCY_ADDRESS ?? null],
    [labels.phone, settings.AGENCY_PHONE ?? null],
    ['E-mail', email],
  ];
}

export const NOTICE_TEXT: LegalText = {
  title: { fr: 'Mentions légales', en: 'Legal notice' },
  sections: {
    fr: ({ settings, email }) => [
      {
        heading: 'Éditeur',
        facts: [
          ...contactFacts({ settings, email }, 'fr'),
          ['Immatriculation', settings.AGENCY_REGISTRATION ?? null],
          ['Direction de la publication', settings.AGENCY_DIRECTOR ?? null],
          ['Hébergeur', settings.HOSTING_PROVIDER ?? null],
          ['Assistance technique', settings.SUPPORT_EMAIL],
        ],
      },
      {
        heading: 'Le service',
        paragraphs: [
          'Jalon est gratuit pour les candidats et les intérimaires.',
          'Les montants que Jalon calcule sont des estimations. Seuls votre contrat et votre bulletin de paie font foi.',
          'Un contrat signé dans Jalon l’est par signature électronique simple.',
        ],
      },
    ],
    en: ({ settings, email }) => [
      {
        heading: 'Publisher',
        facts: [
          ...contactFacts({ settings, email }, 'en'),
          ['Registration', settings.AGENCY_REGISTRATION ?? null],
          ['Director of publication', settings.AGENCY_DIRECTOR ?? null],
          ['Host', settings.HOSTING_PROVIDER ?? null],
          ['Technical support', settings.SUPPORT_EMAIL],
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'Jalon is free for candidates and temporary workers.',
          'The amounts that Jalon works out are estimates. Only your contract and your payslip are binding.',
          'A contract signed in Jalon has a simple electronic signature.',
        ],
      },
    ],
  },
};
