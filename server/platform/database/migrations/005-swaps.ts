import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type swap_status as enum
      ('open', 'pending_target', 'pending_manager', 'approved', 'rejected', 'cancelled', 'expired');
    create type claim_status as enum ('pending', 'approved', 'rejected', 'withdrawn');

    -- location_id repeats the offered shift's. expires_at is the earlier start of the offered
    -- and the return shift; it cannot go stale, because moving a shift cancels its live swaps.
    create table swaps (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      assignment_id uuid not null,
      return_assignment_id uuid,
      location_id uuid not null,
      from_member_id uuid not null,
      to_member_id uuid,
      posted_to_board boolean not null default false,
      status swap_status not null,
      reason text,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, assignment_id) references assignments on delete cascade,
      foreign key (org_id, return_assignment_id) references assignments on delete cascade,
      foreign key (org_id, from_member_id) references members on delete cascade,
      foreign key (org_id, to_member_id) references members on delete cascade,
      check (to_member_id <> from_member_id)
    );
    create unique index swaps_one_live_per_assignment on swaps (org_id, assignment_id)
      where status in ('open', 'pending_target', 'pending_manager');
    create index swaps_live_by_location on swaps (org_id, location_id, expires_at)
      where status in ('open', 'pending_target', 'pending_manager');
    create index swaps_live_by_expiry on swaps (org_id, expires_at, id)
      where status in ('open', 'pending_target', 'pending_manager');
    create index swaps_by_assignment on swaps (org_id, assignment_id);
    create index swaps_by_return_assignment on swaps (org_id, return_assignment_id);
    create index swaps_by_from_member on swaps (org_id, from_member_id);
    create index swaps_by_to_member on swaps (org_id, to_member_id);

    -- A request for a shift whose manager picks. job_id, start and "end" are the shift's
    -- at the time of the request, so that an edit invalidates it.
    create table claims (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      shift_id uuid not null,
      member_id uuid not null,
      job_id uuid not null,
      start timestamptz not null,
      "end" timestamptz not null,
      status claim_status not null default 'pending',
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, shift_id) references shifts on delete cascade,
      foreign key (org_id, member_id) references members on delete cascade
    );
    create unique index claims_one_pending_per_member on claims (org_id, shift_id, member_id)
      where status = 'pending';
    create index claims_by_shift on claims (org_id, shift_id);
    create index claims_by_member on claims (org_id, member_id);

    -- An open shift is announced once, and once more after each later dropout.
    create table open_shift_announcements (
      org_id uuid not null,
      shift_id uuid not null,
      dropout_count integer not null,
      primary key (org_id, shift_id, dropout_count),
      foreign key (org_id, shift_id) references shifts on delete cascade
    );
    create index shifts_open_by_location on shifts (org_id, location_id, "end")
      where open <> 'no' and not cancelled;
  `.execute(db);
}
