import type { Job } from '@rotaloom/core/contract/jobs';
import {
  listJobAndAncestors,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';

/** The rows to draw, in tree order. A search shows each match with its ancestors, even if they are collapsed. */
export function listVisibleJobs(
  tree: JobTree<Job>,
  search: string,
  collapsedIds: readonly string[],
): Job[] {
  const jobs = [...tree.jobsById.values()];
  const searchText = search.trim().toLowerCase();
  if (searchText === '') {
    return jobs.filter((job) =>
      listJobAndAncestors(tree, job.id)
        .slice(1)
        .every((ancestor) => !collapsedIds.includes(ancestor.id)),
    );
  }
  const visibleJobs = new Set(
    jobs
      .filter(({ name, code }) =>
        `${name} ${code}`.toLowerCase().includes(searchText),
      )
      .flatMap((job) => listJobAndAncestors(tree, job.id)),
  );
  return jobs.filter((job) => visibleJobs.has(job));
}
