import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ANYWHERE } from '@shared/hiring/search/criteria';
import { LANGUAGES } from '@shared/language';
import { MINUTE_MS } from '@shared/time';
import { useOnline } from '../../../data/connection';
import { editSearch, searchAroundPhone, useSearch } from '../../../data/searches';
import { useForeground, useInView } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { locate } from '../cities/locate';

const POSITION_LASTS_MS = 30 * MINUTE_MS;

/** On coming back to a search around the phone, finds where the phone is now. */
export function useFreshPosition(): void {
  const { t } = useTranslation();
  const { location, lat, locatedAt } = useSearch();
  const watching = [useInView(), useForeground(), useOnline()].every(Boolean);
  // The first release stored no date with the position, only this name.
  const isUndated = LANGUAGES.some((lng) => location === t('cities.nearMe', { lng }));
  const isAroundPhone = lat !== null && (locatedAt !== null || isUndated);

  useEffect(() => {
    if (!watching || !isAroundPhone) return;
    if (locatedAt && Date.now() - Date.parse(locatedAt) < POSITION_LASTS_MS) return;
    let wanted = true;
    void locate({ mayAsk: false }).then((place) => {
      if (!wanted) return;
      if (place) return searchAroundPhone(place);
      editSearch(ANYWHERE);
      showToast('info', t('cities.typeInstead'));
    });
    return () => void (wanted = false);
  }, [watching, isAroundPhone, locatedAt, t]);
}
