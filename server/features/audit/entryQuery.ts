import { AUDIT_TEMPLATES } from '@rotaloom/core/audit/actions';
import {
  getAuditCategory,
  type AuditCategory,
} from '@rotaloom/core/audit/categories';
import type { AuditFilter } from '@rotaloom/core/contract/audit';
import { addDays, resolveLocalTime } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import type { DB } from '../../platform/database/schema.generated';
import type { AuditRow } from './sentences';

export type AuditQuery = SelectQueryBuilder<DB, 'auditEntries', AuditRow>;

function selectName(
  table: keyof DB,
  idColumn: keyof DB['auditEntries'],
): RawBuilder<string | null> {
  return sql`(
    select ${sql.ref(table === 'members' ? 'displayName' : 'name')} from ${sql.table(table)}
    where org_id = audit_entries.org_id and id = ${sql.ref(`auditEntries.${idColumn}`)}
  )`;
}

function selectShift(defaultTimeZone: string): RawBuilder<AuditRow['shift']> {
  return sql`(
    select json_build_object(
      'start', start, 'end', "end", 'jobName', jobs.name, 'locationName', locations.name,
      'timeZone', ${selectTimeZone({ timeZone: defaultTimeZone })}
    )
    from shifts
    join jobs on jobs.org_id = shifts.org_id and jobs.id = shifts.job_id
    join locations on locations.org_id = shifts.org_id and locations.id = shifts.location_id
    where shifts.org_id = audit_entries.org_id and shifts.id = audit_entries.shift_id
  )`;
}

function matchCategory(category: AuditCategory): RawBuilder<boolean> {
  const actions = Object.keys(AUDIT_TEMPLATES).filter(
    (action) => getAuditCategory(action) === category,
  );
  return sql<boolean>`action = any (${actions})`;
}

/** The organisation's entries with their names joined. The caller checks who may read them. */
export function selectAuditEntries(
  { db, orgId, organisation: { timeZone } }: OrganisationContext,
  { category, actorId, memberId, locationId, from, to }: AuditFilter = {},
): AuditQuery {
  let query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select([
      selectName('members', 'actorId').as('actorName'),
      selectName('members', 'memberId').as('memberName'),
      selectName('members', 'otherMemberId').as('otherMemberName'),
      selectName('locations', 'locationId').as('locationName'),
      selectName('jobs', 'jobId').as('jobName'),
      selectName('complianceTypes', 'complianceTypeId').as(
        'complianceTypeName',
      ),
      selectShift(timeZone).as('shift'),
    ])
    .where('orgId', '=', orgId);
  if (category) query = query.where(matchCategory(category));
  if (actorId) query = query.where('actorId', '=', actorId);
  if (memberId)
    query = query.where((eb) => eb.or({ memberId, otherMemberId: memberId }));
  if (locationId) query = query.where('locationId', '=', locationId);
  if (from)
    query = query.where(
      'createdAt',
      '>=',
      resolveLocalTime(from, '00:00', timeZone),
    );
  if (to)
    query = query.where(
      'createdAt',
      '<',
      resolveLocalTime(addDays(to, 1), '00:00', timeZone),
    );
  return query;
}
