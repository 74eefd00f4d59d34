import { UploadScreen } from '@/app/forms/upload';
import { DocumentDetailScreen } from '@/app/pages/document-detail';
import { DocumentsScreen } from '@/app/tabs/documents';
import { useDueDocumentCount } from '@/hooks/useDocuments';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';
import type { Destination } from '../routes';

export type DocumentsRoutes = {
  Documents: undefined;
  DocumentDetail: { documentId: string };
  Upload: { documentId: string };
  /** From the queue, a decision leads straight to the next upload. */
  ReviewUpload: { uploadId: string; origin?: 'queue' };
  Compliance: { tab?: 'documents' | 'risks'; status?: string } | undefined;
  ComplianceTypes: undefined;
  SiteRules: { locationId?: string } | undefined;
  AuditTrail: undefined;
};

function toDocumentDestination(documentId: string): Destination {
  return { name: 'DocumentDetail', params: { documentId } };
}

export const documentsArea: Area<DocumentsRoutes> = {
  tabs: {
    Documents: {
      component: DocumentsScreen,
      useBadgeCount: useDueDocumentCount,
    },
  },
  pages: {
    DocumentDetail: {
      component: DocumentDetailScreen,
      path: 'documents/:documentId',
      title: 'Document',
      access: 'member',
      railItem: 'Documents',
    },
    Upload: {
      component: UploadScreen,
      path: 'documents/:documentId/upload',
      title: 'Upload',
      access: 'member',
      railItem: 'Documents',
    },
    ReviewUpload: {
      component: getOfficeScreen('ReviewUploadScreen'),
      path: 'uploads/:uploadId',
      title: 'Review a document',
      access: 'manager',
      railItem: 'Approvals',
    },
    Compliance: {
      component: getOfficeScreen('ComplianceScreen'),
      path: 'compliance',
      title: 'Compliance',
      access: 'manager',
    },
    ComplianceTypes: {
      component: getOfficeScreen('ComplianceTypesScreen'),
      path: 'compliance-types',
      title: 'Compliance types',
      access: 'admin',
    },
    SiteRules: {
      component: getOfficeScreen('SiteRulesScreen'),
      path: 'site-rules',
      title: 'Site rules',
      access: 'manager',
    },
    AuditTrail: {
      component: getOfficeScreen('AuditTrailScreen'),
      path: 'audit',
      title: 'Audit trail',
      access: 'admin',
    },
  },
  menu: [
    {
      group: 'Team',
      title: 'Compliance',
      subtitle: 'Who is missing, expiring or expired',
      icon: 'shield',
      tone: 'success',
      destination: { name: 'Compliance' },
    },
    {
      group: 'Organisation',
      title: 'Compliance types',
      subtitle: 'The checks you ask for',
      icon: 'file-text',
      tone: 'success',
      destination: { name: 'ComplianceTypes' },
    },
    {
      group: 'Organisation',
      title: 'Site rules',
      subtitle: 'Extra documents and barred workers',
      icon: 'slash',
      tone: 'danger',
      destination: { name: 'SiteRules' },
    },
    {
      group: 'Data',
      title: 'Audit trail',
      subtitle: 'Who changed what, and why',
      icon: 'list',
      tone: 'neutral',
      destination: { name: 'AuditTrail' },
    },
  ],
  notifications: {
    document_requested: () => ({ name: 'Documents' }),
    document_approved: toDocumentDestination,
    document_rejected: toDocumentDestination,
    document_expiring: toDocumentDestination,
    document_expired: toDocumentDestination,
    document_submitted: (uploadId) => ({
      name: 'ReviewUpload',
      params: { uploadId, origin: 'queue' },
    }),
  },
};
