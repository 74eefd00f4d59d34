import type { MemberFacts } from '@rotaloom/core/rules/eligibilityFacts';
import { canViewMember } from '@rotaloom/core/rules/permissions';
import {
  describeReasons,
  type Evaluation,
} from '@rotaloom/core/text/eligibilityText';
import type { OrganisationContext } from '../../platform/actions/context';
import { ConflictError } from '../../platform/errors';

/** All that is disclosed to a Manager about a member whom they cannot otherwise see. */
export const OTHER_LOCATION_TEXT = 'Works at other locations';

export function canViewFacts(
  { actor }: OrganisationContext,
  member: MemberFacts,
): boolean {
  return (
    !actor ||
    canViewMember(actor, {
      role: 'worker',
      locationIds: [...member.locationIds],
    })
  );
}

/** A colleague's ineligibility reasons are never disclosed to a worker. */
export function createIneligibleError(
  context: OrganisationContext,
  evaluation: Evaluation,
): ConflictError {
  const { member, eligibility } = evaluation;
  const { actor } = context;
  const isActor = actor?.id === member.id;
  const summary = `${isActor ? 'You' : member.displayName} cannot work this shift.`;
  if (actor?.role === 'worker' && !isActor)
    return new ConflictError('not_eligible', summary);
  const explanations =
    isActor || canViewFacts(context, member)
      ? describeReasons(evaluation)
      : [OTHER_LOCATION_TEXT];
  return new ConflictError(
    'not_eligible',
    `${summary} ${explanations.join('. ')}.`,
    {
      reasons: eligibility.reasons,
    },
  );
}
