import { removeDuplicates } from '@rotaloom/core/collections';
import type { Role } from '@rotaloom/core/rules/permissions';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { Context } from '../actions/context';
import { computeKeyedHash } from '../secrets';

/** How much mail one account can cause in a day, across all its organisations. */
const DAILY_MAIL_QUOTAS = {
  manager: 100_000,
  worker: 10_000,
  recipient: 200,
};

export interface MailSender {
  userId: string | null;
  role: Role;
}

interface AttributedMail {
  sender: MailSender;
  recipient: string;
}

type CountsByKey = Map<string, number>;

function listQuotas({
  sender,
  recipient,
}: AttributedMail): { key: string; maxCount: number }[] {
  const tier = sender.role === 'worker' ? 'worker' : 'manager';
  return [
    { key: `mail ${sender.userId} ${tier}`, maxCount: DAILY_MAIL_QUOTAS[tier] },
    {
      key: `mail ${sender.userId} ${recipient}`,
      maxCount: DAILY_MAIL_QUOTAS.recipient,
    },
  ];
}

async function readUsage(
  { db, now, services }: Context,
  keys: string[],
): Promise<CountsByKey> {
  const hashes = keys.map((key) => computeKeyedHash(services.settings, key));
  const { rows } = await sql<{ key: string; usedCount: number }>`
    select quota.key, sum(cost) as used_count
    from unnest(${keys}::text[], ${hashes}::bytea[]) as quota (key, key_hash)
    join rate_limit_events using (key_hash)
    where expires_at > ${now}
    group by quota.key
  `.execute(db);
  return new Map(rows.map((row) => [row.key, row.usedCount]));
}

async function recordUsage(
  { db, now, services }: Context,
  counts: CountsByKey,
): Promise<void> {
  const hashes = [...counts.keys()].map((key) =>
    computeKeyedHash(services.settings, key),
  );
  await sql`
    insert into rate_limit_events (key_hash, cost, expires_at)
    select *, ${addMilliseconds(now, DAY_MS)}::timestamptz
    from unnest(${hashes}::bytea[], ${[...counts.values()]}::integer[])
  `.execute(db);
}

/**
 * Counts `messages` against their senders' quotas and returns those that fit. It takes no lock,
 * so concurrent transactions can each use the same remainder.
 */
export async function consumeMailQuota<Message extends AttributedMail>(
  context: Context,
  messages: Message[],
): Promise<Message[]> {
  const keys = messages.flatMap(listQuotas).map((quota) => quota.key);
  const usedCounts = await readUsage(context, removeDuplicates(keys));
  const addedCounts: CountsByKey = new Map();
  const countUsage = (key: string): number =>
    (usedCounts.get(key) ?? 0) + (addedCounts.get(key) ?? 0);

  const allowedMessages: Message[] = [];
  for (const message of messages) {
    const quotas = listQuotas(message);
    if (quotas.some(({ key, maxCount }) => countUsage(key) >= maxCount))
      continue;
    for (const { key } of quotas)
      addedCounts.set(key, (addedCounts.get(key) ?? 0) + 1);
    allowedMessages.push(message);
  }
  await recordUsage(context, addedCounts);

  const droppedCount = messages.length - allowedMessages.length;
  if (droppedCount > 0)
    context.services.logger.warn({ droppedCount }, 'Mail quota was exceeded');
  return allowedMessages;
}
