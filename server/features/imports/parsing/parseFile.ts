import type {
  DateOrder,
  FileLayout,
  ImportOptions,
  RowMessage,
} from '@rotaloom/core/contract/imports';
import {
  listKnownHeaders,
  matchColumns,
  type MatchedField,
} from './columnMatching';
import { applyDateOrder, inferDateOrder } from './dateOrder';
import type { FieldSet, ParsedRow } from './field';
import { UNCALCULATED_TEXT, type SheetRow } from './sheet';
import { readSourceTable, type SourceTable } from './sourceTable';
import { quoteText } from './text';

const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!|#{3,})$/;

export interface ParsedFile<Fields extends FieldSet> {
  layout: FileLayout;
  rows: ParsedRow<Fields>[];
  problems: RowMessage[];
  warnings: RowMessage[];
}

function parseField(
  { label, schema, type, isRequired, columns }: MatchedField,
  { cells }: SheetRow,
  dateOrder: DateOrder | undefined,
): { value?: unknown; problem?: string } {
  const text = columns
    .map((column) => cells[column.index])
    .join('\n')
    .trim();
  if (text === '') return isRequired ? { problem: `${label} is empty.` } : {};
  if (text.includes(UNCALCULATED_TEXT))
    return {
      problem: `${label} holds a formula with no result. Open the file in your spreadsheet program and save it again.`,
    };
  if (FORMULA_ERROR.test(text))
    return { problem: `${label} holds the spreadsheet error ${text}` };

  const result = schema.safeParse(
    type === 'date' ? applyDateOrder(text, dateOrder) : text,
  );
  return result.success
    ? { value: result.data }
    : {
        problem: `${label} ${quoteText(text)}: ${result.error.issues[0]?.message}.`,
      };
}

function parseRows(
  table: SourceTable,
  fields: MatchedField[],
  dateOrder: DateOrder | undefined,
): Pick<ParsedFile<FieldSet>, 'rows' | 'problems'> {
  const rows: ParsedRow<FieldSet>[] = [];
  const problems: RowMessage[] = [];
  for (const row of table.rows) {
    const { rowNumber, cells } = row;
    if (cells.slice(table.headerRow.cells.length).some((cell) => cell !== '')) {
      problems.push({
        row: rowNumber,
        message:
          'This row has more cells than there are headings. Put quotation marks around a value that holds a comma or semicolon.',
      });
      continue;
    }
    const values: Record<string, unknown> = {};
    for (const field of fields) {
      const { value, problem } = parseField(field, row, dateOrder);
      if (problem) problems.push({ row: rowNumber, message: problem });
      if (value !== undefined) values[field.key] = value;
    }
    rows.push({ rowNumber, values });
  }
  return { rows, problems };
}

function listHeaderProblems(
  { headerRow, rows }: SourceTable,
  fields: MatchedField[],
): RowMessage[] {
  const messages = fields
    .filter((field) => field.isRequired && field.columns.length === 0)
    .map(
      ({ label }) =>
        `No column is matched to ${label}. Match one, or add it to the file.`,
    );
  if (rows.length === 0) messages.push('There are no rows below the headings.');
  return messages.map((message) => ({ row: headerRow.rowNumber, message }));
}

function listNumericIdentifierWarnings(
  { rows }: SourceTable,
  fields: MatchedField[],
): RowMessage[] {
  return fields
    .filter((field) => field.type === 'identifier')
    .flatMap(({ label, columns }) => {
      const row = rows.find(({ cells }) =>
        columns.some(({ index }) => typeof cells[index] === 'number'),
      );
      const message = `The workbook stores ${label} as a number, which has no leading zeros or plus sign. If any are missing, format the column as text or save the sheet as “CSV UTF-8”.`;
      return row ? { row: row.rowNumber, message } : [];
    });
}

function describeLayout(
  table: SourceTable,
  fields: MatchedField[],
): Omit<FileLayout, 'ambiguousDate'> {
  return {
    sheetName: table.sheetName,
    sheetNames: table.sheetNames,
    columns: table.columns.map((column) => ({
      ...column,
      field:
        fields.find((field) => field.columns.includes(column))?.key ?? null,
    })),
    fields: fields.map(({ key, label, type }) => ({
      key,
      label,
      isList: type === 'list',
    })),
  };
}

/** Turns a CSV, TSV or xlsx file into validated values. It needs no database. */
export async function parseFile(
  bytes: Buffer,
  fieldSet: FieldSet,
  { mapping = {}, sheetName, dateOrder }: ImportOptions,
): Promise<ParsedFile<FieldSet>> {
  const table = await readSourceTable(
    bytes,
    listKnownHeaders(fieldSet, mapping),
    sheetName,
  );
  const fields = matchColumns(table.columns, fieldSet, mapping);
  const presentFields = fields.filter((field) => field.columns.length > 0);
  const dateColumns = presentFields
    .filter((field) => field.type === 'date')
    .flatMap((field) => field.columns);
  const { provenOrder, ambiguousDate } = inferDateOrder(
    table.rows,
    dateColumns.map((column) => column.index),
  );

  const headerProblems = listHeaderProblems(table, fields);
  const { rows, problems } =
    headerProblems.length > 0
      ? { rows: [], problems: headerProblems }
      : parseRows(table, presentFields, dateOrder ?? provenOrder);
  if (ambiguousDate && !dateOrder) {
    problems.push({
      row: ambiguousDate.rowNumber,
      message: `The date ${quoteText(ambiguousDate.text)} could have the day or the month first. Choose which this file uses.`,
    });
  }
  return {
    layout: { ...describeLayout(table, fields), ambiguousDate },
    rows,
    problems,
    warnings: [
      ...table.warnings,
      ...listNumericIdentifierWarnings(table, presentFields),
    ],
  };
}
