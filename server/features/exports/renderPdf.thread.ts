import { serveThread } from '../../platform/threads';
import {
  renderComplianceSheet,
  type ComplianceSheet,
} from './pdf/complianceLayout';
import { renderWallRota, type WallRota } from './pdf/rotaLayout';

export type PdfRequest =
  | ({ kind: 'wallRota' } & WallRota)
  | ({ kind: 'complianceSheet' } & ComplianceSheet);

await serveThread((request: PdfRequest) =>
  request.kind === 'wallRota'
    ? renderWallRota(request)
    : renderComplianceSheet(request),
);
