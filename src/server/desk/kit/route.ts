import type { Refusal } from '@shared/api/refusal';
import type { Format } from '@shared/format';
import type { StaffRole } from '@shared/identity/staff/role';
import type { PublicContext } from '../../identity/access/callers';
import type { Domain } from '../../identity/access/domain';
import type { StaffRow } from '../../identity/staff/tables';
import type { Content } from '../../platform/http/endpoint';
import type { Typed, Words } from '../../platform/pages/field';

export interface DroppedFile {
  name: string;
  content: Buffer;
}

/** One request to the desk, from anyone. */
export interface Visit extends PublicContext {
  staff: StaffRow | null;
  token: string;
  domains: Domain[];
  format: Format;
  say(words: Words): string;
  /** The path and query that were asked for. */
  url: string;
  params: Record<string, string>;
  query: Typed;
  typed: Typed;
  /** Every value under a name that several boxes share, in the form or else in the query. */
  ticked(name: string): string[];
  dropped: DroppedFile[];
  csrfToken(): string;
  /** What the last action had to say. */
  notice?: string;
  /** Set while a form is shown again, because it was refused. */
  refusal?: Refusal;
}

export interface DeskContext extends Visit {
  staff: StaffRow;
}

export interface Redirect {
  to: string;
  notice?: Words;
  /** Signs the browser in or, if null, out. */
  token?: string | null;
}

/** A page that the browser asks for again and again, while a job runs. */
interface Watched {
  watched: Content;
}

export type Outcome = Content | Redirect | Watched;

interface RouteFor<Role, Ctx> {
  method: 'GET' | 'POST';
  path: string;
  /** The lowest role that may call it. */
  role: Role;
  /** A POST runs in one transaction, unless it takes files or is slow: it then opens its own. */
  handle(ctx: Ctx): Outcome | Promise<Outcome>;
  takesFiles?: { megabytes: number; count: number };
  isSlow?: true;
  /** The page that holds the form, to show a refusal beside what was typed. */
  formPage?(ctx: Ctx): Outcome | Promise<Outcome>;
}

export type StaffRoute = RouteFor<StaffRole, DeskContext>;
export type DeskRoute = RouteFor<StaffRole | 'anyone', Visit>;

/** A tag for the desk's addresses, which encodes what is put into them. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

export function withQuery(address: string, query: Typed): string {
  const given = Object.entries(query).filter((pair): pair is [string, string] => Boolean(pair[1]));
  return given.length > 0 ? `${address}?${new URLSearchParams(given)}` : address;
}

export function withoutQuery(url: string): string {
  return url.split('?')[0]!;
}

/** The page being shown, with some of its query changed. */
export function here({ url, query }: Visit, changes: Typed): string {
  return withQuery(withoutQuery(url), { ...query, ...changes });
}

export function workerPath({ workerRef }: { workerRef: string }): string {
  return path`/desk/workers/${workerRef}`;
}

/** Someone with a worker's record, an account, or both. */
export type Person = Record<'workerRef' | 'profileId', string | null>;

export function personPath({ workerRef, profileId }: Person): string {
  return workerRef ? workerPath({ workerRef }) : path`/desk/accounts/${profileId!}`;
}
