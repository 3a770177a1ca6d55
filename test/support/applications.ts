import type { ApplicationDecision } from '@shared/applications/application';
import { agencyApplicationRoutes, applicationRoutes } from '@shared/applications/routes';
import type { Client } from '../../dev/client';
import { addCv } from './files';

/** Applies with a new CV, unless one is named. */
export async function applyTo(user: Client, offerId: string, cvId?: string) {
  const body = { offerId, cvId: cvId ?? (await addCv(user)).id, consent: true };
  return user.call(applicationRoutes.create, { body });
}

export function decideApplication(
  agency: Client,
  id: string,
  status: ApplicationDecision,
  reason?: string,
) {
  return agency.call(agencyApplicationRoutes.decide, { params: { id }, body: { status, reason } });
}
