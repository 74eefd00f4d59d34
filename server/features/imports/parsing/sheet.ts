import { unescapeFormula } from '../../../platform/spreadsheet/formulaEscape';
import { normaliseText } from './text';

/** An empty cell is ''. Only a workbook has number cells. */
export type Cell = string | number;

/** The cell of a formula that was saved without its result. */
export const UNCALCULATED_TEXT = '#UNCALCULATED!';

export interface SheetRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  /** Without the empty rows. */
  rows: SheetRow[];
}

export function toTextCell(text: string): string {
  return unescapeFormula(normaliseText(text));
}

export function listFilledCells({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}

/** False also for a row of punctuation only, such as a ruled line. */
export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)));
}
