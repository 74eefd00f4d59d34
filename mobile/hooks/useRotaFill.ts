import {
  rotaEndpoints,
  type FilledRota,
  type StaffedShiftFields,
} from '@rotaloom/core/contract/rotas';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useChangeRecorder } from '@/components/rota/RotaUndoContext';
import type { Outcome } from '@/components/rota/SkippedDialog';
import { useApiMutation } from './useApiMutation';
import type { RotaWeek } from './useRotaQuery';

export interface RotaFill {
  addShifts: (shifts: StaffedShiftFields[]) => Promise<void>;
  copyLastWeek: (withPeople: boolean) => Promise<void>;
  applyTemplate: (templateId: string) => Promise<void>;
}

/** The ways of adding shifts to a week. Each creates the rota if there is none, and can be undone. */
export function useRotaFill(
  { location, weekStart, rota }: RotaWeek,
  reportOutcome: (outcome: Outcome) => void,
): RotaFill {
  const recordChange = useChangeRecorder();
  const createRota = useApiMutation(rotaEndpoints.create);
  const addShifts = useApiMutation(rotaEndpoints.addShifts);
  const copyLastWeek = useApiMutation(rotaEndpoints.copyLastWeek);
  const applyTemplate = useApiMutation(rotaEndpoints.applyTemplate);
  const removeShifts = useApiMutation(rotaEndpoints.removeShifts);

  async function fillRota(
    sendRequest: (params: { id: string }) => Promise<FilledRota>,
  ): Promise<void> {
    const { id } =
      rota ??
      (await createRota.mutateAsync({
        body: { locationId: location.id, weekStart },
      }));
    const { createdShiftIds: shiftIds, skipped } = await sendRequest({ id });
    if (shiftIds.length === 0)
      return reportOutcome({ title: 'There were no shifts to add', skipped });

    const shiftCount = describeCount(shiftIds.length, 'shift');
    recordChange({
      rotaId: id,
      description: `adding ${shiftCount}`,
      undo: () =>
        removeShifts.mutateAsync({ params: { id }, body: { shiftIds } }),
    });
    // The grid shows a plain success, and a toast would cover Undo and Publish.
    if (skipped.length > 0)
      reportOutcome({ title: `Added ${shiftCount}`, skipped });
  }

  return {
    addShifts: (shifts) =>
      fillRota((params) => addShifts.mutateAsync({ params, body: { shifts } })),
    copyLastWeek: (withPeople) =>
      fillRota((params) =>
        copyLastWeek.mutateAsync({ params, body: { withPeople } }),
      ),
    applyTemplate: (templateId) =>
      fillRota((params) =>
        applyTemplate.mutateAsync({ params, body: { templateId } }),
      ),
  };
}
