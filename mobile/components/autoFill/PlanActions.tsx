import {
  autoFillEndpoints,
  type AutoFillDetail,
} from '@rotaloom/core/contract/autoFills';
import type { SkippedItem } from '@rotaloom/core/contract/rotas';
import type { LocationWeek } from '@rotaloom/core/contract/weekOverview';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useApiMutation, useAppNavigation, useDisclosure } from '@/hooks';
import { formatNumber } from '@/utils/format';

interface PlanActionsProps {
  run: AutoFillDetail;
  weeks: readonly LocationWeek[];
  onApplied: (skipped: SkippedItem[]) => void;
}

export function PlanActions({
  run,
  weeks,
  onApplied,
}: PlanActionsProps): ReactNode {
  const { goBack } = useAppNavigation();
  const confirmDialog = useDisclosure();
  const cancel = useApiMutation(autoFillEndpoints.cancel);
  const apply = useApiMutation(autoFillEndpoints.apply);
  const sendsOffers = weeks.some(
    (week) => week.status === 'published' && week.upcomingVacancyCount > 0,
  );
  const input = { params: { id: run.id } };
  const proposalCount = run.totals?.proposalCount ?? 0;

  function handleApply(): void {
    if (sendsOffers) confirmDialog.open();
    else
      apply.mutate(input, { onSuccess: ({ skipped }) => onApplied(skipped) });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Discard"
          variant="secondary"
          loading={cancel.isPending}
          disabled={apply.isPending}
          onPress={() => cancel.mutate(input, { onSuccess: goBack })}
        />
        <Button
          label={
            proposalCount > 0 ? `Apply ${formatNumber(proposalCount)}` : 'Apply'
          }
          loading={apply.isPending}
          disabled={proposalCount === 0}
          onPress={handleApply}
        />
      </ButtonRow>
      {confirmDialog.isOpen && (
        <ConfirmDialog
          title="Send offers now?"
          message="On a published rota people get their offers at once, so that part cannot be undone."
          confirmLabel="Apply and send"
          onConfirm={() =>
            apply.mutateAsync(input).then(({ skipped }) => onApplied(skipped))
          }
          onClose={confirmDialog.close}
        />
      )}
    </>
  );
}
