import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import type { OpenMode } from '@rotaloom/core/contract/shiftRecords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice, QueryView, Text } from '@/components/common';
import { useAllPages } from '@/hooks';
import { ClaimCard } from './ClaimCard';
import { OpenModePicker } from './OpenModePicker';
import { useOpenShift } from './useOpenShift';

function ShiftClaims({ shiftId }: { shiftId: string }): ReactNode {
  const claims = useAllPages(openShiftEndpoints.listClaims, {
    query: { shiftId },
  });
  return (
    <QueryView query={claims}>
      {(items) =>
        items.length === 0 ? (
          <Notice icon="inbox" message="Nobody has asked for this shift yet." />
        ) : (
          items.map((claim) => <ClaimCard key={claim.id} claim={claim} />)
        )
      }
    </QueryView>
  );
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
