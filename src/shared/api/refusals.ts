import type { z } from 'zod';
import type { DayRange } from '../time';
import { causeOf, wordCause, type Cause } from './causes';
import { defineRefusals, type Refusal } from './refusal';

export const commonRefusals = defineRefusals({
  required: {
    status: 400,
    text: { fr: 'Ce champ est obligatoire.', en: 'This field is required.' },
  },
  invalid: {
    status: 400,
    text: (cause: Cause | void, format) =>
      (cause ? wordCause(cause, format) : undefined) ?? {
        fr: 'Cette valeur n’est pas valide.',
        en: 'This value is not valid.',
      },
  },
  unknown_filter: {
    status: 400,
    text: { fr: 'Cette liste n’a pas ce filtre.', en: 'This list has no such filter.' },
  },
  invalid_email: {
    status: 400,
    text: {
      fr: 'Saisissez une adresse comme nom@exemple.fr.',
      en: 'Enter an address such as name@example.com.',
    },
  },
  invalid_phone: {
    status: 400,
    field: 'phone',
    text: {
      fr: 'Saisissez un numéro complet, comme 06 12 34 56 78, ou avec l’indicatif du pays (+32…).',
      en: 'Enter a full number, such as 06 12 34 56 78, or one with its country code (+32…).',
    },
  },
  invalid_code: {
    status: 400,
    text: { fr: 'Saisissez les 6 chiffres du code.', en: 'Enter the 6 digits of the code.' },
  },
  too_long: {
    status: 400,
    text: ({ max }: { max: number }, format) => ({
      fr: `${format.number(max)} caractères au plus.`,
      en: `${format.number(max)} characters at most.`,
    }),
  },
  range_reversed: {
    status: 422,
    field: 'to',
    text: {
      fr: 'La fin ne peut pas précéder le début.',
      en: 'The end cannot come before the start.',
    },
  },
  bad_request: {
    status: 400,
    text: { fr: 'La demande est illisible.', en: 'The request could not be read.' },
  },
  unauthenticated: {
    status: 401,
    text: { fr: 'Connectez-vous pour continuer.', en: 'Sign in to continue.' },
  },
  /** Unlike a token that has merely expired, this one has the phone wipe itself. */
  token_revoked: {
    status: 401,
    text: { fr: 'Cet appareil a été déconnecté.', en: 'This device has been signed out.' },
  },
  agency_key_required: {
    status: 401,
    text: { fr: 'Une clé d’agence valide est nécessaire.', en: 'A valid agency key is required.' },
  },
  not_linked: {
    status: 403,
    text: {
      fr: 'Demandez à votre agence de relier votre compte',
      en: 'Ask your agency to link your account',
    },
  },
  not_found: {
    status: 404,
    text: { fr: 'Cet élément est introuvable.', en: 'This item could not be found.' },
  },
  already_decided: {
    status: 409,
    text: {
      fr: 'Le statut a changé entre-temps : cette action n’est plus possible.',
      en: 'The status has changed in the meantime, so this can no longer be done.',
    },
  },
  body_too_large: {
    status: 413,
    text: { fr: 'La demande est trop volumineuse.', en: 'The request is too large.' },
  },
  too_many_requests: {
    status: 429,
    text: ({ minutes }: { minutes: number }, format) => ({
      fr: `Trop de tentatives. Réessayez dans ${format.duration(minutes)}.`,
      en: `Too many attempts. Try again in ${format.duration(minutes)}.`,
    }),
  },
  server_busy: {
    status: 503,
    text: {
      fr: 'Le service est occupé. Réessayez dans un instant.',
      en: 'The service is busy. Try again in a moment.',
    },
  },
  server_error: {
    status: 500,
    text: {
      fr: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
      en: 'Something went wrong on our side. Try again in a moment.',
    },
  },
});

export function checkRange({ from, to }: DayRange): Refusal | null {
  return from <= to ? null : commonRefusals.range_reversed();
}

/** Words a schema's complaint the same way in a form and in the server's answer. */
export function refusalForIssue(issue: z.core.$ZodIssue): Refusal {
  if (issue.input == null || issue.input === '') return commonRefusals.required();
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return commonRefusals.too_long({ max: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format') {
    if (issue.format === 'email') return commonRefusals.invalid_email();
    if (issue.format === 'phone') return commonRefusals.invalid_phone();
    if (issue.format === 'code') return commonRefusals.invalid_code();
  }
  return commonRefusals.invalid(causeOf(issue));
}

/** Validates, or throws a refusal that names the first field at fault. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  if (issue.code === 'unrecognized_keys') throw commonRefusals.unknown_filter().at(issue.keys[0]);
  throw refusalForIssue(issue).at(issue.path.join('.') || undefined);
}
