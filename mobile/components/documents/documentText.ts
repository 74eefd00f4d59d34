import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import type { Upload } from '@rotaloom/core/contract/uploads';
import {
  COMPLIANCE_STATUSES,
  type ComplianceStatus,
  type UploadStatus,
} from '@rotaloom/core/rules/documents';
import {
  countDaysBetween,
  getLocalClockTime,
  getLocalDate,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { COMPLIANCE_STATUS_LABELS } from '@rotaloom/core/text/complianceLabels';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { BadgeProps } from '@/components/common';
import type { Option } from '@/components/modals';
import { formatDate, formatNumber, getToday } from '@/utils/format';

export const COMPLIANCE_BADGES: Record<ComplianceStatus, BadgeProps> = {
  expired: { label: COMPLIANCE_STATUS_LABELS.expired, tone: 'danger' },
  missing: { label: COMPLIANCE_STATUS_LABELS.missing, tone: 'danger' },
  pending: { label: COMPLIANCE_STATUS_LABELS.pending, tone: 'warning' },
  expiring: { label: COMPLIANCE_STATUS_LABELS.expiring, tone: 'warning' },
  compliant: { label: COMPLIANCE_STATUS_LABELS.compliant, tone: 'success' },
};

export const COMPLIANCE_STATUS_OPTIONS: Option[] = COMPLIANCE_STATUSES.map(
  (status) => ({ value: status, label: COMPLIANCE_BADGES[status].label }),
);

export const UPLOAD_BADGES: Record<UploadStatus, BadgeProps> = {
  submitted: { label: 'Submitted', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  revoked: { label: 'Revoked', tone: 'danger' },
  superseded: { label: 'Replaced', tone: 'neutral' },
};

export function getDocumentBadge(
  { status, complianceStatus, required, coveredUntil }: DocumentSummary,
  timeZone: string,
): BadgeProps {
  if (status === 'submitted') return UPLOAD_BADGES.submitted;
  if (!required) return { label: 'Not needed', tone: 'neutral' };
  if (status === 'rejected') return UPLOAD_BADGES.rejected;
  if (complianceStatus === 'compliant') return UPLOAD_BADGES.approved;
  if (complianceStatus === 'expiring' && coveredUntil) {
    const remainingDayCount = countDaysBetween(
      getToday(timeZone),
      coveredUntil,
    );
    // A cached document can have expired since it was read.
    if (remainingDayCount < 0) return COMPLIANCE_BADGES.expired;
    return {
      label:
        remainingDayCount === 0
          ? 'Last day'
          : `${describeCount(remainingDayCount, 'day')} left`,
      tone: 'warning',
    };
  }
  return COMPLIANCE_BADGES[complianceStatus];
}

export function describeExpiry(
  expiresOn: PlainDate | null,
  timeZone: string,
): string {
  if (expiresOn === null) return 'No expiry';
  return `${expiresOn < getToday(timeZone) ? 'Expired' : 'Expires'} ${formatDate(expiresOn)}`;
}

/** Returns null for a document that has no approved upload. */
export function describeCoverage(
  document: DocumentSummary,
  timeZone: string,
): string | null {
  const { coveringUploadId, currentUploadId, coveredUntil } = document;
  if (coveringUploadId === null) return null;
  const hasExpired = coveredUntil !== null && coveredUntil < getToday(timeZone);
  if (coveringUploadId === currentUploadId || hasExpired)
    return describeExpiry(coveredUntil, timeZone);
  return coveredUntil
    ? `Covered until ${formatDate(coveredUntil)}`
    : 'Covered by an earlier upload';
}

/** "Sent today at 06:40" or "Sent 3 January 2027" */
export function describeUploadTime(
  { uploadedAt, fileId }: Upload,
  timeZone: string,
): string {
  const verb = fileId ? 'Sent' : 'Imported';
  const date = getLocalDate(uploadedAt, timeZone);
  return date === getToday(timeZone)
    ? `${verb} today at ${getLocalClockTime(uploadedAt, timeZone)}`
    : `${verb} ${formatDate(date)}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024
    ? `${kilobytes} KB`
    : `${formatNumber(Math.ceil(kilobytes / 102.4) / 10)} MB`;
}
