import { z } from 'zod';
import { formatFor, type Format } from '../format';
import type { Translated } from '../language';

export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** The figures in the message, so that the app can word it in its own language. */
  values: z.record(z.string(), z.unknown()).optional(),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;

interface Reason<Values> {
  status: number;
  /** The input at fault, where the app shows the message. */
  field?: string;
  text: Translated | ((values: Values, format: Format) => Translated);
}

/** A "no" with a reason. Rules return one, operations throw one, and forms show one. */
export class Refusal extends Error {
  readonly status: number;
  field: string | undefined;
  /** What the request wrote before it was refused is kept: a wrong code still uses a try. */
  commits = false;

  constructor(
    readonly code: string,
    private readonly reason: Reason<never>,
    readonly values?: Record<string, unknown>,
  ) {
    super();
    this.status = reason.status;
    this.field = reason.field;
    this.message = this.worded(formatFor('en'));
  }

  worded(format: Format): string {
    const { text } = this.reason;
    return (typeof text === 'function' ? text(this.values as never, format) : text)[
      format.language
    ];
  }

  at(field: string | undefined): this {
    this.field = field;
    return this;
  }

  keepingWrites(): this {
    this.commits = true;
    return this;
  }

  body(format: Format): RefusalBody {
    return {
      code: this.code,
      message: this.worded(format),
      field: this.field,
      values: this.values,
    };
  }
}

type Refusers<Reasons> = {
  [Code in keyof Reasons]: Reasons[Code] extends {
    text: (values: infer V, format: never) => unknown;
  }
    ? (values: V) => Refusal
    : () => Refusal;
};

/** Turns a domain's table of reasons into one function per code. */
export function defineRefusals<Reasons extends Record<string, Reason<never>>>(
  reasons: Reasons,
): Refusers<Reasons> {
  const refusers = Object.entries(reasons).map(([code, reason]) => [
    code,
    (values?: Record<string, unknown>) => new Refusal(code, reason, values),
  ]);
  return Object.fromEntries(refusers) as Refusers<Reasons>;
}

/** Throws a rule's verdict, if it is a refusal. */
export function enforce(verdict: Refusal | null): void {
  if (verdict) throw verdict;
}

/** What `defineRefusals` gives. */
export type RefusalTable = Record<string, (values: never) => Refusal>;

/** Rebuilds a refusal from the server's answer. A code that no table has keeps the server's words. */
export function refusalFromBody(
  tables: RefusalTable[],
  status: number,
  { code, message, field, values }: RefusalBody,
): Refusal {
  const known = tables.find((table) => Object.hasOwn(table, code))?.[code];
  const refusal =
    known?.(values as never) ?? new Refusal(code, { status, text: { fr: message, en: message } });
  return refusal.at(field);
}
