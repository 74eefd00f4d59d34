import { AUTO_FILL_AUDIT_TEMPLATES } from './autoFill';
import { COVER_AUDIT_TEMPLATES } from './cover';
import { DOCUMENTS_AUDIT_TEMPLATES } from './documents';
import { PAY_AUDIT_TEMPLATES } from './pay';
import { PEOPLE_AUDIT_TEMPLATES } from './people';
import { SCHEDULING_AUDIT_TEMPLATES } from './scheduling';
import { SWAPS_AUDIT_TEMPLATES } from './swaps';
import { TRANSFER_AUDIT_TEMPLATES } from './transfer';

/**
 * One sentence template per audited action, keyed `entity.verb`.
 * The placeholders {actor}, {member}, {otherMember}, {shift}, {location}, {job} and
 * {complianceType} are resolved from the entry's ids when it is read. Any other
 * placeholder names a key of the entry's `details`.
 */
export const AUDIT_TEMPLATES = {
  'member.self_approved':
    '{actor} approved their own {subjectName}, as nobody else could',
  ...PEOPLE_AUDIT_TEMPLATES,
  ...SCHEDULING_AUDIT_TEMPLATES,
  ...DOCUMENTS_AUDIT_TEMPLATES,
  ...SWAPS_AUDIT_TEMPLATES,
  ...COVER_AUDIT_TEMPLATES,
  ...AUTO_FILL_AUDIT_TEMPLATES,
  ...PAY_AUDIT_TEMPLATES,
  ...TRANSFER_AUDIT_TEMPLATES,
};

export type AuditAction = keyof typeof AUDIT_TEMPLATES;

/** Values for the template. Never a person's name or contact details, which erasure must reach. */
export type AuditDetails = Record<
  string,
  string | number | boolean | null | string[]
>;
