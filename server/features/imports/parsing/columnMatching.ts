import type { ColumnMapping } from '@rotaloom/core/contract/imports';
import { InvalidInputError } from '../../../platform/errors';
import type { Field, FieldSet } from './field';
import type { SourceColumn } from './sourceTable';
import { quoteText, toKeyword, toNameKey } from './text';

export interface MatchedField extends Field {
  key: string;
  /** Empty when the file has no column for the field. */
  columns: SourceColumn[];
}

interface Candidate {
  field: MatchedField;
  column: SourceColumn;
  /** The lowest wins. */
  rank: number;
}

const EXPLICIT_RANK = -1;

function listHeaders({ label, aliases }: Field): string[] {
  return [label, ...aliases];
}

export function listKnownHeaders(
  fields: FieldSet,
  mapping: ColumnMapping,
): Set<string> {
  return new Set(
    [
      ...Object.values(fields).flatMap(listHeaders),
      ...Object.keys(mapping),
    ].map(toKeyword),
  );
}

function rankHeader(field: Field, header: string): number | null {
  const headers = listHeaders(field);
  const index = headers.map(toKeyword).indexOf(toKeyword(header));
  if (index === -1) return null;
  // Punctuation only breaks ties, such as between the compliance types "Class C" and "Class C+".
  const isExact = headers.map(toNameKey).includes(toNameKey(header));
  return isExact ? index : index + 0.5;
}

/** Gives each column to at most one field: by `mapping` where it names the column, and otherwise by header. */
export function matchColumns(
  columns: SourceColumn[],
  fields: FieldSet,
  mapping: ColumnMapping,
): MatchedField[] {
  const unknownKey = Object.values(mapping).find(
    (key) => key && !Object.hasOwn(fields, key),
  );
  if (unknownKey)
    throw new InvalidInputError({
      mapping: `There is no field ${quoteText(unknownKey)}`,
    });

  const keysByHeader = new Map(
    Object.entries(mapping).map(([header, key]) => [toNameKey(header), key]),
  );
  const matchedFields = Object.entries(fields).map(
    ([key, field]): MatchedField => ({ ...field, key, columns: [] }),
  );
  const candidates: Candidate[] = [];
  for (const column of columns) {
    const mappedKey = keysByHeader.get(toNameKey(column.header));
    for (const field of matchedFields) {
      if (mappedKey === field.key)
        candidates.push({ field, column, rank: EXPLICIT_RANK });
      const rank =
        mappedKey === undefined ? rankHeader(field, column.header) : null;
      if (rank !== null) candidates.push({ field, column, rank });
    }
  }

  const matchedColumns = new Set<SourceColumn>();
  for (const { field, column } of candidates.sort(
    (first, second) => first.rank - second.rank,
  )) {
    const isFieldTaken = field.type !== 'list' && field.columns.length > 0;
    if (isFieldTaken || matchedColumns.has(column)) continue;
    field.columns.push(column);
    matchedColumns.add(column);
  }
  return matchedFields;
}
