export const TRANSFER_AUDIT_TEMPLATES = {};
