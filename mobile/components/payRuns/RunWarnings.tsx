import type { RunPreview } from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/common';
import { formatNumber } from '@/utils/format';
import { RUN_TEXT } from './runText';

interface RunWarningsProps {
  kind: RunKind;
  preview: RunPreview;
  onReprice: () => void;
}

/** "Ann and Bo", or "Ann, Bo and 3 more" when the server truncated the list. */
function describeMissingReferenceNames({
  missingReferenceCount,
  missingReferenceNames: names,
}: RunPreview): string {
  const unlistedCount = missingReferenceCount - names.length;
  return describeList(
    unlistedCount > 0
      ? [...names, `${formatNumber(unlistedCount)} more`]
      : names,
  );
}

/** What a run would leave out, and what its file would lack. */
export function RunWarnings({
  kind,
  preview,
  onReprice,
}: RunWarningsProps): ReactNode {
  const {
    unapprovedCount,
    expiredOfferShiftCount,
    unratedCount,
    missingReferenceCount,
  } = preview;
  return (
    <>
      {unapprovedCount > 0 && (
        <Notice
          tone="warning"
          message={`${describeCount(unapprovedCount, 'timesheet is', 'timesheets are')} not approved yet and will wait for a later run.`}
        />
      )}
      {expiredOfferShiftCount > 0 && (
        <Notice
          tone="warning"
          message={`${describeCount(expiredOfferShiftCount, 'shift')} ended with no answer. Anyone who worked without accepting is left out until you record it under Timesheets.`}
        />
      )}
      {unratedCount > 0 && (
        <Notice
          tone="warning"
          message={`${describeCount(unratedCount, 'shift was', 'shifts were')} accepted with no charge rate. Once the client has one, reprice to charge for the hours.`}
        >
          <Button label="Reprice shifts" size="small" onPress={onReprice} />
        </Notice>
      )}
      {missingReferenceCount > 0 && (
        <Notice
          tone="warning"
          message={`The ${RUN_TEXT[kind].referenceName} is missing for ${describeMissingReferenceNames(preview)}. Add it first if the file needs it.`}
        />
      )}
    </>
  );
}
