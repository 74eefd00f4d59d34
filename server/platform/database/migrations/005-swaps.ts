import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type swap_status as enum
      ('open', 'pending_target', 'pending_manager', 'approved', 'rejected', 'cancelled', 'expired');

    create table swaps (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      assignment_id uuid not null,
      return_assignment_id uuid,
      from_member_id uuid not null,
      to_member_id uuid,
      status swap_status not null,
      reason text,
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, assignment_id) references assignments on delete cascade,
      foreign key (org_id, return_assignment_id) references assignments on delete cascade,
      foreign key (org_id, from_member_id) references members on delete cascade,
      foreign key (org_id, to_member_id) references members on delete cascade
    );
    create unique index swaps_one_live_per_assignment on swaps (org_id, assignment_id)
      where status in ('open', 'pending_target', 'pending_manager');
  `.execute(db);
}
