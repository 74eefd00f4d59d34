import { z } from 'zod';

export const spreadsheetFormatSchema = z
  .enum(['csv', 'xlsx'], 'Choose csv or xlsx')
  .default('csv');
export type SpreadsheetFormat = z.output<typeof spreadsheetFormatSchema>;
