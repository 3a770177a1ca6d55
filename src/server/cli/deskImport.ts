import { runImport } from '../desk/imports/running';
import { IMPORTERS } from '../domains';
import { createLog } from '../platform/config/log';
import { runCommand } from './run';

// The entry of the process that the server starts for a file dropped on the desk.

const [id, run, file] = process.argv.slice(2) as [string, string, string];

// The server has gone, and its job will be run again.
process.once('disconnect', () => process.exit(1));

try {
  await runCommand((ctx) => runImport(ctx, IMPORTERS, { id, run: Number(run) }, file));
  process.exit(0);
} catch (err) {
  createLog('error').error({ err }, 'an import could not run');
  process.exit(1);
}
