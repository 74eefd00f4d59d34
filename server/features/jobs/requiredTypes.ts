import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import { lockStructure } from '../../platform/actions/structureLock';
import { saveJobs } from './actions';
import { loadJobs } from './queries';

/** Makes exactly the jobs of `jobIds` require the compliance type. */
export async function setRequiringJobs(
  context: MemberContext,
  typeId: string,
  jobIds: readonly string[],
): Promise<void> {
  await lockStructure(context);
  await assertRecordsExist(context, 'jobs', jobIds);
  const requiringJobIds = new Set(jobIds);
  const jobs = await loadJobs(context);
  const updated = jobs.map(({ id, requiredComplianceTypeIds }) => {
    const typeIds = new Set(requiredComplianceTypeIds);
    if (requiringJobIds.has(id)) typeIds.add(typeId);
    else typeIds.delete(typeId);
    return { id, requiredComplianceTypeIds: [...typeIds] };
  });
  await saveJobs(context, { updated });
}
