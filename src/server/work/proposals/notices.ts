import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { ProposalRow } from './tables';

const TITLES = {
  created: { fr: 'Nouvelle proposition de mission', en: 'New job proposal' },
  updated: { fr: 'Proposition modifiée', en: 'Proposal changed' },
} as const;

export function proposalNotice(
  news: keyof typeof TITLES,
  { id, title, city, startDate, respondBy }: ProposalRow,
): Notice {
  return {
    topic: 'assignments',
    link: linkTo('Proposal', { id }),
    sms: true,
    wording: ({ weekdayDate, time }) => ({
      fr: {
        title: TITLES[news].fr,
        body: `${title}, ${city}, dès le ${weekdayDate(startDate)}. Répondez avant le ${weekdayDate(respondBy)} à ${time(respondBy)}.`,
      },
      en: {
        title: TITLES[news].en,
        body: `${title}, ${city}, from ${weekdayDate(startDate)}. Answer by ${weekdayDate(respondBy)} at ${time(respondBy)}.`,
      },
    }),
  };
}

export function cancellationNotice({ id, title, client }: ProposalRow): Notice {
  return {
    topic: 'assignments',
    link: linkTo('Proposal', { id }),
    wording: () => ({
      fr: {
        title: 'Proposition annulée',
        body: `${title} chez ${client}\u00a0: l’agence a retiré cette proposition.`,
      },
      en: {
        title: 'Proposal cancelled',
        body: `${title} at ${client}: the agency has withdrawn this proposal.`,
      },
    }),
  };
}
