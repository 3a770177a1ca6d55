import { z } from 'zod';
import { idField, instantField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { storedFileSchema } from '../../platform/files/file';
import { cvContentSchema } from './content';
import { cvRefusals } from './refusals';

export const MAX_CVS = 5;

export const cvSchema = storedFileSchema.extend({
  id: idField,
  userId: idField,
  isDefault: z.boolean(),
  uploadedAt: instantField,
  /** Of a CV that was written in the app, and can be edited there. */
  content: cvContentSchema.nullable().default(null),
});
export type Cv = z.infer<typeof cvSchema>;

export function checkRoomForCv(count: number): Refusal | null {
  return count >= MAX_CVS ? cvRefusals.cv_limit({ max: MAX_CVS }) : null;
}
