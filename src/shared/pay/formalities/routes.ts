import { z } from 'zod';
import { defineRoutes } from '../../api/route';
import { MIMES } from '../../platform/files/file';
import { formalitiesSchema } from './formalities';

const reminderSchema = z.object({ wanted: z.boolean() });

export const formalityRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/v1/formalities',
    access: 'worker',
    summary: 'Read what a landlord and the CAF ask for, and the hours towards my rights',
    output: formalitiesSchema,
  },
  landlordFile: {
    method: 'GET',
    path: '/v1/landlord-file',
    access: 'worker',
    summary: "Download my last three months' payslips and my current contract as one PDF",
    produces: MIMES.pdf,
  },
  setReminder: {
    method: 'PUT',
    path: '/v1/declaration-reminder',
    access: 'worker',
    summary: "Ask to be told when each month's declaration opens, or no longer",
    body: reminderSchema,
    output: reminderSchema,
  },
});
