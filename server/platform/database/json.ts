import type { Instant } from '@rotaloom/core/rules/time';
import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  sql,
  type OperationNode,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';

function getColumnName(node: OperationNode): string {
  if (IdentifierNode.is(node)) return node.name;
  if (AliasNode.is(node)) return getColumnName(node.alias);
  if (ReferenceNode.is(node) || ColumnNode.is(node))
    return getColumnName(node.column);
  throw new Error(`A JSON array needs named columns, but got a ${node.kind}`);
}

/**
 * The rows of `query` as one JSON value with camelCase keys. JSON has no decimals or
 * instants, so cast a numeric to text, and select a timestamp through `formatInstant`.
 */
export function selectJsonArray<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
): RawBuilder<Row[]> {
  const { selections = [] } = query.toOperationNode();
  // The keys are raw SQL, because the compiler turns every identifier into snake_case.
  const keys = selections.map(({ selection }) =>
    sql.raw(`"${getColumnName(selection)}"`),
  );
  return sql`(select coalesce(json_agg(json_rows), '[]') from ${query} as json_rows (${sql.join(keys)}))`;
}

export function formatInstant(column: string): RawBuilder<Instant> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
