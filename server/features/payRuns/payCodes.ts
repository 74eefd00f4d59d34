import type { PayCodes } from '@rotaloom/core/contract/payRuns';
import { LINE_KINDS } from '@rotaloom/core/rules/pricing';
import type { MemberContext } from '../../platform/actions/context';

// Payroll packages such as Sage number their pay elements.
const DEFAULT_PAY_CODES: PayCodes = {
  basic: '1',
  uplift: '2',
  shift: '3',
  overtime: '4',
  holiday: '5',
};

export async function getPayCodes({
  db,
  orgId,
}: MemberContext): Promise<PayCodes> {
  const payCodes = await db
    .selectFrom('payCodes')
    .select(LINE_KINDS)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return payCodes ?? DEFAULT_PAY_CODES;
}

export async function updatePayCodes(
  context: MemberContext,
  changes: Partial<PayCodes>,
): Promise<PayCodes> {
  const { db, orgId } = context;
  context.recordAudit({ action: 'pay_codes.updated' });
  return db
    .insertInto('payCodes')
    .values({ ...DEFAULT_PAY_CODES, ...changes, orgId })
    .onConflict((conflict) =>
      conflict.column('orgId').doUpdateSet({ ...changes, orgId }),
    )
    .returning(LINE_KINDS)
    .executeTakeFirstOrThrow();
}
