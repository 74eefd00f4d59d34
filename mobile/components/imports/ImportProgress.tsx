import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ProgressBar, Text } from '@/components/common';
import { formatNumber } from '@/utils/format';
import type { PendingImport } from './useImportSession';

const UPLOAD_SHARE = 0.2;
// The rest of the bar stands for the commit.
const SAVE_SHARE = 0.7;

/** `serverStep` names the server's work, which follows the upload. */
export function ImportProgress({
  pending: { uploadedFraction, saveProgress },
  serverStep,
}: {
  pending: PendingImport;
  serverStep: string;
}): ReactNode {
  const savedFraction = saveProgress
    ? saveProgress.savedCount / saveProgress.totalCount
    : 0;
  const label = uploadedFraction < 1 ? 'Sending the file' : serverStep;
  return (
    <View className="min-h-12 justify-center gap-2">
      <View className="flex-row items-center gap-2" aria-live="polite">
        <ActivityIndicator aria-label="Working" />
        <Text variant="label" className="flex-1">{`${label}…`}</Text>
        {saveProgress && (
          <Text color="muted">{`${formatNumber(saveProgress.savedCount)} of ${formatNumber(saveProgress.totalCount)}`}</Text>
        )}
      </View>
      <ProgressBar
        label={label}
        fraction={uploadedFraction * UPLOAD_SHARE + savedFraction * SAVE_SHARE}
      />
    </View>
  );
}
