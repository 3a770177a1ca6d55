import type { Domain } from '../../identity/access/domain';
import { addMinimumWageCommands } from './commands';

export const wagesDomain: Domain = { commands: addMinimumWageCommands };
