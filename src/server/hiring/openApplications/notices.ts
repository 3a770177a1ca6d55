import type {
  OpenApplication,
  OpenApplicationDecision,
} from '@shared/hiring/openApplications/openApplication';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';

const TITLES: Record<OpenApplicationDecision, Translated> = {
  viewed: {
    fr: 'Votre candidature spontanée a été consultée',
    en: 'Your open application has been viewed',
  },
  shortlisted: {
    fr: 'L’agence retient votre profil',
    en: 'The agency has shortlisted you',
  },
  closed: {
    fr: 'Votre candidature spontanée est clôturée',
    en: 'Your open application is closed',
  },
};

export function decisionNotice(
  { wishes }: OpenApplication,
  status: OpenApplicationDecision,
): Notice {
  const body = [wishes.trades.join(', '), wishes.location].filter(Boolean).join(' · ');
  const { fr, en } = TITLES[status];
  return {
    topic: 'applications',
    link: linkTo('OpenApplication'),
    wording: () => ({ fr: { title: fr, body }, en: { title: en, body } }),
  };
}
