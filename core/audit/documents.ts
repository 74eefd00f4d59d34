export const DOCUMENTS_AUDIT_TEMPLATES = {
  'compliance_type.created': '{actor} added the compliance type {name}',
  'compliance_type.updated':
    '{actor} changed the compliance type {name}: {changes}',
  'compliance_type.deleted': '{actor} deleted the compliance type {name}',
  'document.assigned': '{actor} asked {member} for {complianceType}',
  'document.unassigned': '{actor} stopped asking {member} for {complianceType}',
  'document.uploaded': '{actor} uploaded {complianceType}',
  'document.uploaded_by_manager':
    '{actor} uploaded {complianceType} for {member}',
  'document.imported':
    '{actor} imported {complianceType} for {member}, with no file held',
  'document.approved': '{actor} approved {complianceType} for {member}',
  'document.expiry_corrected':
    '{actor} corrected the expiry of {complianceType} for {member} from {previousExpiry} to {expiry}',
  'document.rejected': '{actor} rejected {complianceType} for {member}',
  'document.revoked':
    '{actor} revoked the approval of {complianceType} for {member}',
  'document.expired': '{complianceType} expired for {member}',
  'document.reminders_sent':
    '{actor} reminded {people} to upload their documents',
  'site_rule.type_added':
    '{actor} made {complianceType} required at {location}',
  'site_rule.type_removed':
    '{actor} stopped requiring {complianceType} at {location}',
  'site_rule.member_barred': '{actor} barred {member} from {location}',
  'site_rule.bar_lifted': '{actor} lifted the bar on {member} at {location}',
};
