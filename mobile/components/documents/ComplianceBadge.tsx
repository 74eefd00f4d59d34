import type { ComplianceStatus } from '@rotaloom/core/rules/documents';
import type { ReactNode } from 'react';
import { Badge } from '@/components/common';
import { COMPLIANCE_BADGES } from './documentText';

export function ComplianceBadge({
  status,
}: {
  status: ComplianceStatus;
}): ReactNode {
  return <Badge {...COMPLIANCE_BADGES[status]} />;
}
