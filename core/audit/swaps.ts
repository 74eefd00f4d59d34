/** In a swap's entries {member} is the initiator and {otherMember} the target. */
export const SWAPS_AUDIT_TEMPLATES = {
  'swap.posted': '{member} posted {shift} to the board',
  'swap.offered': '{member} offered {shift} to {otherMember}',
  'swap.accepted': '{otherMember} agreed to take {shift} from {member}',
  'swap.trade_proposed':
    '{otherMember} proposed a trade with {member} that includes {shift}',
  'swap.trade_accepted':
    '{member} agreed to a trade with {otherMember} that includes {shift}',
  'swap.approved':
    '{actor} approved the swap of {shift} between {member} and {otherMember}',
  'swap.completed':
    'The swap of {shift} between {member} and {otherMember} went ahead, with no approval needed',
  'swap.rejected':
    '{actor} turned down the swap of {shift} between {member} and {otherMember}',
  'swap.withdrawn': '{member} cancelled their swap of {shift}',
  'swap.party_removed':
    'The swap of {shift} was cancelled, as someone in it left',
  'swap.expired': 'The swap of {shift} that {member} asked for expired',
  'shift.opened_first_come': '{actor} posted {shift} to the board, first come',
  'shift.opened_manager_picks':
    '{actor} posted {shift} to the board, for requests',
  'shift.closed': '{actor} took {shift} off the board',
  'claim.booked': '{member} took {shift} from the board',
  'claim.requested': '{member} asked for {shift}',
  'claim.withdrawn': 'The request of {member} for {shift} was withdrawn',
  'claim.approved': '{actor} gave {shift} to {member}, who had asked for it',
  'claim.rejected': '{actor} turned down the request of {member} for {shift}',
  'claim.invalidated':
    'The request of {member} for {shift} ended, as the shift was filled, changed or closed',
};
