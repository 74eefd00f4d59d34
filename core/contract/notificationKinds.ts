/** The groups that a member can switch on or off for each channel. */
export const NOTIFICATION_CATEGORIES = [
  'offers',
  'changes',
  'reminders',
  'openShifts',
  'swaps',
  'documents',
  'timeOff',
  'pay',
  'team',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** What `refId` identifies, and so which screen a notification opens. */
type NotificationSubject =
  | 'shift'
  | 'rota'
  | 'swap'
  | 'document'
  | 'upload'
  | 'timeOff'
  | 'timesheet'
  | 'payRun'
  | 'member';

interface NotificationKindDefinition {
  title: string;
  category: NotificationCategory;
  subject: NotificationSubject;
}

function defineKind(
  title: string,
  category: NotificationCategory,
  subject: NotificationSubject,
): NotificationKindDefinition {
  return { title, category, subject };
}

export const NOTIFICATION_KINDS = {
  rota_published: defineKind('New shifts', 'offers', 'rota'),
  shift_offered: defineKind('New shift', 'offers', 'shift'),
  shift_booked: defineKind('Shift booked', 'offers', 'shift'),
  offer_reminder: defineKind('Your answer is needed', 'offers', 'shift'),
  shift_changed: defineKind('Shift changed', 'changes', 'shift'),
  shift_cancelled: defineKind('Shift cancelled', 'changes', 'shift'),
  shift_reminder: defineKind('Shift reminder', 'reminders', 'shift'),
  shifts_opened: defineKind('Open shifts', 'openShifts', 'rota'),
  swap_posted: defineKind('Swap on the board', 'openShifts', 'swap'),
  claim_rejected: defineKind('Shift not given', 'openShifts', 'shift'),
  swap_offered: defineKind('Swap offered', 'swaps', 'swap'),
  swap_updated: defineKind('Swap update', 'swaps', 'swap'),
  document_requested: defineKind('Document needed', 'documents', 'document'),
  document_approved: defineKind('Document approved', 'documents', 'document'),
  document_rejected: defineKind('Document rejected', 'documents', 'document'),
  document_expiring: defineKind('Document expiring', 'documents', 'document'),
  document_expired: defineKind('Document expired', 'documents', 'document'),
  time_off_decided: defineKind('Time off', 'timeOff', 'timeOff'),
  timesheet_updated: defineKind('Your hours', 'pay', 'timesheet'),
  no_show_recorded: defineKind('Marked as a no-show', 'pay', 'shift'),
  pay_changed: defineKind('Pay changed', 'pay', 'member'),
  pay_run_created: defineKind('Sent to payroll', 'pay', 'payRun'),
  shift_declined: defineKind('Cover needed', 'team', 'shift'),
  shift_claimed: defineKind('Open shift', 'team', 'shift'),
  shift_swapped: defineKind('Shift swapped', 'team', 'shift'),
  booking_at_risk: defineKind('Booking at risk', 'team', 'member'),
  hours_exceeded: defineKind('Over their hours', 'team', 'member'),
  swap_pending_approval: defineKind('Swap to approve', 'team', 'swap'),
  document_submitted: defineKind('Document uploaded', 'team', 'upload'),
  time_off_requested: defineKind('Time off to approve', 'team', 'timeOff'),
  timesheet_queried: defineKind('Hours queried', 'team', 'timesheet'),
  member_removed: defineKind('Person removed', 'team', 'member'),
  member_borrowed: defineKind('Worker borrowed', 'team', 'member'),
};

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;
