export const PAY_AUDIT_TEMPLATES = {};
