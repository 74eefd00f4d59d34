import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    create type member_role as enum ('admin', 'manager', 'worker');
    create type member_status as enum ('invited', 'active', 'removed');
    create type pay_unit as enum ('hour', 'shift');

    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      time_zone text not null,
      currency text not null,
      swap_needs_approval boolean not null default true,
      min_rest_hours double precision not null default 11,
      holiday_pay_percent numeric not null default 0,
      minimum_wage numeric(10, 2),
      file_retention_years integer not null default 2,
      name_retention_years integer not null default 6,
      created_at timestamptz not null,
      closed_at timestamptz
    );

    create table locations (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      address_text text not null default '',
      time_zone text,
      client_id uuid,
      archived boolean not null default false,
      primary key (org_id, id)
    );
    create index locations_by_name on locations (org_id, name, id);

    create table jobs (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      parent_id uuid,
      name text collate "und-x-icu" not null,
      code text collate "und-x-icu" not null,
      pay_rate numeric(10, 2) check (pay_rate >= 0),
      pay_unit pay_unit,
      upcoming_rate numeric(10, 2) check (upcoming_rate >= 0),
      upcoming_rate_from date,
      overtime_multiplier numeric,
      depth integer not null check (depth between 1 and 4),
      archived boolean not null default false,
      primary key (org_id, id),
      foreign key (org_id, parent_id) references jobs,
      check ((pay_rate is null) = (pay_unit is null)),
      check ((upcoming_rate is null) = (upcoming_rate_from is null))
    );
    create index jobs_by_name on jobs (org_id, name, id);
    create unique index jobs_unique_code on jobs (org_id, lower(code));

    create table members (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      user_id uuid references users on delete set null,
      role member_role not null,
      status member_status not null,
      display_name text collate "und-x-icu" not null,
      email text,
      phone text,
      payroll_id text,
      max_weekly_hours double precision,
      opted_out boolean not null default false,
      unavailable jsonb not null default '[]',
      created_at timestamptz not null,
      invitation_due boolean not null default false,
      invitation_sent_at timestamptz,
      joined_at timestamptz,
      removed_at timestamptz,
      erased_at timestamptz,
      primary key (org_id, id),
      constraint members_unique_email unique (org_id, email),
      constraint members_unique_user unique (user_id, org_id)
    );
    create index members_by_name on members (org_id, display_name, id);
    create index members_to_invite on members (org_id) where invitation_due;
    create index members_in_charge on members (org_id, role) where role <> 'worker' and status = 'active';

    create table member_jobs (
      org_id uuid not null,
      member_id uuid not null,
      job_id uuid not null,
      primary key (org_id, member_id, job_id),
      foreign key (org_id, member_id) references members on delete cascade,
      foreign key (org_id, job_id) references jobs on delete cascade
    );
    create index member_jobs_by_job on member_jobs (org_id, job_id, member_id);

    create table member_locations (
      org_id uuid not null,
      member_id uuid not null,
      location_id uuid not null,
      primary key (org_id, member_id, location_id),
      foreign key (org_id, member_id) references members on delete cascade,
      foreign key (org_id, location_id) references locations on delete cascade
    );
    create index member_locations_by_location on member_locations (org_id, location_id, member_id);
  `.execute(db);
}
