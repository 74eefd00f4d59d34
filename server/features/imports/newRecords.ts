import { MAX_JOB_CODE_LENGTH } from '@rotaloom/core/contract/jobs';
import type { MemberContext } from '../../platform/actions/context';
import { saveJobs } from '../jobs/actions';
import { createLocations } from '../locations/actions';
import { toNameKey } from './parsing/text';
import type { Resolvers } from './references';

/** The name in capitals, numbered if that code is in `takenKeys`, to which it is then added. */
function generateJobCode(name: string, takenKeys: Set<string>): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const prefix = name
      .toUpperCase()
      .slice(0, MAX_JOB_CODE_LENGTH - suffix.length);
    // The cut can fall inside a surrogate pair.
    const code = prefix.replace(/\p{Cs}/u, '').trim() + suffix;
    if (takenKeys.has(toNameKey(code))) continue;
    takenKeys.add(toNameKey(code));
    return code;
  }
}

/** Saves the jobs and locations that the import's replacements add and its rows use. */
export async function saveNewRecords(
  context: MemberContext,
  { job, location }: Resolvers,
): Promise<void> {
  const takenKeys = new Set(
    [...job.index.recordsById.values()].map(({ code = '' }) => toNameKey(code)),
  );
  const newJobs = job.listNewRecords().map(({ id, name }) => ({
    id,
    name,
    code: generateJobCode(name, takenKeys),
  }));
  if (newJobs.length > 0) await saveJobs(context, { created: newJobs });
  await createLocations(
    context,
    location.listNewRecords().map(({ id, name }) => ({ id, name })),
  );
}
