import { slotName } from '@shared/hiring/documents/document';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { DocumentRow } from './tables';

type News = 'validated' | 'rejected' | 'expiring' | 'expired';

// A rejection's reason may be about health or identity, so it is only shown in the app.
const WORDINGS: Record<News, (name: string, date: string) => Translated<Wording>> = {
  validated: (name) => ({
    fr: { title: `Document validé\u00a0: ${name}`, body: 'Votre agence l’a vérifié.' },
    en: { title: `Document validated: ${name}`, body: 'Your agency has checked it.' },
  }),
  rejected: (name) => ({
    fr: {
      title: `Document refusé\u00a0: ${name}`,
      body: 'Consultez le motif et envoyez-en un autre.',
    },
    en: { title: `Document rejected: ${name}`, body: 'See why, and send another.' },
  }),
  expiring: (name, date) => ({
    fr: { title: `Document à renouveler\u00a0: ${name}`, body: `Il expire le ${date}.` },
    en: { title: `Document to renew: ${name}`, body: `It expires on ${date}.` },
  }),
  expired: (name) => ({
    fr: { title: `Document expiré\u00a0: ${name}`, body: 'Envoyez le nouveau à votre agence.' },
    en: { title: `Document expired: ${name}`, body: 'Send your agency the new one.' },
  }),
};

export function documentNotice(news: News, document: DocumentRow): Notice {
  return {
    topic: 'documents',
    link: linkTo('Documents'),
    wording: ({ language, date }) =>
      WORDINGS[news](
        slotName(document, language),
        document.expiresOn ? date(document.expiresOn) : '',
      ),
  };
}
