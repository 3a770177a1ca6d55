import { linkTo } from '@shared/links';
import type { LegalText, Publisher } from './legalText';
import { ERASED_WITH_ACCOUNT, KEPT_AFTER_ACCOUNT } from './retentionText';

const inApp = ({ settings }: Publisher): string =>
  `${settings.APP_SCHEME}://${linkTo('DeleteAccount')}`;
const byMail = ({ email }: Publisher, subject: string): string =>
  `mailto:${email}?subject=${encodeURIComponent(subject)}`;

export const DELETION_TEXT: LegalText = {
  title: { fr: 'Supprimer votre compte Jalon', en: 'Delete your Jalon account' },
  sections: {
    fr: (publisher) => [
      {
        heading: 'Dans l’application',
        paragraphs: [
          'Ouvrez Compte, puis Supprimer le compte. Vous pouvez d’abord télécharger une copie de vos données. La suppression est immédiate et définitive.',
        ],
        button: { label: 'Ouvrir Jalon', href: inApp(publisher) },
      },
      {
        heading: 'Sans l’application',
        paragraphs: [
          `Écrivez à ${publisher.email} depuis l’adresse e-mail de votre compte. L’agence le supprime sous un mois.`,
        ],
        button: {
          label: 'Demander par e-mail',
          href: byMail(publisher, 'Supprimer mon compte Jalon'),
        },
      },
      { heading: 'Ce qui est effacé', paragraphs: [`${ERASED_WITH_ACCOUNT.fr}.`] },
      KEPT_AFTER_ACCOUNT.fr(publisher),
    ],
    en: (publisher) => [
      {
        heading: 'In the app',
        paragraphs: [
          'Open Account, then Delete account. You can first download a copy of your data. The deletion is immediate and final.',
        ],
        button: { label: 'Open Jalon', href: inApp(publisher) },
      },
      {
        heading: 'Without the app',
        paragraphs: [
          `Write to ${publisher.email} from your account’s e-mail address. The agency deletes it within a month.`,
        ],
        button: { label: 'Ask by e-mail', href: byMail(publisher, 'Delete my Jalon account') },
      },
      { heading: 'What is erased', paragraphs: [`${ERASED_WITH_ACCOUNT.en}.`] },
      KEPT_AFTER_ACCOUNT.en(publisher),
    ],
  },
};
