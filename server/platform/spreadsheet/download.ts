import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import type { Download } from '../http/route';
import { createCsvStream } from './csvWriter';
import type { Table } from './table';
import { XLSX_MEDIA_TYPE } from './xlsxParts';
import { createXlsxStream } from './xlsxWriter';

/** Streams `table` as `baseName.format`. The same rows always give the same bytes. */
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
        body: createCsvStream(table),
      }
    : { fileName, contentType: XLSX_MEDIA_TYPE, body: createXlsxStream(table) };
}
