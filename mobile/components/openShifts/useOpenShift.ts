import {
  openShiftEndpoints,
  type OpenResult,
} from '@rotaloom/core/contract/openShifts';
import type { OpenMode } from '@rotaloom/core/contract/shiftRecords';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { describePeople } from '@/components/people/peopleText';
import { useApiMutation, useToast } from '@/hooks';

interface OpenModeControl {
  setOpenMode: (open: OpenMode, onSuccess?: () => void) => void;
  isPending: boolean;
}

function describeResult(
  open: OpenMode,
  { shiftCount, notifiedCount }: OpenResult,
): string {
  const shifts = describeCount(shiftCount, 'shift');
  if (open === 'no')
    return shiftCount === 0
      ? 'Nothing was on the board'
      : `${shifts} taken off the board`;
  if (shiftCount === 0) return 'There are no open places to post';
  return notifiedCount === 0
    ? `${shifts} on the board`
    : `${shifts} on the board · ${describePeople(notifiedCount)} told`;
}

function useOpenModeControl(
  scope: 'openShift' | 'openWeek',
  id: string,
): OpenModeControl {
  const { mutate, isPending } = useApiMutation(openShiftEndpoints[scope]);
  const { showToast } = useToast();
  return {
    isPending,
    setOpenMode: (open, onSuccess) =>
      mutate(
        { params: { id }, body: { open } },
        {
          onSuccess(result) {
            showToast(describeResult(open, result));
            onSuccess?.();
          },
        },
      ),
  };
}

export function useOpenShift(shiftId: string): OpenModeControl {
  return useOpenModeControl('openShift', shiftId);
}

export function useOpenWeek(rotaId: string): OpenModeControl {
  return useOpenModeControl('openWeek', rotaId);
}
