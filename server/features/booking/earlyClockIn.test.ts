import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { getAssignment } from '@rotaloom/test/scheduling';
import { createAgreedSwap, createSwapFixture } from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();
const CLOCK_IN_TIME = '2027-01-12T07:30:00.000Z';

/** The initiator has agreed a swap of a 09:00 shift, and then clocked in early. */
async function createFixture() {
  const fixture = await createSwapFixture(server);
  const { initiator, assignment, target } = fixture;
  const swap = await createAgreedSwap(initiator, assignment, target);
  await server.setTime(CLOCK_IN_TIME);
  await initiator.call(timesheetEndpoints.clockIn, {
    params: { id: assignment.id },
    body: { at: CLOCK_IN_TIME },
  });
  return { ...fixture, swap };
}

describe('after a clock-in before the planned start', () => {
  test('the shift cannot be cancelled', async () => {
    const { manager, assignment } = await createFixture();
    const { body } = await manager.post(`/shifts/${assignment.shiftId}/cancel`);
    expect(body.code).toBe('shift_started');
  });

  test('the shift cannot be moved', async () => {
    const { manager, assignment } = await createFixture();
    const { body } = await manager.patch(`/shifts/${assignment.shiftId}`, {
      start: '2027-01-12T10:00:00Z',
    });
    expect(body.code).toBe('shift_started');
  });

  test('the assignment cannot be declined', async () => {
    const { initiator, assignment } = await createFixture();
    const { body } = await initiator.post(
      `/assignments/${assignment.id}/decline`,
      {
        reason: 'Unwell',
      },
    );
    expect(body.code).toBe('shift_started');
  });

  test('time off leaves the assignment accepted', async () => {
    const { agency, manager, initiator, assignment } = await createFixture();
    await createTimeOff(manager, { memberId: initiator.id });
    expect((await getAssignment(agency, assignment))?.status).toBe('accepted');
  });

  test('removal leaves the assignment accepted', async () => {
    const { agency, initiator, assignment } = await createFixture();
    await agency.admin.delete(`/members/${initiator.id}`);
    expect((await getAssignment(agency, assignment))?.status).toBe('accepted');
  });

  test('its swap can no longer be approved', async () => {
    const { manager, swap } = await createFixture();
    const { body } = await manager.post(`/swaps/${swap.id}/approve`);
    expect(body.code).toBe('swap_closed');
  });
});
