import { addKeyCommands } from './commands';

export const keysDomain = { commands: addKeyCommands };
