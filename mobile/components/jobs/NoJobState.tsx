import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common';
import { useAppNavigation, useHasAccess } from '@/hooks';

export function NoJobState(): ReactNode {
  const { navigate } = useAppNavigation();
  return useHasAccess('admin') ? (
    <EmptyState
      icon="briefcase"
      title="Add a job first"
      message="Every shift is for a job, which sets its pay."
      action={{ label: 'Add a job', onPress: () => navigate('Jobs') }}
    />
  ) : (
    <EmptyState
      icon="briefcase"
      title="No jobs yet"
      message="Every shift is for a job. Ask an Admin to add one."
    />
  );
}
