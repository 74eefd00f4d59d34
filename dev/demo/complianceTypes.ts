import { getRequired } from '@rotaloom/core/collections';
import {
  complianceTypeEndpoints,
  type ComplianceTypeFields,
} from '@rotaloom/core/contract/complianceTypes';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import type { DemoAgency } from './context';

const TYPES: (ComplianceTypeFields & { issuer: string })[] = [
  {
    name: 'Right to work',
    cannotBeOverridden: true,
    issuer: 'Avon Identity Checks',
  },
  {
    name: 'Enhanced DBS',
    expiryRequired: true,
    warnDays: 60,
    cannotBeOverridden: true,
    issuer: 'Avon Identity Checks',
  },
  {
    name: 'Nursing registration',
    expiryRequired: true,
    cannotBeOverridden: true,
    issuer: 'Avon Identity Checks',
  },
  {
    name: 'Moving and handling',
    expiryRequired: true,
    issuer: 'Severn Care Training',
  },
  { name: 'First aid', expiryRequired: true, issuer: 'Severn Care Training' },
  {
    name: 'Food hygiene',
    expiryRequired: true,
    issuer: 'Mendip Catering College',
  },
];

const TYPE_NAMES_BY_JOB_NAME = {
  Care: ['Right to work', 'Enhanced DBS', 'Moving and handling'],
  Nursing: ['Right to work', 'Enhanced DBS', 'Nursing registration'],
  Facilities: ['Right to work'],
  Cook: ['Food hygiene'],
};

export const ISSUERS_BY_TYPE_NAME = new Map(
  TYPES.map(({ name, issuer }) => [name, issuer]),
);

/** No job requires First aid, so it can expire without blocking the demo's rotas. */
export async function seedComplianceTypes(agency: DemoAgency): Promise<void> {
  const { client } = agency.admin;
  const typeIdsByName = new Map<string, string>();
  for (const { issuer, ...body } of TYPES) {
    const { id } = await client.call(complianceTypeEndpoints.create, { body });
    typeIdsByName.set(body.name, id);
  }
  const getTypeId = (name: string): string => getRequired(typeIdsByName, name);

  for (const [jobName, typeNames] of Object.entries(TYPE_NAMES_BY_JOB_NAME)) {
    await client.call(jobEndpoints.update, {
      params: { id: getRequired(agency.jobIdsByName, jobName) },
      body: { requiredComplianceTypeIds: typeNames.map(getTypeId) },
    });
  }
  await client.call(siteRuleEndpoints.update, {
    params: { id: getRequired(agency.locationIdsByName, 'Northgate Hospital') },
    body: { requiredComplianceTypeIds: [getTypeId('Enhanced DBS')] },
  });

  const firstAiders = agency.workers.filter((_, index) => index % 4 === 0);
  await client.call(documentEndpoints.assignMany, {
    body: {
      typeId: getTypeId('First aid'),
      memberIds: firstAiders.map((worker) => worker.id),
    },
  });
  await client.call(documentEndpoints.assign, {
    body: { typeId: getTypeId('Food hygiene'), memberId: agency.worker.id },
  });
}
