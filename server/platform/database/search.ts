import { sql, type RawBuilder } from 'kysely';

// The ICU collation makes lower() work beyond ASCII whatever the database's locale.
function foldText(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql<string>`lower(unaccent(${text}) collate "und-x-icu")`;
}

/** True if every word of `searchText` occurs in one of `columns`, ignoring case and accents. */
export function matchSearchText(
  columns: readonly string[],
  searchText: string | null | undefined,
): RawBuilder<boolean> {
  if (!searchText) return sql.lit(true);
  const columnText = foldText(
    sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`,
  );
  const conditions = searchText
    .split(/\s+/)
    .map(
      (word) => sql`strpos(${columnText}, ${foldText(sql`${word}::text`)}) > 0`,
    );
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}
