import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { parseOrRefuse } from '@shared/api/refusals';
import { CONTRACT_TYPES } from '@shared/hiring/offers/offer';
import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import { parseEuros } from '@shared/money';
import type { Field, Typed } from '../../platform/pages/field';
import { deskRefusals } from './refusals';
import type { Visit } from './route';

/** One field of a form, checked. A refusal names it. */
export function valueIn<Schema extends z.ZodType>(
  typed: Typed,
  name: string,
  schema: Schema,
): z.output<Schema> {
  return parseOrRefuse(z.record(z.string(), schema), { [name]: typed[name] })[name]!;
}

/** Euros as they were typed, in cents. */
export function centsIn(typed: Typed, name: string): number | undefined {
  const euros = typed[name];
  const cents = euros === undefined ? undefined : parseEuros(euros);
  if (cents === null) throw deskRefusals.not_an_amount().at(name);
  return cents;
}

export function eurosToType({ format }: Visit, cents: number | null | undefined): string | null {
  return cents == null ? null : format.exactMoney(cents).replace('€', '').trim();
}

/** A form is given its record's reference when it is shown, so that sending it twice makes one record. */
export function newReference(prefix: string): string {
  return `${prefix}-${randomBytes(5).toString('hex').toUpperCase()}`;
}

export function contractTypeField({ language }: Visit, value = 'INTERIM'): Field {
  const words = OFFER_WORDS[language];
  return {
    name: 'contractType',
    label: words.contractType,
    options: CONTRACT_TYPES.map((type) => [type, words.contractTypes[type]]),
    value,
  };
}
