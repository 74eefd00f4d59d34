import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type time_off_kind as enum ('holiday', 'sick', 'other');
    create type time_off_status as enum ('pending', 'approved', 'rejected', 'cancelled');
    create type auto_fill_status as enum ('running', 'ready', 'applied', 'failed', 'cancelled', 'undone');

    -- note is the requester's, and reason says why it was rejected.
    create table time_off (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      member_id uuid not null,
      kind time_off_kind not null,
      status time_off_status not null default 'pending',
      "from" date not null,
      "to" date not null,
      note text,
      reason text,
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, member_id) references members on delete cascade,
      check ("to" >= "from")
    );
    create index time_off_by_member on time_off (org_id, member_id, "to");
    create index time_off_by_status on time_off (org_id, status, "from", id);

    -- heartbeat_at is null while no server is working on the run.
    create table auto_fills (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      creator_id uuid not null,
      week_start date not null,
      location_ids uuid[] not null,
      status auto_fill_status not null default 'running',
      progress double precision not null default 0,
      attempt_count integer not null default 0,
      heartbeat_at timestamptz,
      assignment_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, creator_id) references members on delete cascade
    );
    create index auto_fills_by_week on auto_fills (org_id, week_start, created_at, id);
    create index auto_fills_running on auto_fills (org_id, creator_id) where status = 'running';

    -- Each shift as the run saw it. shift_id has no foreign key, so that a proposal
    -- outlives a deleted shift and is reported as stale.
    create table auto_fill_shifts (
      org_id uuid not null,
      auto_fill_id uuid not null,
      shift_id uuid not null,
      sequence integer not null,
      job_id uuid not null,
      job_name text not null,
      location_name text not null,
      time_zone text not null,
      date date not null,
      start timestamptz not null,
      "end" timestamptz not null,
      paid_minutes integer not null,
      headcount integer not null,
      assigned_count integer not null,
      unfilled_count integer not null,
      explanation text,
      suggestion text,
      primary key (org_id, auto_fill_id, shift_id),
      foreign key (org_id, auto_fill_id) references auto_fills on delete cascade
    );
    create index auto_fill_shifts_unfilled on auto_fill_shifts (org_id, auto_fill_id, sequence)
      where unfilled_count > 0;

    create table auto_fill_proposals (
      org_id uuid not null,
      auto_fill_id uuid not null,
      sequence integer not null,
      shift_id uuid not null,
      member_id uuid not null,
      dropped boolean not null default false,
      primary key (org_id, auto_fill_id, sequence),
      foreign key (org_id, auto_fill_id) references auto_fills on delete cascade
    );

    -- What the proposals that are not dropped add to each member's week.
    create table auto_fill_workloads (
      org_id uuid not null,
      auto_fill_id uuid not null,
      member_id uuid not null,
      proposal_count integer not null,
      existing_minutes integer not null,
      proposed_minutes integer not null,
      overtime_minutes integer not null,
      cost numeric not null,
      overtime_cost numeric not null,
      primary key (org_id, auto_fill_id, member_id),
      foreign key (org_id, auto_fill_id) references auto_fills on delete cascade
    );
  `.execute(db);
}
