import {
  describeReasons,
  type Evaluation,
} from '@rotaloom/core/text/eligibilityText';
import type { OrganisationContext } from '../../platform/actions/context';
import { ConflictError } from '../../platform/errors';

/** A worker is never told why a colleague is ineligible. */
export function createIneligibleError(
  { actor }: OrganisationContext,
  evaluation: Evaluation,
): ConflictError {
  const { member, eligibility } = evaluation;
  const isActor = actor?.id === member.id;
  const summary = `${isActor ? 'You' : member.displayName} cannot work this shift.`;
  if (actor?.role === 'worker' && !isActor)
    return new ConflictError('not_eligible', summary);
  return new ConflictError(
    'not_eligible',
    `${summary} ${describeReasons(evaluation).join('. ')}.`,
    {
      reasons: eligibility.reasons,
    },
  );
}
