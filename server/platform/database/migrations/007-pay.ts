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
  `.execute(db);
}
