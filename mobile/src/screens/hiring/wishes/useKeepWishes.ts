import { useRef } from 'react';
import type { Refusal } from '@shared/api/refusal';
import { EVERY_OFFER } from '@shared/hiring/search/search';
import { wishRoutes } from '@shared/hiring/wishes/routes';
import { searchFor, type Wishes } from '@shared/hiring/wishes/wishes';
import { keyOf, queryClient } from '../../../data/cache';
import { editSearch } from '../../../data/searches';
import { useProfile } from '../../../data/session';
import { useGuestWishes } from '../../../data/wishes';
import { useWrite } from '../../../hooks';

interface Keeper {
  /** Null forgets them. `then` runs once they are kept. */
  keep(wishes: Wishes | null, then: () => void): void;
  pending: boolean;
}

function showInOffers(wishes: Wishes | null): void {
  editSearch(wishes ? searchFor(wishes) : EVERY_OFFER);
}

function noteKept(wishes: Wishes | null): void {
  queryClient.setQueryData(keyOf(wishRoutes.read, {}), { wishes });
  useGuestWishes.setState({ wishes: null });
  showInOffers(wishes);
}

/** Keeps wishes with the account, or on the phone for someone who has none. */
export function useKeepWishes(onRefusal: (refusal: Refusal) => boolean): Keeper {
  const signedIn = useProfile() !== null;
  const next = useRef<() => void>(undefined);
  const outcome = { onRefusal, onSuccess: () => next.current?.() };
  const put = useWrite(wishRoutes.put, { ...outcome, onAnswer: ({ wishes }) => noteKept(wishes) });
  const remove = useWrite(wishRoutes.remove, { ...outcome, onAnswer: () => noteKept(null) });

  function keep(wishes: Wishes | null, then: () => void): void {
    next.current = then;
    if (signedIn) return wishes ? put.send({ body: wishes }) : remove.send({});
    useGuestWishes.setState({ wishes });
    showInOffers(wishes);
    then();
  }

  return { keep, pending: put.pending || remove.pending };
}
