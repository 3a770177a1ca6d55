import { Command } from 'commander';
import { DOMAINS, IMPORTERS } from '../domains';
import type { RunCommand } from '../platform/context';
import { addImportCommand } from '../platform/imports/command';
import { addHealthCommands } from './health';

export function agencyProgram(run: RunCommand): Command {
  const program = new Command('agency').description("The operator's tool for a Jalon server");
  for (const domain of DOMAINS) domain.commands?.(program, run);
  for (const importer of IMPORTERS) addImportCommand(program, run, importer);
  addHealthCommands(program, run);
  return program;
}
