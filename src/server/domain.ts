import type { Command } from 'commander';
import type { Context } from './context';
import type { AccountContext } from './http/access';
import type { Endpoint } from './http/endpoint';
import type { Job } from './jobs/job';

/** Opens the services, runs one command of the operator's tool, and closes them. */
export type RunCommand = (work: (ctx: Context) => Promise<void>) => Promise<void>;

/** Everything that one folder of the server plugs into the rest. */
export interface Domain {
  endpoints?: Endpoint[];
  jobs?: Job<never>[];
  /** Adds its commands to `npm run agency`. */
  commands?(program: Command, run: RunCommand): void;
  /** Its part of "export my data". Each key becomes one JSON file. */
  personalData?(ctx: AccountContext): Promise<Record<string, unknown>>;
}
