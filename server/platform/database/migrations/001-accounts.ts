import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash bytea not null unique,
      device_name text,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index sessions_by_user on sessions (user_id);

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      email_hash bytea not null,
      code_hash bytea not null,
      expires_at timestamptz not null,
      used boolean not null default false
    );
    create index sign_in_codes_by_email on sign_in_codes (email_hash, id);

    create table rate_limit_events (
      key_hash bytea not null,
      cost integer not null,
      expires_at timestamptz not null
    );
    create index rate_limit_events_by_key on rate_limit_events (key_hash, expires_at);

    -- Required by @socket.io/postgres-adapter for events too large for NOTIFY.
    create table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(db);
}
