import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  addMilliseconds,
  HOUR_MS,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { createAgency, type Agency, type TestMember } from '../support/agency';
import { grantDocument, requireComplianceType } from '../support/documents';
import { createShift } from '../support/scheduling';
import type { TestServer } from '../support/testServer';

// London is on UTC in January, so an instant's first ten characters are its local date.
// The shifts run from Saturday to Monday, so that some cross into the next week.
export const SHIFT_DATES = ['2027-01-09', '2027-01-10', '2027-01-11'];
export const SECOND_WEEK_START = '2027-01-11';
export const EXPIRY_DATES = [
  '2027-01-06',
  '2027-01-09',
  '2027-01-10',
  '2028-01-01',
  '2029-01-01',
  '2030-01-01',
  '2031-01-01',
];
export const START_HOURS = [6, 10, 14, 20];
const WORKER_COUNT = 12;

/** What the server has acknowledged. The invariants use this, not the server's own eligibility rule. */
export interface Facts {
  approvedUploads: {
    id: string;
    memberId: string;
    typeId: string;
    expiresOn: PlainDate;
    isRevoked: boolean;
  }[];
  overriddenAssignmentIds: Set<string>;
  approvedTimeOff: { memberId: string; date: PlainDate }[];
  /** Every cap that was set, in order. Null removes the cap. */
  capChanges: { memberId: string; maxWeeklyHours: number | null }[];
  removedMemberIds: Set<string>;
}

export interface Model {
  server: TestServer;
  agency: Agency;
  workers: TestMember[];
  locationIds: string[];
  childJobId: string;
  /** No worker has it. It requires what the agency's job does, so a move keeps the child's requirements. */
  otherRootJobId: string;
  /** The initial shifts, without their copies. */
  shiftIds: string[];
  documentIds: string[];
  typeIdsByJobId: Map<string, string[]>;
  overridableTypeId: string;
  facts: Facts;
}

export function createInterval(
  date: PlainDate,
  startHour: number,
  hourCount = 8,
): Interval {
  const start = addMilliseconds(`${date}T00:00:00.000Z`, startHour * HOUR_MS);
  return { start, end: addMilliseconds(start, hourCount * HOUR_MS) };
}

/** Two locations with overlapping shifts, and a job whose child requires one more type. */
export async function createModel(
  server: TestServer,
  swapNeedsApproval: boolean,
): Promise<Model> {
  const agency = await createAgency(server);
  const { admin } = agency;
  await admin.patch('/organisation', { swapNeedsApproval });
  const secondLocation = await admin.call(locationEndpoints.create, {
    body: { name: 'Oak Lodge' },
  });
  const childJob = await admin.call(jobEndpoints.create, {
    body: { name: 'Senior carer', code: 'SENIOR', parentId: agency.jobId },
  });
  const rightToWork = await requireComplianceType(server, agency, {
    name: 'Right to work',
    cannotBeOverridden: true,
  });
  const firstAid = await requireComplianceType(server, agency, {
    jobId: childJob.id,
  });
  const otherRootJob = await admin.call(jobEndpoints.create, {
    body: {
      name: 'Nurse',
      code: 'NURSE',
      payRate: '20.00',
      payUnit: 'hour',
      requiredComplianceTypeIds: [rightToWork.id],
    },
  });
  const locationIds = [agency.locationId, secondLocation.id];

  const model: Model = {
    server,
    agency,
    workers: [],
    locationIds,
    childJobId: childJob.id,
    otherRootJobId: otherRootJob.id,
    shiftIds: [],
    documentIds: [],
    typeIdsByJobId: new Map([
      [agency.jobId, [rightToWork.id]],
      [childJob.id, [rightToWork.id, firstAid.id]],
    ]),
    overridableTypeId: firstAid.id,
    facts: {
      approvedUploads: [],
      overriddenAssignmentIds: new Set(),
      approvedTimeOff: [],
      capChanges: [],
      removedMemberIds: new Set(),
    },
  };

  while (model.workers.length < WORKER_COUNT) {
    const worker = await agency.addMember({ locationIds });
    model.workers.push(worker);
    for (const { id, memberId, typeId } of (
      await worker.call(documentEndpoints.list)
    ).items) {
      const expiresOn =
        EXPIRY_DATES[model.documentIds.length % EXPIRY_DATES.length]!;
      const { uploadId } = await grantDocument(server, agency, {
        memberId,
        typeId,
        expiresOn,
      });
      model.documentIds.push(id);
      model.facts.approvedUploads.push({
        id: uploadId,
        memberId,
        typeId,
        expiresOn,
        isRevoked: false,
      });
    }
  }

  for (const date of SHIFT_DATES) {
    for (const [index, startHour] of START_HOURS.entries()) {
      const shift = await createShift(agency, {
        ...createInterval(date, startHour),
        locationId: locationIds[index % 2],
        jobId: index < 2 ? agency.jobId : childJob.id,
        headcount: 2,
        open: index % 2 === 0 ? 'manager_picks' : 'first_come',
      });
      model.shiftIds.push(shift.id);
    }
  }
  return model;
}
