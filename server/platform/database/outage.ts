import pg from 'pg';

// Connection exceptions, insufficient resources, a shutdown, and a standby after failover.
const OUTAGE_SQL_STATE = /^(08|53|57P|25006)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout exceeded when trying to connect)/;

/** Whether `error` means that PostgreSQL is unreachable or saturated, so that a retry can succeed. */
export function isDatabaseOutage(error: Error & { code?: string }): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || OUTAGE_SQL_STATE.test(code);
  return (
    NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(error.message)
  );
}
