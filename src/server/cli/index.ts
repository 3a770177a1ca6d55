import { rootError } from '../platform/config/log';
import { agencyProgram } from './program';
import { runCommand } from './run';

try {
  await agencyProgram(runCommand).parseAsync();
} catch (error) {
  const { message, code } = rootError(error);
  console.error(message || code);
  process.exitCode = 1;
}
