export const AUTO_FILL_AUDIT_TEMPLATES = {
  'auto_fill.started': '{actor} ran auto-fill for {locations}, week of {week}',
  'auto_fill.applied':
    '{actor} filled {assignments} with auto-fill, week of {week}',
  'auto_fill.undone':
    '{actor} undid auto-fill for {assignments}, week of {week}',
};
