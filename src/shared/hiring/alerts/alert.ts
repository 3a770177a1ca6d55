import { z } from 'zod';
import { idField, instantField, line } from '../../api/fields';
import { criteriaSchema } from '../search/criteria';

export const FREQUENCIES = ['instant', 'daily'] as const;

export const MAX_ACTIVE_ALERTS = 10;
/** Those that are switched off included. */
export const MAX_ALERTS = 50;
export const MAX_ALERT_NAME_LENGTH = 100;

export const alertInputSchema = criteriaSchema.extend({
  name: line(MAX_ALERT_NAME_LENGTH),
  frequency: z.enum(FREQUENCIES),
  active: z.boolean(),
});
export type AlertInput = z.infer<typeof alertInputSchema>;

const { shape } = criteriaSchema;

export const alertSchema = alertInputSchema.extend({
  // The defaults let a phone open the alerts that it stored before they had these criteria.
  trades: shape.trades.default([]),
  area: shape.area.default(null),
  minHourlyCents: shape.minHourlyCents.default(null),
  schedules: shape.schedules.default([]),
  startsSoon: shape.startsSoon.default(false),
  beginners: shape.beginners.default(false),
  noLicence: shape.noLicence.default(false),
  id: idField,
  userId: idField,
  lastSentAt: instantField.nullable(),
  createdAt: instantField,
});
export type Alert = z.infer<typeof alertSchema>;
