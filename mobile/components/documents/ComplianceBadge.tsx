import type { ComplianceStatus } from '@rotaloom/core/rules/documents';
import type { ReactNode } from 'react';
import { Badge } from '@/components/common';
import { COMPLIANCE_BADGES } from './documentText';

/** Beside a person's name, "Missing" or "Expired" alone would seem to describe the person. */
const MEMBER_LABELS: Record<ComplianceStatus, string> = {
  expired: 'Expired document',
  missing: 'Missing document',
  pending: 'Document in review',
  expiring: 'Expiring document',
  compliant: 'Compliant',
};

export function ComplianceBadge({
  status,
}: {
  status: ComplianceStatus;
}): ReactNode {
  return (
    <Badge
      label={MEMBER_LABELS[status]}
      tone={COMPLIANCE_BADGES[status].tone}
    />
  );
}
