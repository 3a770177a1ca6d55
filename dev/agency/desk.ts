import type { Context } from '@server/context';
import type { Client } from '../client';

export interface DeskTools {
  /** The real agency API, with a key. */
  agency: Client;
  /** What `npm run agency` works with, for the importers. */
  ctx(): Context;
}

export interface DeskRow {
  id: string;
  label: string;
  /** One button each. */
  actions: Record<string, () => Promise<unknown>>;
}

/** One desk of the pretend agency, on the dev console. */
export interface Desk {
  title: string;
  rows(tools: DeskTools): Promise<DeskRow[]>;
}
