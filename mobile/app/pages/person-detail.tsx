import type { ReactNode } from 'react';
import { PersonDetail } from '@/components/people/PersonDetail';
import { useRouteParams } from '@/hooks';

export function PersonDetailScreen(): ReactNode {
  const { memberId } = useRouteParams<'PersonDetail'>();
  return <PersonDetail key={memberId} memberId={memberId} />;
}
