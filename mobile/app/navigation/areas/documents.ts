import type { Area } from '../area';

export type DocumentsRoutes = {
  Documents: undefined;
  DocumentDetail: { documentId: string };
  Upload: { documentId: string };
  ReviewUpload: { uploadId: string };
  /** `status` is a compliance status, or `risks` for the shifts at risk. */
  Compliance: { status?: string } | undefined;
  ComplianceTypes: undefined;
  SiteRules: { locationId?: string } | undefined;
  AuditTrail: undefined;
};

export const documentsArea: Area<DocumentsRoutes> = {};
