export const COVER_AUDIT_TEMPLATES = {};
