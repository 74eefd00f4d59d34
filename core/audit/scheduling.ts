export const SCHEDULING_AUDIT_TEMPLATES = {
  'rota.created': '{actor} started the rota for {location}, week of {week}',
  'rota.published': '{actor} published the rota for {location}, week of {week}',
  'shift.created': '{actor} added {shift}',
  'shift.updated': '{actor} edited {shift}: {changes}',
  'shift.cancelled': '{actor} cancelled {shift}',
  'shift.removed': '{actor} removed a draft {job} shift at {location}, {time}',
  'assignment.drafted': '{actor} assigned {member} to {shift}',
  'assignment.offered': '{actor} offered {shift} to {member}',
  'assignment.overridden':
    '{actor} overrode {typeNames} for {member} on {shift}',
  'assignment.accepted': '{actor} accepted {shift}',
  'assignment.accepted_by_manager': '{actor} accepted {shift} for {member}',
  'assignment.recorded': '{actor} recorded that {member} worked {shift}',
  'assignment.reoffered': '{actor} asked {member} to confirm {shift} again',
  'assignment.declined': '{actor} declined {shift}',
  'assignment.cancelled': '{actor} took {member} off {shift}',
  'assignment.no_show': '{actor} marked {member} as a no-show for {shift}',
  'assignment.swap_cancelled':
    'The swap that {member} offered for {shift} was cancelled',
  'template.created': '{actor} saved the template {name} for {location}',
  'template.updated': '{actor} edited the template {name} for {location}',
  'template.removed': '{actor} deleted the template {name} for {location}',
};
