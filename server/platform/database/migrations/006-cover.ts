import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type time_off_kind as enum ('holiday', 'sick', 'other');
    create type time_off_status as enum ('pending', 'approved', 'rejected', 'cancelled');

    create table time_off (
      org_id uuid not null,
      id uuid not null default gen_random_uuid(),
      member_id uuid not null,
      kind time_off_kind not null,
      status time_off_status not null default 'pending',
      "from" date not null,
      "to" date not null,
      created_at timestamptz not null,
      primary key (org_id, id),
      foreign key (org_id, member_id) references members on delete cascade,
      check ("to" >= "from")
    );
    create index time_off_by_member on time_off (org_id, member_id, "to");
  `.execute(db);
}
