import type { Assignment } from '@shared/assignments/assignment';

/** "Plateforme Sud · Corbas". */
export function siteOf({ client, city }: Pick<Assignment, 'client' | 'city'>): string {
  return city ? `${client} · ${city}` : client;
}
