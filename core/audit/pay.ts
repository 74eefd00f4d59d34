export const PAY_AUDIT_TEMPLATES = {
  'uplift.created': '{actor} added the uplift {name} at × {multiplier}',
  'uplift.updated': '{actor} changed the uplift {name}, now at × {multiplier}',
  'uplift.deleted': '{actor} deleted the uplift {name}',
  'client.created': '{actor} added the client {name}',
  'client.updated': '{actor} changed the client {name}',
  'client.deleted': '{actor} deleted the client {name}',
  'client.rate_set':
    '{actor} set the charge to {name} for {job} to {rate} per {unit}',
  'client.rate_cleared': '{actor} cleared the charge to {name} for {job}',
  'assignment.repriced':
    '{actor} repriced {shift} for {member}: pay went from {payBefore} to {payAfter}',
  'assignment.charge_repriced':
    '{actor} repriced the charge for {member} on {shift}',
  'timesheet.clocked_in': '{actor} clocked in at {time} on {shift}',
  'timesheet.clocked_out': '{actor} clocked out at {time} on {shift}',
  'timesheet.cleared':
    '{actor} removed the clock-in of {member} by changing {shift}',
  'timesheet.entered': '{actor} entered {times} for {shift}',
  'timesheet.corrected':
    '{actor} corrected the hours of {member} on {shift} from {previousTimes} to {times}',
  'timesheet.queried': '{actor} queried their hours on {shift}',
  'timesheet.approved': '{actor} approved the hours of {member} on {shift}',
  'pay_run.created': '{actor} made pay run {number}, for {from} to {to}',
  'charge_run.created': '{actor} made charge run {number}, for {from} to {to}',
  'pay_codes.updated': '{actor} changed the pay codes',
};
