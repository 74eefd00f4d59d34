import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PREPARED } from './preparedStatements';

const { db } = await startTestServer();

test('only a marked statement is prepared, and only once', async () => {
  const statements = await db.connection().execute(async (connection) => {
    for (const value of [1, 2]) {
      await sql`select ${value}::integer as marked ${PREPARED}`.execute(
        connection,
      );
      await sql`select ${value}::integer as unmarked`.execute(connection);
    }
    const { rows } =
      await sql`select statement from pg_prepared_statements`.execute(
        connection,
      );
    return rows;
  });
  expect(statements).toEqual([
    { statement: 'select $1::integer as marked /* prepared */' },
  ]);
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

test('column names and nested JSON keys are read in camel case', async () => {
  const { rows } =
    await sql`select null as job_id, '[{"pay_rate": 1}]'::json as job_rows`.execute(
      db,
    );
  expect(rows).toEqual([{ jobId: null, jobRows: [{ payRate: 1 }] }]);
});
