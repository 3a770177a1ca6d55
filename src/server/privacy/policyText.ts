import type { LegalText, Publisher, Section } from './legalText';
import { contactFacts } from './noticeText';
import { KEPT_AFTER_ACCOUNT, KEPT_WITH_ACCOUNT } from './retentionText';

const fr = (publisher: Publisher): Section[] => [
  {
    heading: 'Qui est responsable de vos données',
    paragraphs: [
      'C’est l’agence qui vous propose Jalon. Jalon ne contient ni publicité ni mesure d’audience.',
    ],
    facts: contactFacts(publisher, 'fr'),
  },
  {
    heading: 'Ce que Jalon conserve, et pourquoi',
    facts: [
      [
        'Pour tenir votre compte (exécution du service)',
        'E-mail, nom, langue, fuseau horaire, date de dernière visite. Téléphone et ville, si vous les donnez.',
      ],
      [
        'Pour vous trouver du travail (votre demande et votre consentement)',
        'CV, candidatures, entretiens, messages, souhaits d’emploi, alertes, offres enregistrées.',
      ],
      [
        'Pour vous embaucher (contrat de travail et obligations légales)',
        'Pièce d’identité, titre de séjour, justificatif de domicile, RIB, carte Vitale, visite médicale, permis, certificats.',
      ],
      [
        'Pour vous employer et vous payer (contrat de travail et obligations légales)',
        'Disponibilités, propositions, missions, contrats et preuves de signature, heures, retards, absences, salaires, bulletins, acomptes, épargne.',
      ],
      [
        'Données de santé (obligations de l’employeur en droit du travail)',
        'Les arrêts de travail et les déclarations d’accident que vous envoyez.',
      ],
      [
        'Pour la sécurité (intérêt légitime)',
        'Ce que le personnel de l’agence a consulté. Votre adresse IP sert à limiter les abus, et n’est gardée que dans une preuve de signature.',
      ],
    ],
  },
  {
    heading: 'Sur votre téléphone',
    paragraphs: [
      'Votre position approximative sert à chercher autour de vous. L’agence ne la conserve que si vous l’enregistrez, par exemple dans une alerte.',
      'L’appareil photo sert aux documents que vous envoyez. Jalon ajoute à votre agenda les rendez-vous que vous choisissez, sans lire les autres. Votre empreinte et votre visage ne quittent pas le téléphone.',
      'Jalon y garde une copie de vos données pour fonctionner sans réseau. Elle est effacée quand vous vous déconnectez.',
    ],
  },
  {
    heading: 'Qui les voit',
    paragraphs: [
      'Le personnel de l’agence et ses logiciels de recrutement et de paie. L’agence peut présenter votre candidature à l’entreprise qui recrute. Son hébergeur et son service d’e-mail ou de SMS les traitent pour son compte.',
      'Votre carnet d’heures, vos alertes et vos offres enregistrées ne sont pas montrés à l’agence, sauf si vous lui demandez par écrit d’exporter vos données.',
      'Quand une carte s’affiche, Google Maps reçoit votre adresse IP, la zone affichée et des données techniques sur le téléphone. Google peut les traiter hors de l’Union européenne.',
    ],
  },
  KEPT_WITH_ACCOUNT.fr,
  KEPT_AFTER_ACCOUNT.fr(publisher),
  {
    heading: 'Vos droits',
    paragraphs: [
      'Dans l’onglet Compte, vous pouvez corriger vos données, en télécharger une copie et supprimer votre compte. Jalon ne prend aucune décision automatique à votre sujet.',
      `Pour accéder à vos données, les faire corriger ou effacer, limiter leur usage, vous y opposer ou retirer votre consentement, vous pouvez aussi écrire à ${publisher.email}.`,
      'Vous pouvez déposer une réclamation auprès de la CNIL (cnil.fr).',
    ],
  },
];

const en = (publisher: Publisher): Section[] => [
  {
    heading: 'Who is responsible for your data',
    paragraphs: [
      'The agency that offers you Jalon is. Jalon holds no advertising and no audience measurement.',
    ],
    facts: contactFacts(publisher, 'en'),
  },
  {
    heading: 'What Jalon keeps, and why',
    facts: [
      [
        'To run your account (providing the service)',
        'E-mail address, name, language, time zone, date of your last visit. Phone and city, if you give them.',
      ],
      [
        'To find you work (your request and your consent)',
        'CVs, applications, interviews, messages, job wishes, alerts, saved offers.',
      ],
      [
        'To hire you (employment contract and legal duties)',
        'Identity paper, residence permit, proof of address, bank details, health card, medical check, driving licence, certificates.',
      ],
      [
        'To employ and pay you (employment contract and legal duties)',
        'Availability, proposals, assignments, contracts and the evidence of their signature, hours, lateness, absences, salaries, payslips, advances, savings.',
      ],
      [
        'Health data (an employer’s duties in employment law)',
        'The sick notes and accident reports that you send.',
      ],
      [
        'For security (legitimate interest)',
        'What the agency’s staff have opened. Your IP address serves to limit abuse, and is kept only in a signature’s evidence.',
      ],
    ],
  },
  {
    heading: 'On your phone',
    paragraphs: [
      'Your approximate location serves to search near you. The agency keeps it only if you save it, in an alert for example.',
      'The camera serves for the documents that you send. Jalon adds to your calendar the appointments that you choose, and reads no others. Your fingerprint and your face never leave the phone.',
      'Jalon keeps a copy of your data there, to work with no signal. It is erased when you sign out.',
    ],
  },
  {
    heading: 'Who sees it',
    paragraphs: [
      'The agency’s staff, and its recruitment and payroll software. The agency may show your application to the company that is hiring. Its host and its e-mail or SMS service handle the data on its behalf.',
      'Your hours diary, alerts and saved offers are not shown to the agency, unless you ask it in writing to export your data.',
      'When a map is shown, Google Maps receives your IP address, the area on show and technical data about the phone. Google may handle them outside the European Union.',
    ],
  },
  KEPT_WITH_ACCOUNT.en,
  KEPT_AFTER_ACCOUNT.en(publisher),
  {
    heading: 'Your rights',
    paragraphs: [
      'In the Account tab, you can correct your data, download a copy of it and delete your account. Jalon takes no automated decision about you.',
      `To see your data, have it corrected or erased, restrict or object to its use, or withdraw your consent, you can also write to ${publisher.email}.`,
      'You can complain to the CNIL, the French data protection authority (cnil.fr).',
    ],
  },
];

export const POLICY_TEXT: LegalText = {
  title: { fr: 'Politique de confidentialité', en: 'Privacy policy' },
  sections: { fr, en },
};
