import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ProgressBar, Text } from '@/components/common';
import type { PendingImport } from './useImportSession';

const STEP_COUNT = 2;

/** The upload fills the first step. The server's work is the second, and `serverStep` names it. */
export function ImportProgress({
  pending,
  serverStep,
}: {
  pending: PendingImport;
  serverStep: string;
}): ReactNode {
  const isUploading = pending.uploadedFraction < 1;
  const label = isUploading ? 'Sending the file' : serverStep;
  return (
    <View className="min-h-12 justify-center gap-2">
      <View className="flex-row items-center gap-2" aria-live="polite">
        <ActivityIndicator aria-label="Working" />
        <Text variant="label" className="flex-1">{`${label}…`}</Text>
        <Text color="muted">{`Step ${isUploading ? 1 : STEP_COUNT} of ${STEP_COUNT}`}</Text>
      </View>
      <ProgressBar
        label={label}
        fraction={pending.uploadedFraction / STEP_COUNT}
      />
    </View>
  );
}
