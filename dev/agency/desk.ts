import type { Context } from '@server/context';
import type { Client } from '../client';

export interface DeskTools {
  /** The real agency API, with a key. */
  agency: Client;
  /** What `npm run agency` works with, for the importers. */
  ctx(): Context;
  /** Signs a test login in, by the code in its mail. */
  signIn(email: string): Promise<Client>;
}

export interface DeskRow {
  id: string;
  label: string;
  /** One button each. */
  actions: Record<string, () => Promise<unknown>>;
}

/** One desk of the pretend agency: its demo data, and its part of the dev console. */
export interface Desk {
  title: string;
  /** Runs at every start, on a database that may already hold its work. */
  seed?(tools: DeskTools): Promise<void>;
  rows(tools: DeskTools): Promise<DeskRow[]>;
}
