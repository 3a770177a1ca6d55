import { formalityRoutes } from '@shared/pay/formalities/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readFormalities } from './formalities';
import { landlordFile } from './landlordFile';
import { reminderJob, setReminder, wantsReminder } from './reminder';

export const formalitiesDomain: Domain = {
  endpoints: [
    serve(formalityRoutes.read, readFormalities),
    serve(formalityRoutes.landlordFile, landlordFile),
    serve(formalityRoutes.setReminder, (ctx, { body }) => setReminder(ctx, body.wanted)),
  ],
  jobs: [reminderJob],
  personalData: async (ctx) => ((await wantsReminder(ctx)) ? { declarationReminder: true } : {}),
};
