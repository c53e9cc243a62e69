import pg from 'pg';

// Connection lost, resources exhausted, shutting down or timed out, demoted to a standby.
const SQL_STATES = /^(08|53|57|25006|25P03|55P03)/;
const NETWORK_CODES =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The driver's own errors have no codes.
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable|Cannot use a pool after)/;

/** A newer server's migration has changed the columns that a prepared statement gives. */
export const isStalePlan = error =>
  error.code === '0A000' && error.routine === 'RevalidateCachedQuery';

export const isLockTimeout = error => error.code === '55P03';

/** Whether the database is away for the moment, as opposed to refusing a statement. */
export const isDatabaseOutage = error =>
  error instanceof pg.DatabaseError
    ? SQL_STATES.test(error.code) ||
      error.severity === 'FATAL' ||
      isStalePlan(error)
    : NETWORK_CODES.test(error.code) ||
      error.syscall === 'connect' ||
      DRIVER_MESSAGES.test(error.message);
