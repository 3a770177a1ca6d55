import { z } from 'zod';
import { instantField } from '../../api/fields';

export const CODE_DIGITS = 6;
export const CODE_TRIES = 3;
export const CODE_MINUTES = 10;

/** A code pasted from a mail may hold spaces and invisible marks. */
export const codeField = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Cf}]/gu, ''))
  .check(z.stringFormat('code', new RegExp(`^\\d{${CODE_DIGITS}}$`)));

export const sentCodeSchema = z.object({ expiresAt: instantField, triesLeft: z.int() });
export type SentCode = z.infer<typeof sentCodeSchema>;
