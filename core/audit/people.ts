export const PEOPLE_AUDIT_TEMPLATES = {};
