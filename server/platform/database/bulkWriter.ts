import { setImmediate } from 'node:timers/promises';
import { splitIntoChunks } from '@rotaloom/core/collections';
import type { Insertable } from 'kysely';
import { buildJsonInsert, listColumns, serialiseRows } from './bulk';
import type { Database } from './connection';
import type { DB } from './schema.generated';

/** Serialising more rows than this at once would block the event loop. */
const CHUNK_SIZE = 2000;
/** Bounds memory. It is about 50,000 lines of a pay run. */
const MAX_STATEMENT_BYTES = 24_000_000;

/** Collects rows as JSON text, and inserts them as `buildBulkInsert` does. Call `flush` last. */
export class BulkWriter<Table extends keyof DB> {
  private readonly columns = new Set<string>();
  /** Together, a JSON array without its closing bracket. */
  private chunks: Buffer[] = [];
  private byteCount = 0;

  constructor(
    private readonly db: Database,
    private readonly table: Table,
  ) {}

  async addRows(rows: readonly Insertable<DB[Table]>[]): Promise<void> {
    for (const chunk of splitIntoChunks(rows, CHUNK_SIZE)) {
      if (this.chunks.length > 0) await setImmediate();
      for (const column of listColumns(chunk)) this.columns.add(column);
      const prefix = this.chunks.length === 0 ? '[' : ',';
      const bytes = Buffer.from(prefix + serialiseRows(chunk).slice(1, -1));
      this.chunks.push(bytes);
      this.byteCount += bytes.length;
      if (this.byteCount >= MAX_STATEMENT_BYTES) await this.flush();
    }
  }

  async flush(): Promise<void> {
    if (this.chunks.length === 0) return;
    const json = Buffer.concat([...this.chunks, Buffer.from(']')]);
    this.chunks = [];
    this.byteCount = 0;
    await buildJsonInsert(
      this.db,
      this.table,
      [...this.columns],
      json,
    ).execute();
  }
}

/** Inserts any number of rows without blocking the event loop. */
export async function insertRows<Table extends keyof DB>(
  db: Database,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
  const writer = new BulkWriter(db, table);
  await writer.addRows(rows);
  await writer.flush();
}
