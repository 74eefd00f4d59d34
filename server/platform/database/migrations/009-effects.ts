import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table audit_entries (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      sequence bigint generated always as identity,
      created_at timestamptz not null,
      actor_id uuid,
      action text not null,
      member_id uuid,
      other_member_id uuid,
      shift_id uuid,
      location_id uuid,
      job_id uuid,
      compliance_type_id uuid,
      reason text,
      details jsonb,
      primary key (org_id, sequence)
    );
    create index audit_entries_by_actor on audit_entries (org_id, actor_id, created_at, sequence);
    create index audit_entries_by_member on audit_entries (org_id, member_id, created_at, sequence) where member_id is not null;
    create index audit_entries_by_other_member on audit_entries (org_id, other_member_id, created_at, sequence)
      where other_member_id is not null;
    create index audit_entries_by_shift on audit_entries (org_id, shift_id, created_at, sequence) where shift_id is not null;
    create index audit_entries_by_location on audit_entries (org_id, location_id, created_at, sequence) where location_id is not null;
    create index audit_entries_by_time on audit_entries (org_id, created_at, sequence);

    -- Erasure may clear an entry's reason, or delete it with its organisation. Nothing else alters one.
    create function reject_audit_change() returns trigger language plpgsql as $$
    begin
      raise exception '% on audit_entries is not allowed', tg_op;
    end $$;
    create trigger audit_entries_no_update before update on audit_entries for each row
      when (new.reason is not null or to_jsonb(new) - 'reason' <> to_jsonb(old) - 'reason')
      execute function reject_audit_change();
    create trigger audit_entries_no_delete before delete on audit_entries for each row
      when (pg_trigger_depth() = 0)
      execute function reject_audit_change();
    create trigger audit_entries_no_truncate before truncate on audit_entries
      execute function reject_audit_change();

    -- mentioned_member_ids lets erasure find the texts that name a person.
    -- tracked_ids are the assignments, shifts or claim whose state resolves the notification.
    -- actor_id is the member whose mail quota the notification counts against.
    create table notifications (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      sequence bigint generated always as identity,
      member_id uuid not null,
      kind text not null,
      ref_id uuid not null,
      text text not null,
      mentioned_member_ids uuid[],
      tracked_ids uuid[],
      read boolean not null default false,
      push boolean not null,
      mail_pending boolean not null,
      actor_id uuid,
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, member_id) references members on delete cascade
    );
    create index notifications_by_member on notifications (org_id, member_id, created_at, sequence);
    create index notifications_unread on notifications (org_id, member_id) where not read;
    create index notifications_to_mail on notifications (org_id) where mail_pending;

    create table channel_preferences (
      org_id uuid not null,
      member_id uuid not null,
      category text not null,
      push boolean not null default true,
      mail boolean not null default true,
      primary key (org_id, member_id, category),
      foreign key (org_id, member_id) references members on delete cascade
    );

    -- start is part of the key so that a rescheduled shift gets a new reminder.
    create table shift_reminders (
      org_id uuid not null,
      assignment_id uuid not null,
      start timestamptz not null,
      primary key (org_id, assignment_id, start),
      foreign key (org_id, assignment_id) references assignments on delete cascade
    );

    create table mail_outbox (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      sequence bigint generated always as identity,
      member_id uuid not null,
      recipient text not null,
      subject text not null,
      text text not null,
      html text not null,
      attempt_count integer not null default 0,
      retry_at timestamptz,
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, member_id) references members on delete cascade
    );
    create index mail_outbox_in_order on mail_outbox (sequence);

    create table idempotency_keys (
      org_id uuid not null,
      member_id uuid not null,
      key text not null,
      request_hash bytea not null,
      response_status integer,
      response_body text,
      created_at timestamptz not null,
      primary key (org_id, member_id, key),
      foreign key (org_id, member_id) references members on delete cascade
    );
  `.execute(db);
}
