import { exportEndpoints } from '@rotaloom/core/contract/exports';
import { assertManagesLocations } from '../../platform/actions/authorisation';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import { assertRecordsExist } from '../../platform/actions/records';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { createSpreadsheetDownload } from '../../platform/spreadsheet/download';
import { assertScopeAccess } from '../compliance/overview';
import { exportOrganisation } from './archive/organisationArchive';
import { exportPersonalData } from './archive/personalArchive';
import { createAuditTable } from './datasets/audit';
import { createComplianceTable } from './datasets/compliance';
import { createMemberTable } from './datasets/members';
import { createShiftTable } from './datasets/shifts';
import { createJobTable, createLocationTable } from './datasets/structure';
import { exportComplianceSheet, exportWallRota } from './pdfDownloads';

function toDatedName(context: MemberContext, name: string): string {
  return `${name}-${getOrganisationDate(context)}`;
}

export const exportsFeature: Feature = {
  routes: [
    defineRoute(exportEndpoints.members, async (context, { query }) =>
      createSpreadsheetDownload(
        context,
        toDatedName(context, 'people'),
        query.format,
        await createMemberTable(context),
      ),
    ),
    defineRoute(exportEndpoints.locations, async (context, { query }) =>
      createSpreadsheetDownload(
        context,
        toDatedName(context, 'locations'),
        query.format,
        createLocationTable(context),
      ),
    ),
    defineRoute(exportEndpoints.jobs, async (context, { query }) =>
      createSpreadsheetDownload(
        context,
        toDatedName(context, 'jobs'),
        query.format,
        await createJobTable(context),
      ),
    ),
    defineRoute(exportEndpoints.shifts, async (context, { query }) => {
      if (query.locationId)
        await assertManagesLocations(context, [query.locationId]);
      return createSpreadsheetDownload(
        context,
        `shifts-${query.from}-to-${query.to}`,
        query.format,
        await createShiftTable(context, query),
      );
    }),
    defineRoute(exportEndpoints.compliance, async (context, { query }) => {
      await assertScopeAccess(context, query);
      return createSpreadsheetDownload(
        context,
        toDatedName(context, 'compliance'),
        query.format,
        createComplianceTable(context, query),
      );
    }),
    defineRoute(exportEndpoints.audit, async (context, { query }) => {
      await assertRecordsExist(
        context,
        'members',
        [query.actorId, query.memberId].filter((id) => id !== undefined),
      );
      if (query.locationId)
        await assertManagesLocations(context, [query.locationId]);
      return createSpreadsheetDownload(
        context,
        toDatedName(context, 'audit-trail'),
        query.format,
        createAuditTable(context, query),
      );
    }),
    defineRoute(exportEndpoints.rotaPdf, (context, { params }) =>
      exportWallRota(context, params.id),
    ),
    defineRoute(exportEndpoints.complianceSheet, (context, { params }) =>
      exportComplianceSheet(context, params.id),
    ),
    defineRoute(exportEndpoints.organisation, exportOrganisation),
    defineRoute(exportEndpoints.personalData, exportPersonalData),
  ],
};
