import type { Job } from '@rotaloom/core/contract/jobs';
import { buildJobTree } from '@rotaloom/core/rules/jobTree';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState, Switch, VirtualList } from '@/components/common';
import { usePreference } from '@/hooks';
import { toggleItem } from '@/utils/toggleItem';
import { JobRow } from './JobRow';
import { listVisibleJobs } from './visibleJobs';

interface JobTreeListProps {
  /** In tree order. */
  jobs: Job[];
  search: string;
  onEdit: (job: Job) => void;
  onAddChild: (parent: Job) => void;
  onRefresh: () => Promise<unknown>;
}

export function JobTreeList({
  jobs,
  search,
  onEdit,
  onAddChild,
  onRefresh,
}: JobTreeListProps): ReactNode {
  const { value: collapsedIds, setValue: setCollapsedIds } = usePreference<
    string[]
  >('collapsedJobIds', []);
  const [showsArchived, setShowsArchived] = useState(false);
  const tree = useMemo(
    () => buildJobTree(jobs.filter((job) => showsArchived || !job.archived)),
    [jobs, showsArchived],
  );
  const rows = listVisibleJobs(tree, search, collapsedIds).map(
    (job, index, visibleJobs) => ({
      job,
      isLastInGroup: (visibleJobs[index + 1]?.depth ?? 1) === 1,
    }),
  );

  return (
    <VirtualList
      dense
      items={rows}
      getKey={({ job }) => job.id}
      renderItem={({ job, isLastInGroup }) => (
        <JobRow
          job={job}
          tree={tree}
          isLastInGroup={isLastInGroup}
          isCollapsed={collapsedIds.includes(job.id)}
          onToggle={() => setCollapsedIds(toggleItem(collapsedIds, job.id))}
          onEdit={() => onEdit(job)}
          onAddChild={() => onAddChild(job)}
        />
      )}
      footer={
        <>
          {rows.length === 0 && search !== '' && (
            <EmptyState
              icon="search"
              title="No matching jobs"
              message="Check the spelling, or search by code."
            />
          )}
          {jobs.some((job) => job.archived) && (
            <Switch
              label="Show archived jobs"
              value={showsArchived}
              onChange={setShowsArchived}
            />
          )}
        </>
      }
      onRefresh={onRefresh}
    />
  );
}
