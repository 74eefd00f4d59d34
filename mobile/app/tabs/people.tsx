import type { ReactNode } from 'react';
import { SplitView } from '@/components/common';
import { PeopleList } from '@/components/people/PeopleList';
import { PersonDetail } from '@/components/people/PersonDetail';
import { useAppNavigation, useIsWide, useRouteParams } from '@/hooks';

export function PeopleScreen(): ReactNode {
  const isWide = useIsWide();
  const params = useRouteParams<'People'>();
  const { navigate, setParams } = useAppNavigation();
  const openMemberId = isWide ? params?.memberId : undefined;

  function openMember(memberId: string): void {
    if (isWide) setParams<'People'>({ memberId });
    else navigate('PersonDetail', { memberId });
  }

  return (
    <SplitView
      list={
        <PeopleList openMemberId={openMemberId} onOpenMember={openMember} />
      }
      detail={
        openMemberId && (
          <PersonDetail key={openMemberId} memberId={openMemberId} />
        )
      }
      placeholder={{
        icon: 'user',
        title: 'Profile and history',
        message: 'A person’s jobs, shifts and documents show here.',
      }}
    />
  );
}
