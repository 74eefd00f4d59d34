import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table clients (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      account_code text,
      primary key (org_id, id)
    );
    create unique index clients_unique_name on clients (org_id, lower(name));
    alter table locations add foreign key (org_id, client_id) references clients on delete set null (client_id);

    create table charge_rates (
      org_id uuid not null,
      client_id uuid not null,
      job_id uuid not null,
      rate numeric(10, 2) not null check (rate >= 0),
      unit pay_unit not null,
      primary key (org_id, client_id, job_id),
      foreign key (org_id, client_id) references clients on delete cascade,
      foreign key (org_id, job_id) references jobs on delete cascade
    );

    create table uplifts (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      multiplier numeric not null check (multiplier >= 1),
      weekdays integer[] not null default '{}',
      dates text[] not null default '{}',
      start text,
      "end" text,
      job_id uuid,
      client_id uuid,
      chargeable boolean not null default false,
      primary key (org_id, id),
      foreign key (org_id, job_id) references jobs on delete cascade,
      foreign key (org_id, client_id) references clients on delete cascade,
      check ((start is null) = ("end" is null))
    );

    create table pay_codes (
      org_id uuid primary key references organisations on delete cascade,
      basic text not null,
      uplift text not null,
      shift text not null,
      overtime text not null,
      holiday text not null
    );

    create type run_kind as enum ('pay', 'charge');
    create type line_kind as enum ('basic', 'uplift', 'shift', 'overtime', 'holiday');
    create type timesheet_source as enum ('planned', 'clocked', 'entered', 'corrected');

    -- A run pays workers or charges clients. Its accounts and lines copy every name
    -- and code that its files show, so that the files never change.
    create table runs (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      kind run_kind not null,
      number integer not null,
      "from" date not null,
      "to" date not null,
      total numeric not null default 0,
      overtime numeric not null default 0,
      holiday_pay numeric not null default 0,
      adjustments numeric not null default 0,
      paid_minutes bigint not null default 0,
      account_count integer not null default 0,
      pay_codes jsonb not null,
      created_at timestamptz not null,
      primary key (org_id, id),
      unique (org_id, kind, number)
    );

    -- account_id is a member in a pay run and a client in a charge run.
    create table run_accounts (
      org_id uuid not null,
      run_id uuid not null,
      account_id uuid not null,
      name text collate "und-x-icu" not null,
      reference text,
      paid_minutes bigint not null,
      total numeric not null,
      primary key (org_id, account_id, run_id),
      foreign key (org_id, run_id) references runs on delete cascade
    );
    create index run_accounts_by_run on run_accounts (org_id, run_id, name, account_id);

    -- Append-only. A holiday pay line belongs to no timesheet.
    create table run_lines (
      org_id uuid not null,
      run_id uuid not null,
      sequence bigint generated always as identity,
      run_kind run_kind not null,
      account_id uuid not null,
      member_id uuid not null,
      week_start date not null,
      timesheet_id uuid,
      date date,
      member_name text,
      location_name text,
      job_name text,
      kind line_kind not null,
      adjustment boolean not null,
      description text not null,
      rate numeric not null,
      multiplier numeric not null,
      minutes integer not null,
      amount numeric not null,
      primary key (org_id, run_id, account_id, sequence),
      foreign key (org_id, run_id) references runs on delete cascade
    );
    -- Without org_id in front, the planner cannot mistake this for an index on a new run,
    -- which its statistics have never seen.
    create index run_lines_by_member on run_lines (member_id, week_start);

    -- id is the assignment's id. An accepted assignment without a row here, or with
    -- null times, has its planned times. pay_run_id is the last run that took the
    -- timesheet, and pay_due is true while it holds anything that no run has taken.
    -- Approval copies shift_date and has_charge_rate from the shift and the assignment, so that
    -- unsettled hours can be found from an index alone. Only repricing changes has_charge_rate.
    create table timesheets (
      org_id uuid not null,
      id uuid not null,
      source timesheet_source not null default 'planned',
      start timestamptz,
      "end" timestamptz,
      break_minutes integer,
      clocked_in_at timestamptz,
      clocked_out_at timestamptz,
      clock_delayed boolean not null default false,
      clock_ahead boolean not null default false,
      query_text text,
      manager_note text,
      approved_at timestamptz,
      shift_date date,
      has_charge_rate boolean,
      pay_run_id uuid,
      pay_due boolean not null default true,
      charge_run_id uuid,
      charge_due boolean not null default true,
      primary key (org_id, id),
      foreign key (org_id, id) references assignments on delete cascade,
      check (approved_at is null or num_nulls(start, "end", break_minutes, shift_date, has_charge_rate) = 0)
    );
    create index timesheets_unpaid on timesheets (org_id, shift_date) include (id)
      where approved_at is not null and pay_run_id is null;
    create index timesheets_uncharged on timesheets (org_id, shift_date) include (id)
      where approved_at is not null and charge_run_id is null and has_charge_rate;
    create index timesheets_pay_adjustments on timesheets (org_id) where pay_due and pay_run_id is not null;
    create index timesheets_charge_adjustments on timesheets (org_id) where charge_due and charge_run_id is not null;
    create index assignments_by_week on assignments (org_id, week_start, start, id);
    create index assignments_no_shows on assignments (org_id) where no_show;
    create index assignments_by_client on assignments (org_id, (pricing_snapshot #>> '{charge,clientId}'))
      where pricing_snapshot is not null;
  `.execute(db);
}
