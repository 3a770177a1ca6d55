import { constants, getPriority, setPriority } from 'node:os';
import { realAdapters } from '../adapters';
import { readSettings } from '../platform/config/settings';
import { contextOf, type RunCommand } from '../platform/context';
import { openServices } from '../services';

export const runCommand: RunCommand = async (work) => {
  // On the server's own machine, users' requests go before an import.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const services = await openServices(realAdapters(readSettings(process.env)));
  try {
    await work(contextOf({ ...services, db: services.patientDb }));
  } finally {
    await services.close();
  }
};
