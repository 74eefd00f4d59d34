export const TRANSFER_AUDIT_TEMPLATES = {
  'organisation.imported':
    '{actor} imported {subject} from a spreadsheet: {created} new and {updated} changed',
  'organisation.exported': '{actor} downloaded a full export',
  'member.calendar_feed_created': '{actor} made a new calendar link',
  'member.calendar_feed_deleted': '{actor} turned off their calendar link',
};
