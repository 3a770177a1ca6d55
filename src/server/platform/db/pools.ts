import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';

/** How many times longer a statement may take when no user is waiting for it. */
const PATIENCE = 60;
const PATIENT_CONNECTIONS = 5;

/** For requests, and for the jobs that a user waits for. */
export function openPool(settings: Settings, log: Logger): pg.Pool {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  return poolWith(settings, log, {
    ...statementLimits(timeoutMs),
    lock_timeout: timeoutMs / 2,
    max: settings.DATABASE_POOL_SIZE,
  });
}

/** For scheduled jobs, commands and migrations, which then take no connection from a request. */
export function openPatientPool(settings: Settings, log: Logger): pg.Pool {
  return poolWith(settings, log, {
    ...statementLimits(settings.DATABASE_TIMEOUT_SECONDS * 1000 * PATIENCE),
    max: PATIENT_CONNECTIONS,
    // Here a connection that went silent while idle would take minutes to find out, so none is kept.
    idleTimeoutMillis: 1000,
  });
}

/** PostgreSQL ends a slow statement. The driver, a little later, gives up on a silent server. */
function statementLimits(ms: number): pg.PoolConfig {
  return { statement_timeout: ms, query_timeout: ms * 1.1 };
}

function poolWith(settings: Settings, log: Logger, config: pg.PoolConfig): pg.Pool {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: timeoutMs,
    // Frees the rows held by a process that is paused or cut off.
    idle_in_transaction_session_timeout: timeoutMs * 2,
    application_name: 'jalon',
    // Compiling a statement, or starting processes to share it, takes longer than ours run.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c max_parallel_workers_per_gather=0',
    ...config,
  });
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  // A lost connection also fails the next query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
