import { groupByKey } from '@rotaloom/core/collections';
import type {
  FileLayout,
  ImportResult,
  ReferenceType,
  RowMessage,
  RowOutcome,
  UnknownName,
} from '@rotaloom/core/contract/imports';
import type { FieldSet } from './parsing/field';
import type { ParsedFile } from './parsing/parseFile';
import { toNameKey } from './parsing/text';

// One cell can list thousands of unknown names, so past this problems are only counted.
const MAX_STORED_PROBLEMS = 200_000;
const MAX_LISTED_MESSAGES = 1000;
const MAX_LISTED_NAMES = 200;
const MAX_LISTED_OUTCOMES_PER_STATUS = 200;

function listFirstMessages(messages: RowMessage[]): RowMessage[] {
  return messages
    .toSorted((first, second) => first.row - second.row)
    .slice(0, MAX_LISTED_MESSAGES);
}

/** Collects what an import would do to each row. */
export class ImportReport {
  private problemCount: number;
  private readonly layout: FileLayout;
  private readonly problems: RowMessage[];
  private readonly warnings: RowMessage[];
  private readonly rowsWithProblems: Set<number>;
  private readonly outcomes: RowOutcome[] = [];
  private readonly unknownNames = new Map<string, UnknownName>();
  private readonly firstRowsByKey = new Map<string, number>();

  constructor({
    layout,
    problems,
    warnings,
  }: Omit<ParsedFile<FieldSet>, 'rows'>) {
    this.layout = layout;
    this.problems = [...problems];
    this.problemCount = problems.length;
    this.warnings = [...warnings];
    this.rowsWithProblems = new Set(problems.map((problem) => problem.row));
  }

  hasColumn(fieldKey: string): boolean {
    return this.layout.columns.some((column) => column.field === fieldKey);
  }

  addProblem(row: number, message: string): void {
    this.problemCount += 1;
    if (this.problemCount <= MAX_STORED_PROBLEMS)
      this.problems.push({ row, message });
    this.rowsWithProblems.add(row);
  }

  hasProblem(row: number): boolean {
    return this.rowsWithProblems.has(row);
  }

  addWarning(row: number, message: string): void {
    this.warnings.push({ row, message });
  }

  /** Each of `lines` is a group of related values. Empty values are dropped. */
  addNewRecord(
    row: number,
    title: string,
    lines: (string | null | undefined)[][],
  ): void {
    const details = lines
      .map((values) => values.filter(Boolean).join(' · '))
      .filter(Boolean);
    this.outcomes.push({ row, title, details, status: 'created' });
  }

  /** The row counts as unchanged if `changes` is empty. */
  addExistingRecord(row: number, title: string, changes: string[]): void {
    this.outcomes.push({
      row,
      title,
      details: changes,
      status: changes.length > 0 ? 'updated' : 'unchanged',
    });
  }

  addUnknownName(type: ReferenceType, name: string): void {
    const key = `${type} ${toNameKey(name)}`;
    const entry = this.unknownNames.get(key);
    if (entry) entry.rowCount += 1;
    else if (this.unknownNames.size < MAX_LISTED_NAMES)
      this.unknownNames.set(key, { type, name, rowCount: 1 });
  }

  /** Returns false, and adds a problem, if an earlier row registered `key`. */
  registerUniqueKey(row: number, key: string, description: string): boolean {
    const firstRow = this.firstRowsByKey.get(key);
    if (firstRow !== undefined) {
      this.addProblem(
        row,
        `${description} is also on row ${firstRow}. Keep one of the two rows.`,
      );
      return false;
    }
    this.firstRowsByKey.set(key, row);
    return true;
  }

  toResult(): ImportResult {
    const outcomesByStatus = groupByKey(
      this.outcomes.filter((outcome) => !this.hasProblem(outcome.row)),
      (outcome) => outcome.status,
    );
    return {
      ...this.layout,
      created: outcomesByStatus.get('created')?.length ?? 0,
      updated: outcomesByStatus.get('updated')?.length ?? 0,
      unchanged: outcomesByStatus.get('unchanged')?.length ?? 0,
      problems: listFirstMessages(this.problems),
      problemCount: this.problemCount,
      warnings: listFirstMessages(this.warnings),
      warningCount: this.warnings.length,
      outcomes: [...outcomesByStatus.values()].flatMap((outcomes) =>
        outcomes.slice(0, MAX_LISTED_OUTCOMES_PER_STATUS),
      ),
      unknownNames: [...this.unknownNames.values()],
    };
  }
}
