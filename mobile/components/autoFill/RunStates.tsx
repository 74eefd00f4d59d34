import {
  autoFillEndpoints,
  type AutoFill,
} from '@rotaloom/core/contract/autoFills';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ProgressBar,
  type EmptyStateProps,
} from '@/components/common';
import { useApiMutation, useAppNavigation } from '@/hooks';
import { useStartAutoFill } from '@/hooks/useStartAutoFill';

const ENDED_STATES = {
  failed: {
    icon: 'alert-circle',
    title: 'Auto-fill could not finish',
    message: 'Nothing was changed. Run it again, or choose fewer locations.',
  },
  cancelled: {
    icon: 'x-circle',
    title: 'This plan was discarded',
    message: 'Nothing was changed.',
  },
  undone: {
    icon: 'rotate-ccw',
    title: 'Auto-fill undone',
    message: 'The drafts that it added have been taken off the rota.',
  },
} satisfies Record<string, EmptyStateProps>;

export function RunProgress({ run }: { run: AutoFill }): ReactNode {
  const { goBack } = useAppNavigation();
  const cancel = useApiMutation(autoFillEndpoints.cancel);
  return (
    <View className="w-full max-w-sm self-center">
      <EmptyState
        icon="zap"
        title="Finding the best plan"
        message="Checking who can work each shift. Nothing changes until you apply it."
      />
      <ProgressBar label="Auto-fill progress" fraction={run.progress} />
      <Button
        label="Cancel"
        variant="secondary"
        className="mt-8"
        loading={cancel.isPending}
        onPress={() =>
          cancel.mutate({ params: { id: run.id } }, { onSuccess: goBack })
        }
      />
    </View>
  );
}

export function EndedRun({
  run,
  status,
}: {
  run: AutoFill;
  status: keyof typeof ENDED_STATES;
}): ReactNode {
  const { startAutoFill, isStarting } = useStartAutoFill();
  return (
    <EmptyState
      {...ENDED_STATES[status]}
      action={{
        label: 'Run again',
        loading: isStarting,
        onPress: () => startAutoFill(run),
      }}
    />
  );
}
