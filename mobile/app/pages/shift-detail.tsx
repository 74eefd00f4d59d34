import type { ReactNode } from 'react';
import { ShiftDetailView } from '@/components/myShifts/ShiftDetailView';
import { useRouteParams } from '@/hooks';

export function ShiftDetailScreen(): ReactNode {
  const { shiftId } = useRouteParams<'ShiftDetail'>();
  return <ShiftDetailView key={shiftId} shiftId={shiftId} />;
}
