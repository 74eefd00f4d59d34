import { ASSIGNMENT_STATUSES } from '@rotaloom/core/rules/assignments';
import { startTestServer, TEST_START_TIME } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';
import { toRecordSet } from '../../platform/database/bulk';
import { isVisibleToAssignee, matchVisibleToAssignee } from './assignmentRows';

const server = await startTestServer();

test('matchVisibleToAssignee agrees with isVisibleToAssignee', async () => {
  const assignments = ASSIGNMENT_STATUSES.flatMap((status) =>
    [null, TEST_START_TIME].map((offeredAt) => ({ status, offeredAt })),
  );
  const rows = await server.db
    .selectFrom(toRecordSet('assignments', assignments).as('assignments'))
    .select(['status', 'offeredAt'])
    .where(matchVisibleToAssignee())
    .execute();
  expect(new Set(rows)).toEqual(
    new Set(assignments.filter(isVisibleToAssignee)),
  );
});
