import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type document_status as enum ('missing', 'submitted', 'approved', 'rejected', 'expired');
    create type upload_status as enum ('submitted', 'approved', 'rejected', 'superseded', 'revoked');

    create table compliance_types (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      expiry_required boolean not null default false,
      warn_days integer not null default 30,
      cannot_be_overridden boolean not null default false,
      primary key (org_id, id)
    );

    create table job_compliance_types (
      org_id uuid not null,
      job_id uuid not null,
      type_id uuid not null,
      primary key (org_id, job_id, type_id),
      foreign key (org_id, job_id) references jobs on delete cascade,
      foreign key (org_id, type_id) references compliance_types on delete cascade
    );

    create table location_compliance_types (
      org_id uuid not null,
      location_id uuid not null,
      type_id uuid not null,
      primary key (org_id, location_id, type_id),
      foreign key (org_id, location_id) references locations on delete cascade,
      foreign key (org_id, type_id) references compliance_types on delete cascade
    );

    create table location_bars (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      location_id uuid not null,
      member_id uuid not null,
      reason text not null,
      created_at timestamptz not null,
      primary key (org_id, id),
      unique (org_id, location_id, member_id),
      foreign key (org_id, location_id) references locations on delete cascade,
      foreign key (org_id, member_id) references members on delete cascade
    );

    create table documents (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      member_id uuid not null,
      type_id uuid not null,
      status document_status not null default 'missing',
      current_upload_id uuid,
      primary key (org_id, id),
      unique (org_id, member_id, type_id),
      foreign key (org_id, member_id) references members on delete cascade,
      foreign key (org_id, type_id) references compliance_types on delete cascade
    );

    -- file_id, mime and size_bytes are null for an imported check, which has no file.
    create table uploads (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      document_id uuid not null,
      status upload_status not null,
      file_id text,
      mime text,
      size_bytes integer,
      expires_on date,
      uploaded_at timestamptz not null,
      reviewer_id uuid,
      reviewed_at timestamptz,
      review_note text,
      primary key (org_id, id),
      foreign key (org_id, document_id) references documents on delete cascade,
      foreign key (org_id, reviewer_id) references members on delete cascade
    );
    create index uploads_by_document on uploads (org_id, document_id);
  `.execute(db);
}
