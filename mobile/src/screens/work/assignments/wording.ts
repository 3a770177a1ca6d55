import type { Format } from '@shared/format';
import type { Assignment } from '@shared/work/assignments/assignment';

/** "Plateforme Sud · Corbas". */
export function siteOf({ client, city }: Pick<Assignment, 'client' | 'city'>): string {
  return city ? `${client} · ${city}` : client;
}

/** "4 – 29 janv. 2027". */
export function datesOf(
  { startAt, endAt }: Pick<Assignment, 'startAt' | 'endAt'>,
  format: Format,
): string {
  return format.range({ from: startAt, to: endAt });
}
