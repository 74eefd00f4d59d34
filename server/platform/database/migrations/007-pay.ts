import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table clients (
      org_id uuid not null references organisations on delete cascade,
      id uuid not null default gen_random_uuid(),
      name text collate "und-x-icu" not null,
      primary key (org_id, id)
    );
    alter table locations add foreign key (org_id, client_id) references clients on delete set null (client_id);
  `.execute(db);
}
