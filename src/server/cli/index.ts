import { constants, getPriority, setPriority } from 'node:os';
import { realAdapters } from '../adapters';
import { rootError } from '../platform/config/log';
import { readSettings } from '../platform/config/settings';
import { contextOf, type RunCommand } from '../platform/context';
import { openServices } from '../services';
import { agencyProgram } from './program';

// On the server's own machine, users' requests go before an import.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const run: RunCommand = async (work) => {
  const services = await openServices(realAdapters(readSettings(process.env)));
  try {
    await work(contextOf({ ...services, db: services.patientDb }));
  } finally {
    await services.close();
  }
};

try {
  await agencyProgram(run).parseAsync();
} catch (error) {
  const { message, code } = rootError(error);
  console.error(message || code);
  process.exitCode = 1;
}
