export const AUTO_FILL_AUDIT_TEMPLATES = {};
