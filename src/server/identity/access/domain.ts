import type { Command } from 'commander';
import type { RunCommand } from '../../platform/context';
import type { Endpoint } from '../../platform/http/endpoint';
import type { Importer } from '../../platform/imports';
import type { Job } from '../../platform/jobs/job';
import type { QueueKind } from '../queue/kind';
import type { AccountContext } from './callers';

/** Everything that one folder of the server plugs into the rest. */
export interface Domain {
  endpoints?: Endpoint[];
  jobs?: Job<never>[];
  /** Adds its commands to `npm run agency`. */
  commands?(program: Command, run: RunCommand): void;
  /** The kinds of file that it reads. Each becomes a command. */
  imports?: Importer[];
  /** The kinds of item that it puts in the desk's queue. */
  queue?: QueueKind[];
  /** Its part of "export my data". Each key becomes one JSON file. */
  personalData?(ctx: AccountContext): Promise<Record<string, unknown>>;
}
