export const PEOPLE_AUDIT_TEMPLATES = {
  'organisation.created': '{actor} created the organisation',
  'organisation.setting_changed':
    '{actor} changed {setting} from {from} to {to}',
  'organisation.closed': '{actor} closed the organisation',
  'organisation.reopened': '{actor} reopened the organisation',
  'location.created': '{actor} added the location {location}',
  'location.updated': '{actor} changed the {fields} of {location}',
  'location.archived': '{actor} archived the location {location}',
  'location.restored': '{actor} restored the location {location}',
  'job.created': '{actor} added the job {job}',
  'job.updated': '{actor} changed the {fields} of {job}',
  'job.rate_changed': '{actor} changed the pay for {job} from {from} to {to}',
  'job.archived': '{actor} archived the job {job}',
  'job.restored': '{actor} restored the job {job}',
  'job.deleted': '{actor} deleted the job {name}',
  'member.invited': '{actor} invited {member} as {role}',
  'member.invitation_sent': '{actor} sent {member} an invitation',
  'member.joined': '{member} joined',
  'member.activated': '{actor} activated {member}',
  'member.updated': '{actor} changed the {fields} of {member}',
  'member.role_changed':
    '{actor} changed the role of {member} from {from} to {to}',
  'member.borrowed': '{actor} borrowed {member} for {location}',
  'member.removed': '{actor} removed {member}',
  'member.account_deleted': '{member} deleted their account',
  'member.erased':
    "A former member's details were erased at the end of the retention period",
};
