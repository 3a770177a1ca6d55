import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
import { addEventCommands } from './eventExport';
import { readEvents } from './events';

export const eventsDomain: Domain = {
  endpoints: [serve(agencyEventRoutes.list, (ctx, { query }) => readEvents(ctx, query.cursor))],
  commands: addEventCommands,
};
