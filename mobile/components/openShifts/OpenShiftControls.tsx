import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import type { OpenMode } from '@rotaloom/core/contract/shiftRecords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadingState, Notice, RetryNotice, Text } from '@/components/common';
import { useAllPages } from '@/hooks';
import { ClaimCard } from './ClaimCard';
import { OpenModePicker } from './OpenModePicker';
import { useOpenShift } from './useOpenShift';

function ShiftClaims({ shiftId }: { shiftId: string }): ReactNode {
  const { data: claims, isPending } = useAllPages(
    openShiftEndpoints.listClaims,
    { query: { shiftId } },
  );
  if (isPending) return <LoadingState />;
  if (!claims) return <RetryNotice message="Couldn’t load who has asked" />;
  if (claims.length === 0)
    return (
      <Notice icon="inbox" message="Nobody has asked for this shift yet." />
    );
  return claims.map((claim) => <ClaimCard key={claim.id} claim={claim} />);
}

/** Posts a published shift's vacancies to the board, and lists the requests to pick from. */
export function OpenShiftControls({
  shift,
}: {
  shift: { id: string; open: OpenMode };
}): ReactNode {
  const { setOpenMode, isPending } = useOpenShift(shift.id);
  return (
    <View className="gap-2">
      <Text variant="overline" color="muted">
        {isPending ? 'Saving…' : 'Post to the board'}
      </Text>
      <OpenModePicker value={shift.open} onChange={setOpenMode} />
      {shift.open === 'manager_picks' && <ShiftClaims shiftId={shift.id} />}
    </View>
  );
}
