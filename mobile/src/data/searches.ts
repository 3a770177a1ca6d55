import { z } from 'zod';
import { create } from 'zustand';
import { instantField } from '@shared/api/fields';
import type { Location } from '@shared/hiring/cities/location';
import { criteriaSchema } from '@shared/hiring/search/criteria';
import { PUBLISHED_WINDOWS, SORTS } from '@shared/hiring/search/routes';
import { EVERY_OFFER, wordsOf, type Search } from '@shared/hiring/search/search';
import { personalStore, withFallbacks } from './storage';
import { onWipe } from './wipes';

const RECENT_KEPT = 4;

const storedSearchSchema: z.ZodType<Search> = withFallbacks(
  criteriaSchema.extend({
    published: z.enum(PUBLISHED_WINDOWS).nullable(),
    since: instantField.nullable(),
    sort: z.enum(SORTS),
    locatedAt: instantField.nullable(),
  }),
  EVERY_OFFER,
);

/** `answered` is the last search whose results are on the phone, so it is where a restart resumes. */
export const usePastSearches = personalStore(
  'searches',
  z.object({ answered: storedSearchSchema, recent: z.array(storedSearchSchema) }),
  { answered: EVERY_OFFER, recent: [] },
);

const useEdited = create<{ search: Search | null }>(() => ({ search: null }));

onWipe(() => useEdited.setState({ search: null }));

export function useSearch(): Search {
  const answered = usePastSearches((past) => past.answered);
  return useEdited((edited) => edited.search) ?? answered;
}

export function editSearch(changes: Partial<Search>): void {
  useEdited.setState(({ search }) => ({
    search: { ...(search ?? usePastSearches.getState().answered), ...changes },
  }));
}

/** The search that the app opens on, unless the user has already begun another. */
export function startSearchWith(search: Search): void {
  useEdited.setState((edited) => ({ search: edited.search ?? search }));
}

export function searchAroundPhone(place: Location): void {
  editSearch({ ...place, locatedAt: new Date().toISOString() });
}

/** Keeps one search for each set of trades and keywords: the latest. */
export function rememberSearch(search: Search): void {
  const words = wordsOf(search).toLowerCase();
  if (words === '') return;
  usePastSearches.setState(({ recent }) => {
    const others = recent.filter((other) => wordsOf(other).toLowerCase() !== words);
    return { recent: [{ ...search, since: null }, ...others].slice(0, RECENT_KEPT) };
  });
}
