import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import type { ApiError } from '../../platform/errors';
import { describeShift, type ShiftSummary } from '../booking/shiftSummaries';

export function toSkippedShift(
  shift: Parameters<typeof describeShift>[0],
  { code, message }: Pick<ApiError, 'code' | 'message'>,
): SkippedItem {
  return {
    code,
    shiftId: null,
    memberId: null,
    label: describeShift(shift),
    detail: message,
  };
}

export function toSkippedAssignment(
  shift: ShiftSummary,
  memberId: string,
  error: ApiError,
): SkippedItem {
  return { ...toSkippedShift(shift, error), shiftId: shift.id, memberId };
}
