import {
  assignmentEndpoints,
  type NewAssignment,
} from '@rotaloom/core/contract/assignments';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import type {
  ManagedAssignment,
  ManagedShift,
} from '@rotaloom/core/contract/shiftRecords';
import {
  shiftEndpoints,
  shiftFieldsSchema,
  type ShiftChanges,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { useChangeRecorder } from '@/components/rota/RotaUndoContext';
import { useApiMutation } from './useApiMutation';

export type AssignOptions = Partial<
  Pick<NewAssignment, 'overrideReason' | 'accept' | 'reason'>
>;

interface ShiftEditing {
  updateShift: (
    shift: ManagedShift,
    changes: Partial<ShiftChanges>,
  ) => Promise<void>;
  removeShift: (shift: ManagedShift) => Promise<void>;
  assignMember: (
    shift: ManagedShift,
    member: { memberId: string; displayName: string },
    options?: AssignOptions,
  ) => Promise<void>;
  cancelAssignment: (
    shift: ManagedShift,
    assignment: ManagedAssignment,
    reason?: string,
  ) => Promise<void>;
}

/** Changes to one shift. Each records its inverse, for Undo on a draft rota. */
export function useShiftEditing(): ShiftEditing {
  const recordChange = useChangeRecorder();
  const update = useApiMutation(shiftEndpoints.update);
  const addShifts = useApiMutation(rotaEndpoints.addShifts);
  const removeShifts = useApiMutation(rotaEndpoints.removeShifts);
  const assign = useApiMutation(assignmentEndpoints.create);
  const cancel = useApiMutation(assignmentEndpoints.cancel);

  return {
    async updateShift(shift, changes) {
      const params = { id: shift.id };
      const { version } = await update.mutateAsync({
        params,
        body: { version: shift.version, ...changes },
      });
      recordChange({
        rotaId: shift.rotaId,
        description: 'changing a shift',
        undo: () =>
          update.mutateAsync({
            params,
            body: { ...shiftFieldsSchema.parse(shift), version },
          }),
      });
    },

    async removeShift(shift) {
      const params = { id: shift.rotaId };
      const memberIds = shift.assignments
        .filter(isActiveAssignment)
        .map((assignment) => assignment.memberId);
      await removeShifts.mutateAsync({
        params,
        body: { shiftIds: [shift.id] },
      });
      recordChange({
        rotaId: shift.rotaId,
        description: 'removing a shift',
        undo: () =>
          addShifts.mutateAsync({
            params,
            body: {
              shifts: [{ ...shiftFieldsSchema.parse(shift), memberIds }],
            },
          }),
      });
    },

    async assignMember(
      { id: shiftId, rotaId },
      { memberId, displayName },
      options,
    ) {
      const { id } = await assign.mutateAsync({
        body: { shiftId, memberId, ...options },
      });
      recordChange({
        rotaId,
        description: `assigning ${displayName}`,
        undo: () => cancel.mutateAsync({ params: { id }, body: {} }),
      });
    },

    async cancelAssignment(
      { rotaId },
      { id, shiftId, memberId, displayName, overrideReason },
      reason,
    ) {
      await cancel.mutateAsync({ params: { id }, body: { reason } });
      recordChange({
        rotaId,
        description: `taking ${displayName} off`,
        undo: () =>
          assign.mutateAsync({ body: { shiftId, memberId, overrideReason } }),
      });
    },
  };
}
