import type { PlainDate } from './time';

export const DOCUMENT_STATUSES = [
  'missing',
  'submitted',
  'approved',
  'rejected',
  'expired',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const UPLOAD_STATUSES = [
  'submitted',
  'approved',
  'rejected',
  'superseded',
  'revoked',
] as const;
export type UploadStatus = (typeof UPLOAD_STATUSES)[number];

/**
 * Whether a document covers its owner today, worst first. A document's own status follows
 * its newest upload instead, so a rejected renewal can still be `compliant`.
 */
export const COMPLIANCE_STATUSES = [
  'expired',
  'missing',
  'pending',
  'expiring',
  'compliant',
] as const;
export type ComplianceStatus = (typeof COMPLIANCE_STATUSES)[number];

/** The statuses that call for a new upload. */
export const ACTIONABLE_COMPLIANCE_STATUSES: readonly ComplianceStatus[] = [
  'expired',
  'missing',
  'expiring',
];

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const FILE_EXTENSIONS_BY_MIME: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};
export const UPLOAD_MIME_TYPES = Object.keys(FILE_EXTENSIONS_BY_MIME);

export const FILE_ERROR_MESSAGES = {
  file_empty: 'This file is empty. Choose another one.',
  file_too_large: 'This file is too large. The limit is 10 MB.',
  unsupported_file_type:
    'This file is not a PDF, JPEG or PNG. Choose one of those types.',
};
export type FileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

export function findFileError(file: {
  mime: string | undefined;
  sizeBytes: number;
}): FileErrorCode | null {
  if (file.sizeBytes === 0) return 'file_empty';
  if (file.sizeBytes > MAX_UPLOAD_BYTES) return 'file_too_large';
  if (!UPLOAD_MIME_TYPES.includes(file.mime ?? ''))
    return 'unsupported_file_type';
  return null;
}

/** A document is valid through its `expiresOn`, so today is not in the past. */
export function findExpiryError(
  expiresOn: PlainDate | null,
  { expiryRequired }: { expiryRequired: boolean },
  today: PlainDate,
): string | null {
  if (expiresOn === null)
    return expiryRequired
      ? 'Enter the expiry date shown on the document'
      : null;
  return expiresOn < today
    ? 'This date has passed. The document must still be in date'
    : null;
}

/** Whether the next step is the owner's. */
export function isUploadDue(document: {
  required: boolean;
  status: DocumentStatus;
  complianceStatus: ComplianceStatus;
}): boolean {
  return (
    document.required &&
    document.status !== 'submitted' &&
    ACTIONABLE_COMPLIANCE_STATUSES.includes(document.complianceStatus)
  );
}
