import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { formatInstant, selectJsonArray } from './json';
import { prepareQuery } from './preparedQuery';

const { db } = await startTestServer();

const fetchInteger = prepareQuery(
  (_db, { value }) => sql`select ${value}::integer as prepared`,
);

test('a prepared query binds the values of each call', async () => {
  expect([
    await fetchInteger(db, { value: 1 }),
    await fetchInteger(db, { value: 2 }),
  ]).toEqual([[{ prepared: 1 }], [{ prepared: 2 }]]);
});

test('a connection prepares only a prepared query, and only once', async () => {
  const statements = await db.connection().execute(async (connection) => {
    for (const value of [1, 2]) {
      await fetchInteger(connection, { value });
      await sql`select ${value}::integer as unprepared`.execute(connection);
    }
    const { rows } =
      await sql`select statement from pg_prepared_statements`.execute(
        connection,
      );
    return rows;
  });
  expect(statements).toEqual([{ statement: 'select $1::integer as prepared' }]);
});

test.each([
  ['2027-06-04 09:00+01', '2027-06-04T08:00:00.000Z'],
  ['2027-01-04 09:00:07.25Z', '2027-01-04T09:00:07.250Z'],
])('the timestamp %s is read as %s', async (text, expected) => {
  const { rows } = await sql`select ${text}::timestamptz as instant`.execute(
    db,
  );
  expect(rows).toEqual([{ instant: expected }]);
});

test('column names are read in camel case, and JSON keys unchanged', async () => {
  const { rows } =
    await sql`select null as job_id, '[{"pay_rate": 1}]'::json as job_rows`.execute(
      db,
    );
  expect(rows).toEqual([{ jobId: null, jobRows: [{ pay_rate: 1 }] }]);
});

test('a JSON array holds the same rows as its query', async () => {
  const query = db
    .selectFrom(
      sql`(select '2027-06-04 09:00:07.25+01'::timestamptz as created_at, 1 as row_count)`.as(
        'source',
      ),
    )
    .select('source.rowCount');
  const { jsonRows } = await db
    .selectNoFrom(
      selectJsonArray(
        query.select(formatInstant('createdAt').as('createdAt')),
      ).as('jsonRows'),
    )
    .executeTakeFirstOrThrow();
  expect(jsonRows).toEqual(await query.select('createdAt').execute());
});
