import { agencyRoutes } from '@shared/agency/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { addEventCommands } from './eventExport';
import { readEvents } from './events';
import { addKeyCommands } from './keyCommands';

export const agencyDomain: Domain = {
  endpoints: [serve(agencyRoutes.events, (ctx, { query }) => readEvents(ctx, query.cursor))],
  commands(program, run) {
    addKeyCommands(program, run);
    addEventCommands(program, run);
  },
};
