import { listChangedFields, type Revision } from '@rotaloom/core/changes';
import { describeDate, describeList } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import type { JobRow } from './queries';

const DETAIL_FIELDS = [
  'name',
  'code',
  'parentId',
  'requiredComplianceTypeIds',
] as const;
const FIELD_LABELS = {
  name: 'name',
  code: 'code',
  parentId: 'parent job',
  requiredComplianceTypeIds: 'required documents',
};

function describePay(job: JobRow): string {
  const rate =
    job.payRate === null
      ? 'no rate of its own'
      : `${job.payRate} per ${job.payUnit}`;
  const notes = [];
  if (job.upcomingRateFrom)
    notes.push(
      `${job.upcomingRate} starting ${describeDate(job.upcomingRateFrom)}`,
    );
  if (job.overtimeMultiplier)
    notes.push(`overtime × ${job.overtimeMultiplier}`);
  return notes.length > 0 ? `${rate} (${notes.join(', ')})` : rate;
}

export function recordJobRevision(
  { recordAudit }: OrganisationContext,
  revision: Revision<JobRow>,
): void {
  const { before, after } = revision;
  const jobId = after.id;
  const labels = listChangedFields(revision, DETAIL_FIELDS).map(
    (field) => FIELD_LABELS[field],
  );
  if (labels.length > 0)
    recordAudit({
      action: 'job.updated',
      jobId,
      details: { fields: describeList(labels) },
    });

  const pay = { from: describePay(before), to: describePay(after) };
  if (pay.from !== pay.to)
    recordAudit({ action: 'job.rate_changed', jobId, details: pay });
  if (before.archived !== after.archived)
    recordAudit({
      action: after.archived ? 'job.archived' : 'job.restored',
      jobId,
    });
}
