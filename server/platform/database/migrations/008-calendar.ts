import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_feeds (
      org_id uuid not null,
      member_id uuid not null,
      token_hash bytea not null,
      created_at timestamptz not null,
      primary key (org_id, member_id),
      foreign key (org_id, member_id) references members on delete cascade
    );
    create index calendar_feeds_by_token on calendar_feeds (token_hash);
  `.execute(db);
}
