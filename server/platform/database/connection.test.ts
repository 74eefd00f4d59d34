import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from './connection';
import { formatInstant, selectJsonArray } from './json';
import { prepareQuery } from './preparedQuery';

const { db, services } = await startTestServer();

const LENGTH_SQL = 'select cardinality($1::integer[]) as length';
const fetchLength = prepareQuery(
  (_db, { values }) => sql`select cardinality(${values}::integer[]) as length`,
);

test('a prepared query binds the values of each call', async () => {
  expect(await fetchLength(db, { values: [1] })).toEqual([{ length: 1 }]);
  expect(await fetchLength(db, { values: [1, 2] })).toEqual([{ length: 2 }]);
});

/** How often one connection runs the prepared statement `text` during `action`. */
function countPreparedRuns(text, action) {
  const query = sql`
    select coalesce(sum(generic_plans + custom_plans), 0)::integer as run_count
    from pg_prepared_statements where statement = ${text}`;
  return db.connection().execute(async (connection) => {
    const before = await query.execute(connection);
    await action(connection);
    const after = await query.execute(connection);
    return after.rows[0].runCount - before.rows[0].runCount;
  });
}

test('a connection reuses a prepared query', async () => {
  const runCount = await countPreparedRuns(LENGTH_SQL, async (connection) => {
    await fetchLength(connection, { values: [1] });
    await fetchLength(connection, { values: [1, 2] });
  });
  expect(runCount).toBe(2);
});

test('a prepared query with a long array is planned afresh', async () => {
  const runCount = await countPreparedRuns(LENGTH_SQL, (connection) =>
    fetchLength(connection, { values: Array(101).fill(1) }),
  );
  expect(runCount).toBe(0);
});

test('an ordinary query is not prepared', async () => {
  const runCount = await countPreparedRuns('select $1::integer', (connection) =>
    sql`select ${1}::integer`.execute(connection),
  );
  expect(runCount).toBe(0);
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

test("instants and dates ignore the connection's default zone and date style", async () => {
  const url = new URL(services.settings.DATABASE_URL);
  url.searchParams.set(
    'options',
    '-c timezone=Asia/Kolkata -c datestyle=German',
  );
  const pool = createPool(url.href, 1, services.logger);
  onTestFinished(() => pool.end());
  const { rows } = await pool.query(
    "select timestamptz '2027-03-04T23:00Z'::date as date",
  );
  expect(rows).toEqual([{ date: '2027-03-04' }]);
});
