import {
  TableNode,
  type KyselyPlugin,
  type OperationNode,
  type QueryId,
  type RootOperationNode,
} from 'kysely';
import { toSnakeCase } from './columnNames';

const RAW_WRITE_PATTERN = /(?<=insert into )\w+|(?<=update )\w+(?= set\b)/g;

function listTableNames(node: OperationNode | undefined): string[] {
  return node && TableNode.is(node)
    ? [toSnakeCase(node.table.identifier.name)]
    : [];
}

function listWrittenTables(node: RootOperationNode): string[] {
  switch (node.kind) {
    case 'InsertQueryNode':
      return listTableNames(node.into);
    case 'UpdateQueryNode':
      return listTableNames(node.table);
    case 'RawNode':
      return node.sqlFragments.join('').match(RAW_WRITE_PATTERN) ?? [];
    default:
      return [];
  }
}

/** Adds the rows that each statement inserts or updates to `rowCountsByTable`. */
export function createWriteCounter(
  rowCountsByTable: Map<string, number>,
): KyselyPlugin {
  const tablesByQuery = new WeakMap<QueryId, string[]>();
  return {
    transformQuery({ node, queryId }) {
      tablesByQuery.set(queryId, listWrittenTables(node));
      return node;
    },
    async transformResult({ result, queryId }) {
      // A write inside a CTE reports no count, so the rows that it returns are the estimate.
      const rowCount = Number(result.numAffectedRows ?? result.rows.length);
      for (const table of tablesByQuery.get(queryId) ?? [])
        rowCountsByTable.set(
          table,
          (rowCountsByTable.get(table) ?? 0) + rowCount,
        );
      return result;
    },
  };
}
