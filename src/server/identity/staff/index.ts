import { sweepJob } from '../../platform/jobs/sweep';
import type { Domain } from '../access/domain';
import { addStaffCommands } from './commands';
import { staffTokens } from './tables';

export const staffDomain: Domain = { commands: addStaffCommands, jobs: [sweepJob(staffTokens)] };
