import { useTranslation } from 'react-i18next';
import type { Format } from '@shared/format';
import { MAX_TOTAL } from '@shared/hiring/search/routes';
import { useFormat } from '../../../hooks';

/** "48", or "1 000+" where counting stopped. */
export function figureOf(total: number, format: Format): string {
  return total > MAX_TOTAL ? `${format.number(MAX_TOTAL)}+` : format.number(total);
}

/** "48 offres". Null until there is a total. */
export function useOfferCount(total: number | undefined): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (total === undefined) return null;
  return t('search.count', { count: total, figure: figureOf(total, format) });
}
