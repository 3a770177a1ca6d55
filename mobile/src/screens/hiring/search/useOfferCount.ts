import { useTranslation } from 'react-i18next';
import { MAX_TOTAL } from '@shared/hiring/search/routes';
import { useFormat } from '../../../hooks';

/** "48 offres". Null until there is a total. */
export function useOfferCount(total: number | undefined): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (total === undefined) return null;
  const figure = total > MAX_TOTAL ? `${format.number(MAX_TOTAL)}+` : format.number(total);
  return t('search.count', { count: total, figure });
}
