import type { Offer } from '@shared/hiring/offers/offer';
import { linkTo } from '@shared/links';
import type { Notice } from '../../identity/notifications/notify';
import type { AlertRow } from './tables';

export function newOffersNotice(
  { id, name, frequency }: AlertRow,
  noticeId: string,
  count: number,
  named: Pick<Offer, 'title' | 'city'>[],
): Notice {
  const lines = named.map(({ title, city }) => `${title} · ${city}`);
  const rest = count - named.length;
  const bodyEndingIn = (more: string): string => (rest > 0 ? [...lines, more] : lines).join('\n');
  return {
    topic: 'alerts',
    link: linkTo('AlertNotice', { id, noticeId }),
    priority: frequency === 'daily' ? 'lowest' : 'low',
    wording: (format) => ({
      fr: {
        title: `${format.number(count)} ${count > 1 ? 'nouvelles offres' : 'nouvelle offre'} pour «\u00a0${name}\u00a0»`,
        body: bodyEndingIn(`et ${format.number(rest)} ${rest > 1 ? 'autres' : 'autre'}`),
      },
      en: {
        title: `${format.number(count)} new ${count > 1 ? 'offers' : 'offer'} for “${name}”`,
        body: bodyEndingIn(`and ${format.number(rest)} more`),
      },
    }),
  };
}
