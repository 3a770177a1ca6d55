import { z } from 'zod';
import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { salarySchema } from '../salaries/salary';
import { salaryCheckSchema } from './figures';
import { nextPayField } from './nextPay';
import { payQuerySchema } from './query';

const checkedSalarySchema = salarySchema.extend({
  /** Null once it is too old for a claim. */
  check: salaryCheckSchema.nullable(),
  /** In the diary, on days of the period that no statement has. It stays out of a query. */
  unstatedMinutes: z.int(),
  queries: z.array(payQuerySchema),
});
export type CheckedSalary = z.infer<typeof checkedSalarySchema>;

export const MONTHS_CHARTED = 12;

const chartedSalarySchema = salarySchema.pick({ id: true, period: true, netCents: true });
export type ChartedSalary = z.infer<typeof chartedSalarySchema>;

export const salaryRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/salary-summaries',
    access: 'worker',
    summary: 'List my salaries, latest first, each checked against my statements',
    query: pageQuery,
    output: pageOf(checkedSalarySchema).extend({
      /** The estimate of the first salary that is not in the list yet. */
      nextPay: nextPayField,
      /** On the first page, the salaries of the last twelve months, earliest first. */
      year: z.array(chartedSalarySchema).default([]),
    }),
  },
  read: {
    method: 'GET',
    path: '/v1/salary-summaries/:id',
    access: 'worker',
    summary: 'Read a salary, with the expected figures beside the paid ones',
    params: idParams,
    output: checkedSalarySchema,
  },
});
