import { z } from 'zod';
import { personalStore } from './storage';

const addedSchema = z.object({ about: z.string(), startAt: z.string(), endAt: z.string() });
type Added = z.infer<typeof addedSchema>;

/** Jalon cannot read the phone's calendar, so it remembers what it has put there. */
export const useAppointments = personalStore(
  'appointments',
  z.object({ added: z.array(addedSchema) }),
  { added: [] },
);

export function rememberAppointment(latest: Added): void {
  const now = new Date().toISOString();
  const isKept = (one: Added): boolean =>
    one.endAt > now && !(one.about === latest.about && isSameTime(one, latest));
  useAppointments.setState(({ added }) => ({ added: [...added.filter(isKept), latest] }));
}

export function isSameTime(a: Omit<Added, 'about'>, b: Omit<Added, 'about'>): boolean {
  return a.startAt === b.startAt && a.endAt === b.endAt;
}
