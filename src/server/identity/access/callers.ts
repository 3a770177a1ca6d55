import type { FastifyRequest } from 'fastify';
import { commonRefusals } from '@shared/api/refusals';
import type { Access } from '@shared/api/route';
import type { Language } from '@shared/language';
import { contextOf, type Context, type Services } from '../../platform/context';
import { languageOf } from '../../platform/http/language';
import { networkOf } from '../../platform/limits/network';
import { findAgencyKey } from '../keys/keys';
import type { ProfileRow } from '../profiles/tables';
import { requireBearer } from './tokens';

export interface PublicContext extends Context {
  ip: string;
  language: Language;
  idempotencyKey?: string;
}
export interface AccountContext extends PublicContext {
  profile: ProfileRow;
  tokenHash: string;
}
export interface WorkerContext extends AccountContext {
  workerRef: string;
}
interface AgencyContext extends PublicContext {
  agencyKeyId: string;
}

export type ContextFor<A extends Access> = {
  public: PublicContext;
  account: AccountContext;
  worker: WorkerContext;
  agency: AgencyContext;
}[A];

/** Whom a lane counts: the account, the agency's key, or else the address. */
export function nameOfCaller(ctx: ContextFor<Access>): string {
  if ('profile' in ctx) return ctx.profile.id;
  return 'agencyKeyId' in ctx ? ctx.agencyKeyId : networkOf(ctx.ip);
}

/** Says who is calling, or refuses. It runs before the body is read. */
export async function authorise(
  services: Services,
  access: Access,
  request: FastifyRequest,
): Promise<ContextFor<Access>> {
  const ctx = Object.assign(contextOf(services), {
    ip: request.ip,
    language: languageOf(request),
    idempotencyKey: request.headers['idempotency-key']?.toString(),
  });
  if (access === 'public') return ctx;

  const secret = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (access === 'agency') {
    const agencyKeyId = secret && (await findAgencyKey(ctx, secret));
    if (!agencyKeyId) throw commonRefusals.agency_key_required();
    return Object.assign(ctx, { agencyKeyId });
  }

  if (!secret) throw commonRefusals.unauthenticated();
  const bearer = await requireBearer(ctx, secret);
  if (access === 'account') return Object.assign(ctx, bearer);

  const { workerRef } = bearer.profile;
  if (workerRef === null) throw commonRefusals.not_linked();
  return Object.assign(ctx, bearer, { workerRef });
}
