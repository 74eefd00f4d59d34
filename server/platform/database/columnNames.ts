import { memoize } from '@rotaloom/core/memoize';
import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type QueryCompiler,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';

// Names are camelCase in code and snake_case in SQL. CamelCasePlugin alone would copy the whole
// syntax tree of each query and convert each key of each row, even inside JSON values.

export const toSnakeCase = memoize(
  (name: string) =>
    name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  (name) => name,
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({
    node,
  }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((sqlName) => ({
      sqlName,
      name: this.camelCase(sqlName),
    }));
    const emptyRow: UnknownRow = Object.fromEntries(
      columns.map(({ name }) => [name, null]),
    );
    // V8 allocates pg's array in the old generation, so rows left in it would survive every minor GC.
    const rows = result.rows.splice(0).map((sqlRow) => {
      const row = { ...emptyRow };
      for (const { sqlName, name } of columns) row[name] = sqlRow[sqlName];
      return row;
    });
    return { ...result, rows };
  }
}
