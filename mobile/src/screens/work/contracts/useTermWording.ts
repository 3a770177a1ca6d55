import { useTranslation } from 'react-i18next';
import { placeOf, type Term, type Terms } from '@shared/work/contracts/terms';
import type { Premium } from '@shared/work/wages/premiums';
import { useFormat } from '../../../hooks';

/** Shifts, pay rules and a renewal have no short wording: the assignment's screen shows them. */
type Wording = Partial<Record<Term, (terms: Terms) => string>> & {
  premiums(terms: Pick<Terms, 'premiums'>): string;
};

export function useTermWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = (items: string[]): string => items.join('\n') || t('contracts.none');

  function premium({ label, per, cents, percent }: Premium): string {
    const amount =
      percent == null ? format.exactMoney(cents ?? 0) : `${format.number(percent, 2)}\u00a0%`;
    return t(`contracts.premiumPer.${per}`, { label, amount });
  }

  return {
    job: ({ title, client }) => `${title} · ${client}`,
    contractType: ({ contractType }) =>
      contractType ? t(`offers.contractTypes.${contractType}`) : '',
    start: ({ startAt }) => `${format.date(startAt)}, ${format.time(startAt)}`,
    end: ({ endAt }) => format.date(endAt),
    rate: ({ hourlyRateCents }) => format.exactMoney(hourlyRateCents),
    raises: ({ rates }) =>
      lines(
        rates.map(({ from, hourlyRateCents }) =>
          t('contracts.raise', {
            rate: format.exactMoney(hourlyRateCents),
            date: format.date(from),
          }),
        ),
      ),
    premiums: ({ premiums }: Pick<Terms, 'premiums'>) => lines(premiums.map(premium)),
    place: placeOf,
  };
}
