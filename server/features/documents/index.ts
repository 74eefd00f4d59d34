import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  assignDocument,
  assignDocuments,
  unassignDocument,
} from './assignment';
import {
  getDocument,
  listDocuments,
  listDocumentUploads,
} from './documentQueries';
import { processDocumentExpiry } from './expiry';
import { approveUpload, rejectUpload, revokeUpload } from './review';
import { deleteOrphanFilesHandler } from './storage';
import { createUploadRoute } from './submission';
import { downloadUploadFile, getUpload, listUploads } from './uploadQueries';

export const documentsFeature: Feature = {
  routes: [
    defineRoute(documentEndpoints.list, (context, { query }) =>
      listDocuments(context, query),
    ),
    defineRoute(documentEndpoints.get, (context, { params }) =>
      getDocument(context, params.id),
    ),
    defineRoute(documentEndpoints.assign, (context, { body }) =>
      assignDocument(context, body),
    ),
    defineRoute(documentEndpoints.assignMany, (context, { body }) =>
      assignDocuments(context, body),
    ),
    defineRoute(documentEndpoints.unassign, (context, { params }) =>
      unassignDocument(context, params.id),
    ),
    createUploadRoute,
    defineRoute(uploadEndpoints.listForDocument, (context, { params, query }) =>
      listDocumentUploads(context, params.id, query.cursor),
    ),
    defineRoute(uploadEndpoints.list, (context, { query }) =>
      listUploads(context, query),
    ),
    defineRoute(uploadEndpoints.get, (context, { params }) =>
      getUpload(context, params.id),
    ),
    defineRoute(uploadEndpoints.downloadFile, (context, { params }) =>
      downloadUploadFile(context, params.id),
    ),
    defineRoute(uploadEndpoints.approve, (context, { params, body }) =>
      approveUpload(context, params.id, body.expiresOn),
    ),
    defineRoute(uploadEndpoints.reject, (context, { params, body }) =>
      rejectUpload(context, params.id, body.reason),
    ),
    defineRoute(uploadEndpoints.revoke, (context, { params, body }) =>
      revokeUpload(context, params.id, body.reason),
    ),
  ],
  taskHandlers: [deleteOrphanFilesHandler],
  runNightlyStep: (services) =>
    runInEveryOrganisation(services, ['documents'], processDocumentExpiry),
};
