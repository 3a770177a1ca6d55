import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { AssignmentRow } from './tables';

const NEWS = {
  confirmed: {
    fr: { title: 'Mission confirmée', advice: 'Retrouvez l’adresse et ce qu’il faut apporter.' },
    en: { title: 'Assignment confirmed', advice: 'See the address and what to bring.' },
  },
  changed: {
    fr: { title: 'Mission modifiée', advice: 'Vérifiez les dates, l’adresse et le taux.' },
    en: { title: 'Assignment changed', advice: 'Check the dates, the address and the rate.' },
  },
  shortened: {
    fr: { title: 'Mission écourtée', advice: 'Notez votre nouveau dernier jour.' },
    en: { title: 'Assignment cut short', advice: 'Note your new last day.' },
  },
  cancelled: {
    fr: { title: 'Mission annulée', advice: 'Ne vous rendez pas sur le site.' },
    en: { title: 'Assignment cancelled', advice: 'Do not go to the site.' },
  },
} as const;

export function assignmentNotice(
  news: keyof typeof NEWS,
  { id, title, client, startAt, endAt }: AssignmentRow,
): Notice {
  const { fr, en } = NEWS[news];
  return {
    topic: 'assignments',
    link: linkTo('Assignment', { id }),
    wording: ({ date }) => ({
      fr: {
        title: fr.title,
        body: `${title} chez ${client}, du ${date(startAt)} au ${date(endAt)}. ${fr.advice}`,
      },
      en: {
        title: en.title,
        body: `${title} at ${client}, from ${date(startAt)} to ${date(endAt)}. ${en.advice}`,
      },
    }),
  };
}
