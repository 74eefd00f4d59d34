import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, QueryView, Screen, SearchBox } from '@/components/common';
import { TransferButton } from '@/components/exports/TransferButton';
import { JobSheet } from '@/components/jobs/JobSheet';
import { JobTreeList } from '@/components/jobs/JobTreeList';
import { useApiQuery } from '@/hooks';

export function JobsScreen(): ReactNode {
  const tree = useApiQuery(jobEndpoints.getTree, {});
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<{
    job?: Job;
    initialParentId?: string;
  } | null>(null);
  const jobs = tree.data?.jobs ?? [];

  function renderTree(): ReactNode {
    if (jobs.length === 0) {
      return (
        <ScrollView>
          <EmptyState
            icon="briefcase"
            title="No jobs yet"
            message="Start with a broad job and its pay rate. Jobs you add under it use that rate unless they have their own."
            action={{
              label: 'Add your first job',
              onPress: () => setSheet({}),
            }}
          />
        </ScrollView>
      );
    }
    return (
      <JobTreeList
        jobs={jobs}
        search={search}
        onEdit={(job) => setSheet({ job })}
        onAddChild={(parent) => setSheet({ initialParentId: parent.id })}
        onRefresh={tree.refetch}
      />
    );
  }

  return (
    <Screen
      title="Job structure"
      width="narrow"
      scroll={false}
      action={<TransferButton kind="jobs" />}
      addAction={{ label: 'Add job', onPress: () => setSheet({}) }}
      toolbar={
        jobs.length > 0 && (
          <SearchBox label="Search jobs" value={search} onChange={setSearch} />
        )
      }
    >
      <QueryView scrollsError query={tree}>
        {renderTree}
      </QueryView>
      {sheet && (
        <JobSheet jobs={jobs} {...sheet} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
