import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import { limitCursorCount, limitMemberDownloads } from '../exportLimits';
import type { Download } from '../http/route';
import { Spool } from '../spool';
import { createCsvStream } from './csvWriter';
import type { Table } from './table';
import { XLSX_MEDIA_TYPE } from './xlsxParts';
import { createXlsxStream } from './xlsxWriter';

function queueStream(memberId: string, createStream: () => Readable): Readable {
  const output = new Spool();
  limitMemberDownloads(memberId, async () => {
    await limitCursorCount(async () => {
      if (!output.destroyed) await pipeline(createStream(), output);
    });
    await finished(output);
  }).catch((error: Error) => output.destroy(error));
  return output;
}

/**
 * Streams `table` as `baseName.format`. The same rows always give the same bytes.
 * `table.rows` must be lazy, so that its cursor opens only when the export leaves the queue.
 */
export function createSpreadsheetDownload<Row>(
  { actor }: { actor: { id: string } },
  baseName: string,
  format: SpreadsheetFormat,
  table: Table<Row>,
): Download & { body: Readable } {
  const fileName = `${baseName}.${format}`;
  return format === 'csv'
    ? {
        fileName,
        contentType: 'text/csv; charset=utf-8',
        body: queueStream(actor.id, () => createCsvStream(table)),
      }
    : {
        fileName,
        contentType: XLSX_MEDIA_TYPE,
        body: queueStream(actor.id, () => createXlsxStream(table)),
      };
}
