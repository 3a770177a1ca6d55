import type { ApplicationDecision } from '@shared/hiring/applications/application';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { ApplicationRow } from './tables';

const TITLES: Record<ApplicationDecision, Translated> = {
  viewed: { fr: 'Votre candidature a été consultée', en: 'Your application has been viewed' },
  interview: { fr: 'L’agence vous propose un entretien', en: 'You are invited to an interview' },
  rejected: {
    fr: 'Votre candidature n’a pas été retenue',
    en: 'Your application was not selected',
  },
  hired: { fr: 'Votre candidature est retenue', en: 'You have got the job' },
};

export function decisionNotice(
  { id, offerSnapshot }: ApplicationRow,
  status: ApplicationDecision,
): Notice {
  const body = `${offerSnapshot.title} · ${offerSnapshot.city}`;
  const { fr, en } = TITLES[status];
  return {
    topic: 'applications',
    link: linkTo('Application', { id }),
    wording: () => ({ fr: { title: fr, body }, en: { title: en, body } }),
  };
}
