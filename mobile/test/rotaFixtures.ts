import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import {
  locationEndpoints,
  type Location,
} from '@rotaloom/core/contract/locations';
import { rotaEndpoints, type RotaDetail } from '@rotaloom/core/contract/rotas';
import {
  shiftEndpoints,
  type Candidate,
  type ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import {
  templateEndpoints,
  type Template,
} from '@rotaloom/core/contract/templates';
import { getWeekStart } from '@rotaloom/core/rules/time';
import { createPage, FakeApiClient } from './fakeApiClient';
import { buildAssignment, buildShift, TEST_PAY } from './shiftFixtures';

const { orgId, timeZone } = buildShift();

const location: Location = {
  id: '00000000-0000-4000-8000-000000000010',
  orgId,
  name: 'Elm House',
  addressText: '',
  timeZone: null,
  effectiveTimeZone: timeZone,
  archived: false,
  clientId: null,
  clientName: null,
  activeWorkerCount: 3,
};

const job: Job = {
  id: '00000000-0000-4000-8000-000000000011',
  orgId,
  parentId: null,
  name: 'Carer',
  code: 'CARER',
  depth: 1,
  archived: false,
  requiredComplianceTypeIds: [],
  payRate: '12.00',
  payUnit: 'hour',
  upcomingRate: null,
  upcomingRateFrom: null,
  overtimeMultiplier: null,
  effectiveRate: '12.00',
  effectiveUnit: 'hour',
  rateSource: null,
};

/** Tomorrow night, for two people. Ann Reid has a draft, and lacks First aid. */
export const TEST_SHIFT: ManagedShiftDetail = {
  ...buildShift(),
  ...TEST_PAY,
  jobId: job.id,
  locationId: location.id,
  addressText: '',
  colleagues: [],
  assignment: null,
  rotaStatus: 'draft',
  version: 1,
  jobRate: { amount: '12.00', unit: 'hour' },
  cost: '192.00',
  charge: null,
  margin: null,
  assignments: [
    {
      ...buildAssignment('draft'),
      displayName: 'Ann Reid',
      overrideReason: null,
      atRiskTypeNames: ['First aid'],
      unqualifiedReason: null,
      phone: '07700 900123',
      clockedInAt: null,
      clockedOutAt: null,
    },
  ],
};

export const TEST_ROTA: RotaDetail = {
  id: TEST_SHIFT.rotaId,
  orgId,
  locationId: location.id,
  locationName: location.name,
  timeZone,
  weekStart: getWeekStart(TEST_SHIFT.date),
  status: 'draft',
  publishedAt: null,
  cost: '192.00',
  overtimeEstimate: '30.00',
  charge: null,
  margin: null,
  shifts: [TEST_SHIFT],
};

const slot = {
  start: '07:00',
  end: '15:00',
  jobId: job.id,
  headcount: 2,
  breakMinutes: 0,
};

export const TEST_TEMPLATE: Template = {
  id: 'template',
  orgId,
  locationId: location.id,
  locationName: location.name,
  name: 'Standard week',
  slots: [
    { ...slot, weekday: 1 },
    { ...slot, weekday: 3 },
  ],
};

const nonCompliantCandidate: Candidate = {
  memberId: 'bo',
  displayName: 'Bo Costa',
  eligible: false,
  reasons: ['compliance'],
  warnings: [],
  explanations: ['No approved First aid'],
  weekHours: 0,
  causesOvertime: false,
  canOverride: true,
  canBorrow: false,
  phone: null,
};

export function createRotaApi(): FakeApiClient {
  return new FakeApiClient()
    .stubResponse(locationEndpoints.list, createPage([location]))
    .stubResponse(jobEndpoints.getTree, { jobs: [job] })
    .stubResponse(rotaEndpoints.list, createPage([TEST_ROTA]))
    .stubResponse(rotaEndpoints.get, TEST_ROTA)
    .stubResponse(shiftEndpoints.get, TEST_SHIFT)
    .stubResponse(
      shiftEndpoints.listCandidates,
      createPage([nonCompliantCandidate]),
    )
    .stubResponse(templateEndpoints.list, createPage([TEST_TEMPLATE]))
    .stubResponse(templateEndpoints.get, TEST_TEMPLATE);
}
