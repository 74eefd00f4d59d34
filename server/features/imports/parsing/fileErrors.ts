import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '@rotaloom/core/contract/imports';
import { ApiError, InvalidInputError } from '../../../platform/errors';

export function createUnreadableFileError(
  cause = 'We cannot read this file.',
): ApiError {
  return new InvalidInputError(
    {
      file: `${cause} Open it in your spreadsheet and save it as “CSV UTF-8” or as an Excel workbook (.xlsx) with no password.`,
    },
    'file_unreadable',
  );
}

export function createRowLimitError(): ApiError {
  return new ApiError(
    413,
    'too_many_rows',
    `This file has too many rows. The limit is ${MAX_IMPORT_ROWS.toLocaleString('en-GB')}, so split it into smaller files.`,
  );
}

export function createColumnLimitError(): ApiError {
  return new ApiError(
    413,
    'too_many_columns',
    `This file has too many columns. The limit is ${MAX_IMPORT_COLUMNS}, so delete the ones you do not need.`,
  );
}
