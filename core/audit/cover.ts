// Time off is audited without its kind, because sickness is health data and entries are permanent.
export const COVER_AUDIT_TEMPLATES = {
  'time_off.requested': '{actor} asked for time off, {dates}',
  'time_off.recorded': '{actor} recorded time off for {member}, {dates}',
  'time_off.approved': '{actor} approved time off for {member}, {dates}',
  'time_off.rejected': '{actor} turned down time off for {member}, {dates}',
  'time_off.cancelled': '{actor} cancelled time off for {member}, {dates}',
  'assignment.nudged': '{actor} sent {member} a reminder about {shift}',
};
