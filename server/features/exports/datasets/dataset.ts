import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import pLimit from 'p-limit';
import type { Download } from '../../../platform/http/route';
import { createSpreadsheetDownload } from '../../../platform/spreadsheet/download';
import type { Table } from '../../../platform/spreadsheet/table';

export const CURSOR_BATCH_SIZE = 500;
export const LIST_SEPARATOR = '; ';

/** An export holds a database connection for as long as its client reads, so only a few run at once. */
export const limitExportCount = pLimit(4);

/** `table.rows` must be lazy, so that its cursor opens only once the export's turn comes. */
export function streamTable<Row>(
  baseName: string,
  format: SpreadsheetFormat,
  table: Table<Row>,
): Download {
  const download = createSpreadsheetDownload(baseName, format, table);
  const body = new PassThrough();
  limitExportCount(() => pipeline(download.body, body)).catch((error: Error) =>
    body.destroy(error),
  );
  return { ...download, body };
}
