import type { ComplianceStatus } from '../rules/documents';

export const COMPLIANCE_STATUS_LABELS: Record<ComplianceStatus, string> = {
  expired: 'Expired',
  missing: 'Missing',
  pending: 'In review',
  expiring: 'Expiring',
  compliant: 'Compliant',
};
