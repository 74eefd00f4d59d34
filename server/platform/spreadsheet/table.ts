export type CellValue = string | number | null | undefined;

/** `number` and `money` take a number or a decimal string, and `date` takes `YYYY-MM-DD`. */
export type ColumnType = 'text' | 'number' | 'money' | 'date';

export interface Column<Row> {
  header: string;
  /** Defaults to `text`, which a spreadsheet never evaluates as a formula. */
  type?: ColumnType;
  /** In characters. Only xlsx has column widths. */
  width?: number;
  getValue(row: Row): CellValue;
}

type RowSource<Row> = Iterable<Row> | AsyncIterable<Row>;

export interface Table<Row> {
  columns: readonly Column<Row>[];
  rows: RowSource<Row>;
  /** For CSV, default true. Excel needs it to decode UTF-8, but other programs can read it as text. */
  hasByteOrderMark?: boolean;
}

const BATCH_SIZE = 500;

export async function* splitIntoBatches<Row>(
  rows: RowSource<Row>,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
