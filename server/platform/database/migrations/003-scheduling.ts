import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gist;

    create type rota_status as enum ('draft', 'published');
    create type open_mode as enum ('no', 'first_come', 'manager_picks');
    create type assignment_status as enum
      ('draft', 'offered', 'accepted', 'declined', 'swapped_out', 'cancelled');
    create type unqualified_reason as enum ('job', 'location');

    create table rotas (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      location_id uuid not null,
      week_start date not null check (extract(isodow from week_start) = 1),
      status rota_status not null default 'draft',
      published_at timestamptz,
      primary key (org_id, id),
      foreign key (org_id, location_id) references locations on delete cascade,
      constraint rotas_unique_week unique (org_id, week_start, location_id)
    );
    create index rotas_by_location on rotas (org_id, location_id, week_start);

    -- location_id and week_start repeat the rota's, which never change.
    -- date is the local date of start at the location.
    create table shifts (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      rota_id uuid not null,
      location_id uuid not null,
      week_start date not null,
      job_id uuid not null,
      date date not null,
      start timestamptz not null,
      "end" timestamptz not null,
      break_minutes integer not null default 0,
      headcount integer not null check (headcount between 1 and 50),
      notes text,
      open open_mode not null default 'no',
      cancelled boolean not null default false,
      version integer not null default 1,
      primary key (org_id, id),
      unique (org_id, id, week_start, start, "end", break_minutes),
      foreign key (org_id, rota_id) references rotas on delete cascade,
      foreign key (org_id, job_id) references jobs on delete cascade,
      check ("end" > start and "end" - start <= interval '24 hours'),
      check (date between week_start and week_start + 6)
    );
    create index shifts_by_rota on shifts (org_id, rota_id, start, id);
    create index shifts_by_location on shifts (org_id, location_id, start);
    create index shifts_by_start on shifts (org_id, start, id);
    create index shifts_by_job on shifts (job_id);

    -- week_start, start, "end" and break_minutes follow the shift through the foreign key.
    -- offered_at stays null on a draft that is cancelled, which its member never sees.
    -- unqualified_reason is derived from the member's jobs and locations by refreshQualifications.
    -- over_weekly_cap is derived from the member's cap and other assignments by refreshCapFlags.
    create table assignments (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      shift_id uuid not null,
      member_id uuid not null,
      status assignment_status not null,
      week_start date not null,
      start timestamptz not null,
      "end" timestamptz not null,
      break_minutes integer not null,
      rate_snapshot numeric(10, 2),
      unit_snapshot pay_unit,
      pricing_snapshot jsonb,
      override_reason text,
      override_type_ids uuid[] not null default '{}',
      reason text,
      unqualified_reason unqualified_reason,
      over_weekly_cap boolean not null default false,
      no_show boolean not null default false,
      created_at timestamptz not null,
      offered_at timestamptz,
      responded_at timestamptz,
      primary key (org_id, id),
      foreign key (org_id, member_id) references members on delete cascade,
      foreign key (org_id, shift_id, week_start, start, "end", break_minutes)
        references shifts (org_id, id, week_start, start, "end", break_minutes)
        on update cascade on delete cascade,
      check (status <> 'accepted' or rate_snapshot is not null),
      constraint assignments_no_double_booking exclude using gist
        (member_id with =, org_id with =, tstzrange(start, "end") with &&) where (status = 'accepted')
    );
    create index assignments_by_shift on assignments (org_id, shift_id);
    create index assignments_by_member on assignments (org_id, member_id, start, id);
    create index assignments_by_start on assignments (org_id, start);
    create index assignments_offered on assignments (org_id, start) where status = 'offered';
    create index assignments_unqualified on assignments (org_id) where unqualified_reason is not null or over_weekly_cap;
    create unique index assignments_one_per_member on assignments (org_id, shift_id, member_id)
      where status in ('draft', 'offered', 'accepted');

    create table templates (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      location_id uuid not null,
      name text collate "und-x-icu" not null,
      slots jsonb not null,
      primary key (org_id, id),
      foreign key (org_id, location_id) references locations on delete cascade
    );
  `.execute(db);
}
