import {
  DEFAULT_WARN_DAYS,
  MAX_COMPLIANCE_TYPES,
  type ComplianceType,
  type ComplianceTypeFields,
} from '@rotaloom/core/contract/complianceTypes';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { lockRecord } from '../../platform/actions/records';
import { isConstraintViolation } from '../../platform/database/constraints';
import { acquireNamedLock } from '../../platform/database/locks';
import { countRows } from '../../platform/database/pagination';
import { ConflictError } from '../../platform/errors';
import { setRequiringJobs } from '../jobs/requiredTypes';
import { getComplianceType } from './queries';

function rethrowDuplicateName(error: unknown): never {
  if (!isConstraintViolation(error, 'compliance_types_unique_name'))
    throw error;
  const message = 'You already have a type with this name.';
  throw new ConflictError('type_name_taken', message, {
    errors: { name: message },
  });
}

async function lockComplianceType(
  context: MemberContext,
  typeId: string,
): Promise<ComplianceType> {
  await lockRecord(context, 'complianceTypes', typeId);
  return getComplianceType(context, typeId);
}

export async function createComplianceType(
  context: MemberContext,
  {
    warnDays = DEFAULT_WARN_DAYS,
    jobIds = [],
    ...fields
  }: ComplianceTypeFields & { id?: string },
): Promise<ComplianceType> {
  const { db, orgId } = context;
  // Serialises the count. It comes before the structure lock.
  await acquireNamedLock(db, `compliance_types:${orgId}`);
  const typeCount = await countRows(
    db,
    db.selectFrom('complianceTypes').select('id').where('orgId', '=', orgId),
  );
  if (typeCount >= MAX_COMPLIANCE_TYPES) {
    throw new ConflictError(
      'too_many_types',
      `An organisation can have at most ${MAX_COMPLIANCE_TYPES} compliance types.`,
    );
  }
  const type = await db
    .insertInto('complianceTypes')
    .values({ ...fields, warnDays, orgId })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateName);
  context.recordAudit({
    action: 'compliance_type.created',
    complianceTypeId: type.id,
    details: { name: type.name },
  });
  if (jobIds.length > 0) await setRequiringJobs(context, type.id, jobIds);
  return { ...type, jobIds, locationCount: 0 };
}

function describeSettings(type: ComplianceType): string[] {
  return [
    `named ${type.name}`,
    type.expiryRequired ? 'needs an expiry date' : 'needs no expiry date',
    `warns ${describeCount(type.warnDays, 'day')} before expiry`,
    type.cannotBeOverridden ? 'cannot be overridden' : 'can be overridden',
  ];
}

export async function updateComplianceType(
  context: MemberContext,
  typeId: string,
  { jobIds, ...fields }: Partial<ComplianceTypeFields>,
): Promise<ComplianceType> {
  if (jobIds) await setRequiringJobs(context, typeId, jobIds);
  const previousType = await lockComplianceType(context, typeId);
  const type = { ...previousType, ...fields };
  const previousSettings = describeSettings(previousType);
  const changes = describeSettings(type).filter(
    (setting) => !previousSettings.includes(setting),
  );
  if (changes.length === 0) return type;

  await context.db
    .updateTable('complianceTypes')
    .set(fields)
    .where('orgId', '=', context.orgId)
    .where('id', '=', typeId)
    .execute()
    .catch(rethrowDuplicateName);
  context.recordAudit({
    action: 'compliance_type.updated',
    complianceTypeId: typeId,
    details: { name: previousType.name, changes },
  });
  return type;
}

export async function deleteComplianceType(
  context: MemberContext,
  typeId: string,
): Promise<ComplianceType> {
  const { db, orgId } = context;
  const type = await lockComplianceType(context, typeId);
  const documents = await db
    .selectFrom('documents')
    .select(['memberId', 'currentUploadId'])
    .where('orgId', '=', orgId)
    .where('typeId', '=', typeId)
    .forUpdate()
    .execute();
  if (documents.some((document) => document.currentUploadId !== null)) {
    throw new ConflictError(
      'type_in_use',
      `People have uploaded ${type.name}, so it stays as evidence. To stop asking for it, take it off its jobs and locations.`,
    );
  }
  await db
    .deleteFrom('complianceTypes')
    .where('orgId', '=', orgId)
    .where('id', '=', typeId)
    .execute();
  context.recordAudit({
    action: 'compliance_type.deleted',
    complianceTypeId: typeId,
    details: { name: type.name },
  });
  context.announceChange({
    memberIds: documents.map((document) => document.memberId),
  });
  return type;
}
