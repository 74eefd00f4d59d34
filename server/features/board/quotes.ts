import type { SeenTerms } from '@rotaloom/core/contract/assignments';
import { getCurrentTerms } from '@rotaloom/core/rules/payTerms';
import type { MemberContext } from '../../platform/actions/context';
import { assertTermsUnchanged, createNoRateError } from '../booking/errors';
import type { ShiftSummary } from '../booking/shiftSummaries';
import { loadPricing } from '../pricing/loadPricing';

/** Compares `seen` with the terms that taking `shift` now would fix. */
export async function assertQuoteUnchanged(
  context: MemberContext,
  shift: ShiftSummary,
  seen: SeenTerms | undefined,
): Promise<void> {
  if (!seen) return;
  const terms = getCurrentTerms(await loadPricing(context, [shift]), shift);
  if (!terms) throw createNoRateError();
  assertTermsUnchanged(seen, shift, terms);
}
