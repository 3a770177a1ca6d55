import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { commonRefusals } from '@shared/api/refusals';
import { actsAs } from '@shared/identity/staff/role';
import type { Domain } from '../identity/access/domain';
import { transactRequest } from '../identity/access/transactRequest';
import { findStaff } from '../identity/staff/signIn';
import { hasStaff } from '../identity/staff/staff';
import type { Services } from '../platform/context';
import { answerError } from '../platform/http/errors';
import { answer, answerFailure } from './answer';
import { deskRefusals } from './kit/refusals';
import type { DeskRoute, Outcome, Visit } from './kit/route';
import { registerPlugins } from './plugins';
import { receiveFiles, type Arrival } from './receive';
import { DESK_ROUTES } from './routes';
import { typedIn, visitOf } from './visit';

/** Adds the desk's pages, which show and decide what `domains` bring. */
export async function serveDesk(
  http: FastifyInstance,
  services: Services,
  domains: Domain[],
): Promise<void> {
  await http.register(async (desk) => {
    await registerPlugins(desk, services);
    for (const route of DESK_ROUTES)
      bindRoute(desk, route, (request, reply) => visitOf(services, domains, request, reply));
  });
}

function bindRoute(
  desk: FastifyInstance,
  route: DeskRoute,
  begin: (request: FastifyRequest, reply: FastifyReply) => Visit,
): void {
  const { method, role, takesFiles } = route;
  const visits = new WeakMap<FastifyRequest, Visit>();
  const arrivals = new WeakMap<FastifyRequest, Arrival>();

  /** Runs before the body is read. */
  async function admit(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const visit = begin(request, reply);
    visits.set(request, visit);
    if (visit.token) visit.staff = await findStaff(visit, visit.token);
    if (!visit.staff && !(await hasStaff(visit))) {
      answerError(commonRefusals.not_found(), request, reply);
      return reply;
    }
    return requireRole(visit);
  }

  function requireRole({ staff }: Pick<Visit, 'staff'>): void {
    if (role === 'anyone') return;
    if (!staff) throw commonRefusals.unauthenticated();
    if (!actsAs(staff, role)) throw deskRefusals.role_too_low();
  }

  async function readForm(request: FastifyRequest): Promise<void> {
    const visit = visits.get(request)!;
    if (takesFiles) arrivals.set(request, await receiveFiles(visit, request, takesFiles));
    visit.typed = typedIn(request.body);
    // A body can take minutes to arrive, and its sender may have been removed meanwhile.
    visit.staff &&= await findStaff(visit, visit.token);
    requireRole(visit);
  }

  function handle(visit: Visit, arrival: Arrival | undefined): Outcome | Promise<Outcome> {
    if (arrival) return arrival.use((dropped) => route.handle({ ...visit, dropped }));
    if (method === 'GET' || route.isSlow) return route.handle(visit);
    return transactRequest(visit, async ({ db, now }) => route.handle({ ...visit, db, now }));
  }

  desk.route({
    method,
    url: route.path,
    onRequest: role === 'anyone' ? [desk.rateLimit(), admit] : admit,
    ...(method === 'POST' && { preValidation: readForm, preHandler: desk.csrfProtection }),
    async handler(request, reply) {
      const visit = visits.get(request)!;
      return answer(visit, reply, await handle(visit, arrivals.get(request)));
    },
    async errorHandler(error, request, reply) {
      await arrivals.get(request)?.discard();
      return answerFailure(visits.get(request) ?? begin(request, reply), reply, route, error);
    },
  });
}
