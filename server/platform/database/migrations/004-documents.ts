import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type document_status as enum ('missing', 'submitted', 'approved', 'rejected', 'expired');
    create type upload_status as enum ('submitted', 'approved', 'rejected', 'superseded', 'revoked');
    create type expiry_notice as enum ('none', 'expiring', 'expired');

    create table compliance_types (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      expiry_required boolean not null default false,
      warn_days integer not null default 30,
      cannot_be_overridden boolean not null default false,
      primary key (org_id, id)
    );
    create unique index compliance_types_unique_name on compliance_types (org_id, lower(name));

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

    -- status and the three upload columns are derived from uploads by refreshDocuments.
    -- The covering upload is the approved one that lasts longest, and covered_until is its expiry.
    create table documents (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      member_id uuid not null,
      type_id uuid not null,
      required_by_rule boolean not null default false,
      assigned_manually boolean not null default false,
      required boolean not null generated always as (required_by_rule or assigned_manually) stored,
      status document_status not null default 'missing',
      current_upload_id uuid,
      covering_upload_id uuid,
      covered_until date,
      primary key (org_id, id),
      unique (org_id, member_id, type_id),
      foreign key (org_id, member_id) references members on delete cascade,
      foreign key (org_id, type_id) references compliance_types on delete cascade
    );
    create index documents_coverage on documents (org_id, member_id) include (type_id, covered_until)
      where covering_upload_id is not null;
    create index documents_by_type on documents
      (type_id, (case when covering_upload_id is null then '-infinity' else covered_until end));

    -- file_id, mime and size_bytes are null for an imported check, which has no file.
    create table uploads (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      sequence bigint generated always as identity,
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
      expiry_notice expiry_notice not null default 'none',
      primary key (org_id, id),
      foreign key (org_id, document_id) references documents on delete cascade,
      foreign key (org_id, reviewer_id) references members on delete set null (reviewer_id)
    );
    create index uploads_by_document on uploads (org_id, document_id, sequence);
    create index uploads_by_status on uploads (org_id, status, sequence);
    create index uploads_in_order on uploads (org_id, sequence);
    create index uploads_by_reviewer on uploads (org_id, reviewer_id);

    -- Stored files that no upload refers to. Each is deleted from the store once delete_after has passed.
    create table orphan_files (
      org_id uuid not null,
      file_id text not null,
      delete_after timestamptz not null default 'epoch',
      primary key (org_id, file_id)
    );
    create function queue_orphan_file() returns trigger language plpgsql as $$
    begin
      insert into orphan_files (org_id, file_id) values (old.org_id, old.file_id);
      return old;
    end $$;
    create trigger uploads_queue_orphan_file after delete on uploads
      for each row when (old.file_id is not null) execute function queue_orphan_file();

    create table booking_risk_alerts (
      org_id uuid not null,
      assignment_id uuid not null,
      type_id uuid not null,
      primary key (org_id, assignment_id, type_id),
      foreign key (org_id, assignment_id) references assignments on delete cascade,
      foreign key (org_id, type_id) references compliance_types on delete cascade
    );

    create table compliance_reminders (
      org_id uuid not null,
      member_id uuid not null,
      sent_at timestamptz not null,
      primary key (org_id, member_id),
      foreign key (org_id, member_id) references members on delete cascade
    );
  `.execute(db);
}
