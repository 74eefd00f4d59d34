import {
  timeOffEndpoints,
  type DecidedTimeOff,
  type NewTimeOff,
} from '@rotaloom/core/contract/timeOff';
import type { TestMember } from './agency';

/** By default a holiday on the day of the default shift. With `memberId`, `actor` records it as approved. */
export function createTimeOff(
  actor: TestMember,
  fields: Partial<NewTimeOff> = {},
): Promise<DecidedTimeOff> {
  const { from = '2027-01-12', to = from } = fields;
  return actor.call(timeOffEndpoints.create, {
    body: { kind: 'holiday', ...fields, from, to },
  });
}

export function approveTimeOff(
  approver: TestMember,
  { id }: { id: string },
): Promise<DecidedTimeOff> {
  return approver.call(timeOffEndpoints.approve, { params: { id } });
}
