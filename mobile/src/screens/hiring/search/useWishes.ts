import { wishRoutes } from '@shared/hiring/wishes/routes';
import type { Wishes } from '@shared/hiring/wishes/wishes';
import { useProfile } from '../../../data/session';
import { useGuestWishes } from '../../../data/wishes';
import { useRead, type Read } from '../../../hooks';

/** The account's wishes, else those given on this phone before signing in. Null if there are none. */
export function useWishes(): Read<Wishes | null> {
  const read = useRead(wishRoutes.read, {});
  const onPhone = useGuestWishes((guest) => guest.wishes);
  const awaited = useProfile() !== null && !read.data;
  return { ...read, data: awaited ? undefined : (read.data?.wishes ?? onPhone) };
}
