import { createAgency } from '@rotaloom/test/agency';
import { sendDuringWrite, waitUntilBlocking } from '@rotaloom/test/concurrency';
import {
  assignMember,
  createShift,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, it } from 'vitest';
import type { Database } from '../../platform/database/connection';

const server = await startTestServer();

async function tryLockRow(
  db: Database,
  table: 'members' | 'shifts',
  id: string,
) {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return rows.length > 0;
}

/** A draft appears while the cancellation waits for its shift, and another transaction holds the draft's member. */
async function cancelShiftDuringAssignment() {
  const agency = await createAgency(server);
  const shift = await createShift(agency);
  const draft = await assignMember(agency, shift, await agency.addMember());
  const setStatus = (db: Database, status: 'cancelled' | 'draft') =>
    db
      .updateTable('assignments')
      .set({ status })
      .where('id', '=', draft.id)
      .execute();
  await setStatus(server.db, 'cancelled');

  const { response, wasShiftLocked } = await server.db
    .transaction()
    .execute(async (memberTransaction) => {
      await tryLockRow(memberTransaction, 'members', draft.memberId);
      const response = sendDuringWrite(
        server,
        async (shiftTransaction) => {
          await tryLockRow(shiftTransaction, 'shifts', shift.id);
          await setStatus(shiftTransaction, 'draft');
        },
        () => agency.admin.post(`/shifts/${shift.id}/cancel`),
      );
      await waitUntilBlocking(memberTransaction);
      return {
        response,
        wasShiftLocked: !(await tryLockRow(
          memberTransaction,
          'shifts',
          shift.id,
        )),
      };
    });
  await response;
  return { wasShiftLocked, assignment: await getAssignment(agency, draft) };
}

describe('an action that finds a new assignment after locking its shift', () => {
  it('does not hold the shift while it waits for the member', async () => {
    const { wasShiftLocked } = await cancelShiftDuringAssignment();
    expect(wasShiftLocked).toBe(false);
  });

  it('applies to that assignment', async () => {
    const { assignment } = await cancelShiftDuringAssignment();
    expect(assignment.status).toBe('cancelled');
  });
});
