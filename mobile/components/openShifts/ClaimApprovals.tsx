import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/common';
import { usePagedQuery } from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';
import { ClaimCard } from './ClaimCard';

export function ClaimApprovals(): ReactNode {
  const claims = usePagedQuery(openShiftEndpoints.listClaims, {});
  return (
    <PagedList
      query={claims}
      getKey={({ id }) => id}
      getSectionTitle={({ shift }) => formatShiftTime(shift)}
      renderItem={(claim) => <ClaimCard claim={claim} showShift />}
      empty={{
        icon: 'inbox',
        title: 'No shift requests',
        message:
          'Post a shift to the board with “I pick”, and those who ask for it will show here.',
      }}
    />
  );
}
