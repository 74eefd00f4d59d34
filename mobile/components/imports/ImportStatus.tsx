import type { ImportKind, ImportResult } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { Button, FormError, Notice } from '@/components/common';
import { formatNumber } from '@/utils/format';
import { describeRecordCount } from './importKinds';
import { ImportProgress } from './ImportProgress';
import type { ImportSession } from './useImportSession';

interface ImportStatusProps {
  kind: ImportKind;
  session: ImportSession;
  onConfirm: () => void;
}

function findBlockingReason({
  problemCount,
  created,
  updated,
}: ImportResult): string | null {
  if (problemCount === 1) return 'Fix 1 problem to import this file.';
  if (problemCount > 1)
    return `Fix ${formatNumber(problemCount)} problems to import this file.`;
  return created + updated === 0
    ? 'You already have everything in this file.'
    : null;
}

/** The progress or failure of the preview, or else the button that confirms it. */
export function ImportStatus({
  kind,
  session,
  onConfirm,
}: ImportStatusProps): ReactNode {
  const { pending, result, errorMessage } = session;
  if (pending)
    return <ImportProgress pending={pending} serverStep="Checking every row" />;
  if (errorMessage || !result) {
    return (
      <>
        <FormError message={errorMessage} />
        <Button
          label="Check the file again"
          variant="secondary"
          onPress={session.updatePreview}
        />
      </>
    );
  }

  const blockingReason = findBlockingReason(result);
  if (blockingReason)
    return (
      <Notice
        tone={result.problemCount > 0 ? 'warning' : 'success'}
        message={blockingReason}
      />
    );
  return (
    <Button
      label={`Import ${describeRecordCount(kind, result.created + result.updated)}`}
      onPress={onConfirm}
    />
  );
}
