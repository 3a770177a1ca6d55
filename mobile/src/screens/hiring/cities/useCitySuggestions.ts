import { useTranslation } from 'react-i18next';
import { isArea, type City } from '@shared/hiring/cities/city';
import { cityRoutes } from '@shared/hiring/cities/routes';
import { useDebounced, useFormat, useRead } from '../../../hooks';

interface CitySuggestions {
  /** While the user types, they may be those of the text before. */
  cities: City[];
  /** They are those of this very text. */
  answered: boolean;
  /** The one place that the text can mean. */
  meant: City | undefined;
  /** Why there is nothing to suggest. */
  trouble: string | undefined;
}

export function useCitySuggestions(text: string, withAreas: boolean): CitySuggestions {
  const { t } = useTranslation();
  const format = useFormat();
  const q = useDebounced(text);
  const { data, provisional, error } = useRead(
    cityRoutes.find,
    { query: { q } },
    { enabled: q !== '', keep: false, holdPrevious: true },
  );
  const all = (text !== '' && data?.items) || [];
  const cities = all.filter((city) => withAreas || !isArea(city));
  const asked = q !== '' && q === text;
  const answered = asked && data !== undefined && !provisional;
  const failure = asked ? error?.worded(format) : undefined;
  return {
    cities,
    answered,
    meant: answered && data.certain && cities[0] === all[0] ? cities[0] : undefined,
    trouble: answered && cities.length === 0 ? t('cities.unknown') : failure,
  };
}
