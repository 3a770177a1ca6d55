import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteOutput } from '@shared/api/route';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { searchRoutes, type SearchHit } from '@shared/hiring/search/routes';
import { searchQueryOf, type Search } from '@shared/hiring/search/search';
import { editSearch, usePastSearches } from '../../../data/searches';
import { useDebounced, useFormat, usePages, useRead, type PagedRead } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { useCriteriaSummary } from './useCriteriaSummary';
import { useOfferCount } from './useOfferCount';

export interface Results extends PagedRead<SearchHit, RouteOutput<typeof searchRoutes.offers>> {
  /** The search that they answer, which lags behind the one being typed. */
  answered: Search;
  /** "48 offres". Null until there are results. */
  count: string | null;
  offlineText: string;
}

/** The offers for a search. Until they arrive, and while offline, the last results stand in. */
export function useResults(search: Search): Results {
  const { t } = useTranslation();
  const format = useFormat();
  const summaryOf = useCriteriaSummary();
  const answered = usePastSearches((past) => past.answered);
  const keywords = useDebounced(search.keywords.trim());

  const inputOf = (wanted: Search): { query: object } => ({
    query: searchQueryOf(wanted, format.timeZone),
  });
  const current = usePages(searchRoutes.offers, inputOf({ ...search, keywords }));
  const earlier = usePages(searchRoutes.offers, inputOf(answered), { enabled: false });
  // The cards would only ask what is saved and applied to a round trip later.
  useRead(savedOfferRoutes.ids, {});
  useRead(applicationRoutes.offerIds, {});

  const upToDate = current.data !== undefined && keywords === search.keywords.trim();
  useEffect(() => {
    if (upToDate && search !== usePastSearches.getState().answered) {
      usePastSearches.setState({ answered: { ...search, keywords } });
    }
  }, [upToDate, search, keywords]);

  const provisional = !current.data && (!current.error || current.error.code === 'offline');
  const { data, firstPage } = provisional ? earlier : current;

  // A choice that cannot reach the server is undone, or it would look applied. Typed words stay.
  const unapplied =
    provisional &&
    current.error !== null &&
    data !== undefined &&
    hashKey([inputOf({ ...search, keywords: answered.keywords })]) !== hashKey([inputOf(answered)]);
  useEffect(() => {
    if (!unapplied) return;
    editSearch({ ...answered, keywords: search.keywords });
    showToast('warning', t('search.notApplied'));
  }, [unapplied, answered, search.keywords, t]);

  const count = useOfferCount(firstPage?.total);
  return {
    ...current,
    data,
    firstPage,
    provisional,
    answered,
    count,
    offlineText: provisional
      ? t('search.offlineEarlier', { criteria: summaryOf(answered) })
      : t('search.offline'),
  };
}
