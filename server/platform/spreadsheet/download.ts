import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import pLimit from 'p-limit';
import type { Download } from '../http/route';
import { createCsvStream } from './csvWriter';
import type { Table } from './table';
import { XLSX_MEDIA_TYPE } from './xlsxParts';
import { createXlsxStream } from './xlsxWriter';

/** An export holds a database connection for as long as its client reads, so only a few run at once. */
export const limitExportCount = pLimit(4);

function queueStream(createStream: () => Readable): Readable {
  const output = new PassThrough();
  limitExportCount(async () => {
    if (!output.destroyed) await pipeline(createStream(), output);
  }).catch((error: Error) => output.destroy(error));
  return output;
}

/**
 * Streams `table` as `baseName.format`. The same rows always give the same bytes.
 * `table.rows` must be lazy, so that its cursor opens only when the export leaves the queue.
 */
export function createSpreadsheetDownload<Row>(
  baseName: string,
  format: SpreadsheetFormat,
  table: Table<Row>,
): Download {
  const fileName = `${baseName}.${format}`;
  return format === 'csv'
    ? {
        fileName,
        contentType: 'text/csv; charset=utf-8',
        body: queueStream(() => createCsvStream(table)),
      }
    : {
        fileName,
        contentType: XLSX_MEDIA_TYPE,
        body: queueStream(() => createXlsxStream(table)),
      };
}
