import Cursor from 'pg-cursor';

/**
 * pg-cursor's `close` waits for a response from the server, so after a lost connection it
 * never settles and the connection never returns to the pool.
 */
export class DisconnectSafeCursor<Row> extends Cursor<Row> {
  private hasFailed = false;

  constructor(statement: string, parameters: unknown[]) {
    super(statement, parameters);
    this.on('error', () => (this.hasFailed = true));
  }

  override close(): Promise<void>;
  override close(callback: (error: Error) => void): undefined;
  override close(callback?: (error: Error) => void): Promise<void> | undefined {
    return this.hasFailed && !callback
      ? Promise.resolve()
      : super.close(callback);
  }
}
