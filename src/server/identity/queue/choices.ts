import { z } from 'zod';
import { text } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import type { Context } from '../../platform/context';
import type { Field, Typed } from '../../platform/pages/field';
import type { Choice } from './kind';

const reasonSchema = z.object({ reason: text(500).optional() });

export const MESSAGE_FIELD: Field = {
  name: 'reason',
  type: 'lines',
  label: { fr: 'Message', en: 'Message' },
  hint: { fr: 'La personne le lira dans l’application.', en: 'They will read it in the app.' },
};

const REASON_FIELD: Field = {
  ...MESSAGE_FIELD,
  label: { fr: 'Motif', en: 'Reason' },
  required: true,
};

/** What was typed in either of those fields. */
export function reasonIn(typed: Typed): string | undefined {
  return parseOrRefuse(reasonSchema, typed).reason;
}

export function refusing(refuse: (ctx: Context, reason: string) => Promise<unknown>): Choice {
  return {
    name: 'refuse',
    label: { fr: 'Refuser', en: 'Refuse' },
    fields: [REASON_FIELD],
    decide: (ctx, typed) => refuse(ctx, parseOrRefuse(reasonSchema.required(), typed).reason),
  };
}

/** For what the worker alone decides, and the agency has to act on. */
export function noting(note: (ctx: Context) => Promise<unknown>): Choice {
  return { name: 'note', label: { fr: 'C’est noté', en: 'Noted' }, decide: note };
}

/** What was written comes as `typed.answer`. */
export function answering(answer: Choice['decide']): Choice {
  return {
    name: 'answer',
    label: { fr: 'Répondre', en: 'Answer' },
    fields: [
      {
        name: 'answer',
        type: 'lines',
        label: { fr: 'Votre réponse', en: 'Your answer' },
        required: true,
      },
    ],
    decide: answer,
  };
}
