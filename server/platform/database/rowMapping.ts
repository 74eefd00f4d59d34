import type { Instant } from '@rotaloom/core/rules/time';
import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';
import pg from 'pg';

const WHOLE_SECOND_UTC_LENGTH = '2027-01-04 09:00:00+00'.length;

function parseTimestamp(text: string): Instant {
  // Shift times have this form, and slicing it is ten times faster than a Date.
  return text.length === WHOLE_SECOND_UTC_LENGTH && text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.000Z`
    : new Date(text).toISOString();
}

// Rows hold dates and instants in the API's own string forms. pg's defaults would
// turn a date into midnight in the machine's zone.
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Converts the column names once per result. The base class builds each row key by key,
 * which V8 stores as a slow dictionary once the row is wide.
 */
export class FastCamelCasePlugin extends CamelCasePlugin {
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
    const rows = result.rows.map((sqlRow) => {
      const row = { ...emptyRow };
      for (const { sqlName, name } of columns) {
        const value = sqlRow[sqlName];
        const isNested = typeof value === 'object' && value !== null;
        row[name] = isNested ? this.mapRow({ value }).value : value;
      }
      return row;
    });
    return { ...result, rows };
  }
}
