import { z } from 'zod';
import { instantField } from '../../api/fields';

export const CODE_DIGITS = 6;
export const CODE_TRIES = 3;
export const CODE_MINUTES = 10;

export const codeField = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`));

export const sentCodeSchema = z.object({ expiresAt: instantField, triesLeft: z.int() });
export type SentCode = z.infer<typeof sentCodeSchema>;
