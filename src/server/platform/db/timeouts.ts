import { rootError } from '../config/log';

const LOCK_NOT_AVAILABLE = '55P03';
const STATEMENT_CANCELLED = '57014';
/** The driver's own limits give errors that have no code. */
const DRIVER_TIMEOUTS = [
  'Query read timeout',
  'timeout exceeded when trying to connect',
  'Connection terminated due to connection timeout',
];

export function isLockTimeout(error: unknown): boolean {
  return rootError(error).code === LOCK_NOT_AVAILABLE;
}

/** Whether a wait for the database, of any kind, reached its limit. */
export function isDatabaseTimeout(error: unknown): boolean {
  const { code, message } = rootError(error);
  return isLockTimeout(error) || code === STATEMENT_CANCELLED || DRIVER_TIMEOUTS.includes(message);
}
