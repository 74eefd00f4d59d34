import { getLocalDate } from '@rotaloom/core/rules/time';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import type { Download } from '../../platform/http/route';
import { resolveThreadUrl, runThread } from '../../platform/threads';
import { getManagedRota } from '../booking/rotaSummaries';
import { selectDocumentSummaries } from '../compliance/documentQuery';
import { assertManagesOwner, getOwner } from '../documents/access';
import { selectApprovals } from './documentChecks';
import { toSlug } from './fileNames';
import type { PdfRequest } from './renderPdf.thread';
import { selectStaffedShifts } from './staffedShifts';

async function renderPdf(
  baseName: string,
  request: PdfRequest,
): Promise<Download> {
  const bytes = await runThread<PdfRequest, Uint8Array>(
    resolveThreadUrl('renderPdf', import.meta.url),
    request,
  );
  return {
    fileName: `${baseName}.pdf`,
    contentType: 'application/pdf',
    body: Buffer.from(bytes),
  };
}

export async function exportWallRota(
  context: MemberContext,
  rotaId: string,
): Promise<Download> {
  const { locationName, weekStart, status, timeZone } = await getManagedRota(
    context,
    rotaId,
  );
  return renderPdf(`rota-${toSlug(locationName)}-${weekStart}`, {
    kind: 'wallRota',
    organisationName: context.organisation.name,
    locationName,
    weekStart,
    isDraft: status === 'draft',
    printedOn: getLocalDate(context.now, timeZone),
    shifts: await selectStaffedShifts(context)
      .where('shifts.rotaId', '=', rotaId)
      .execute(),
  });
}

export async function exportComplianceSheet(
  context: MemberContext,
  memberId: string,
): Promise<Download> {
  const member = await getOwner(context, memberId);
  assertManagesOwner(context, member);
  const checks = await selectApprovals(selectDocumentSummaries(context))
    .where('documents.memberId', '=', memberId)
    .where((eb) =>
      eb.or([
        eb('documents.required', '=', true),
        eb('documents.coveringUploadId', 'is not', null),
      ]),
    )
    .orderBy('complianceTypes.name')
    .execute();
  return renderPdf(`compliance-${toSlug(member.displayName)}`, {
    kind: 'complianceSheet',
    organisationName: context.organisation.name,
    timeZone: context.organisation.timeZone,
    memberName: member.displayName,
    printedOn: getOrganisationDate(context),
    checks,
  });
}
