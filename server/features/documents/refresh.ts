import { sql } from 'kysely';
import {
  getOrganisationDate,
  type OrganisationContext,
} from '../../platform/actions/context';

/** Recomputes the columns of `documents` that derive from `uploads`. Call it after every change to an upload. */
export async function refreshDocuments(
  context: OrganisationContext,
  documentIds: readonly string[],
): Promise<void> {
  const { db, orgId } = context;
  await sql`
    update documents set
      current_upload_id = newest.id,
      covering_upload_id = covering.id,
      covered_until = covering.expires_on,
      status = (case
        when newest.id is null then 'missing'
        when newest.status = 'submitted' then 'submitted'
        when newest.status <> 'approved' then 'rejected'
        when newest.expires_on < ${getOrganisationDate(context)} then 'expired'
        else 'approved'
      end)::document_status
    from unnest(${documentIds}::uuid[]) as changed (id)
    left join (
      select distinct on (document_id) document_id, id, status, expires_on from uploads
      where org_id = ${orgId} and document_id = any(${documentIds}::uuid[])
      order by document_id, sequence desc
    ) newest on newest.document_id = changed.id
    left join (
      select distinct on (document_id) document_id, id, expires_on from uploads
      where org_id = ${orgId} and document_id = any(${documentIds}::uuid[]) and status = 'approved'
      order by document_id, expires_on desc nulls first, sequence desc
    ) covering on covering.document_id = changed.id
    where documents.org_id = ${orgId} and documents.id = changed.id
  `.execute(db);
}
