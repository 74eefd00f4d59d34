export const AUDIT_CATEGORIES = [
  'shifts',
  'swaps',
  'documents',
  'people',
  'pay',
  'settings',
] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** An action belongs to the first category that has a prefix of its name. */
const ACTION_PREFIXES: Record<AuditCategory, readonly string[]> = {
  shifts: [
    'rota.',
    'shift.',
    'assignment.',
    'template.',
    'claim.',
    'auto_fill.',
  ],
  swaps: ['swap.'],
  documents: ['document.', 'compliance_type.', 'site_rule.type_'],
  people: ['member.', 'time_off.', 'site_rule.'],
  pay: ['job.rate_', 'uplift.', 'client.', 'timesheet.', 'pay_', 'charge_run.'],
  settings: [],
};

export function getAuditCategory(action: string): AuditCategory {
  const matchedCategory = AUDIT_CATEGORIES.find((category) =>
    ACTION_PREFIXES[category].some((prefix) => action.startsWith(prefix)),
  );
  return matchedCategory ?? 'settings';
}
