import { linkTo } from '@shared/links';
import type { Day } from '@shared/time';
import type { Notice } from '../../identity/notifications/notify';

const VERBS = {
  created: { fr: 'ajouté', en: 'added' },
  updated: { fr: 'corrigé', en: 'corrected' },
  reversed: { fr: 'annulé', en: 'reversed' },
} as const;

export function movementNotice(what: keyof typeof VERBS, date: Day): Notice {
  return {
    topic: 'pay',
    link: linkTo('Savings'),
    wording: (format) => ({
      fr: {
        title: 'Votre épargne (CET) a changé',
        body: `L’agence a ${VERBS[what].fr} un mouvement du ${format.date(date)}.`,
      },
      en: {
        title: 'Your time savings have changed',
        body: `The agency has ${VERBS[what].en} a movement dated ${format.date(date)}.`,
      },
    }),
  };
}
