import { z } from 'zod';

export const checklistItemSchema = z.object({ label: z.string(), done: z.boolean() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
