import { create } from 'zustand';
import { EVERY_OFFER, type Search } from '@shared/hiring/search/search';
import { onWipe } from './session';
import { persistedStore } from './storage';

const RECENT_KEPT = 4;

const NOTHING_SEARCHED = { answered: EVERY_OFFER, recent: [] as Search[] };

/** `answered` is the last search whose results are on the phone, so it is where a restart resumes. */
export const usePastSearches = persistedStore('searches', NOTHING_SEARCHED);

const useEdited = create<{ search: Search | null }>(() => ({ search: null }));

onWipe(() => {
  useEdited.setState({ search: null });
  usePastSearches.setState(NOTHING_SEARCHED);
});

export function useSearch(): Search {
  const answered = usePastSearches((past) => past.answered);
  return useEdited((edited) => edited.search) ?? answered;
}

export function editSearch(changes: Partial<Search>): void {
  useEdited.setState(({ search }) => ({
    search: { ...(search ?? usePastSearches.getState().answered), ...changes },
  }));
}

/** Keeps one search for each set of keywords: the latest. */
export function rememberSearch(search: Search): void {
  const wordsOf = ({ keywords }: Search): string => keywords.trim().toLowerCase();
  if (wordsOf(search) === '') return;
  usePastSearches.setState(({ recent }) => {
    const others = recent.filter((other) => wordsOf(other) !== wordsOf(search));
    return { recent: [search, ...others].slice(0, RECENT_KEPT) };
  });
}
