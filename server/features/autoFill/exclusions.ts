import { groupByKey } from '@rotaloom/core/collections';
import {
  evaluateEligibility,
  listMissingTypes,
  type EligibilityWarning,
  type IneligibilityReason,
} from '@rotaloom/core/rules/eligibility';
import {
  isAssigned,
  type MemberFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { SnapshotShift } from './weekSnapshot';

type Exclusion = IneligibilityReason | EligibilityWarning | 'declined';

interface EvaluatedMember {
  member: MemberFacts;
  exclusions: Exclusion[];
}

/** Each follows a number of people. */
const EXCLUSION_PHRASES: Record<Exclude<Exclusion, 'compliance'>, string> = {
  declined: 'turned it down',
  inactive: 'not joined yet',
  job: 'without the job',
  location: 'based elsewhere',
  overlap: 'on another shift',
  barred: 'barred here',
  time_off: 'on time off',
  hours: 'at their cap',
  unavailable: 'unavailable',
  rest: 'needing rest',
  average: 'at the 48-hour average',
};

/** What a manager can do about an exclusion, easiest first. */
const RESOLUTIONS: [Exclusion, (name: string) => string][] = [
  ['inactive', (name) => `Activate ${name}, who has been invited.`],
  ['compliance', (name) => `Get ${name}’s documents up to date.`],
  ['unavailable', (name) => `Ask ${name}, who is usually unavailable then.`],
  [
    'average',
    (name) => `Ask whether ${name} wants to opt out of the 48-hour week.`,
  ],
  ['hours', (name) => `Raise ${name}’s weekly cap, if that is allowed.`],
];

/** Auto-fill treats every warning of the eligibility rule as a hard limit. */
function listExclusions(
  member: MemberFacts,
  { facts, declinerIds }: SnapshotShift,
): Exclusion[] {
  if (declinerIds.includes(member.id)) return ['declined'];
  const { reasons, warnings } = evaluateEligibility(member, facts);
  return [...reasons, ...warnings];
}

export function isCandidate(
  member: MemberFacts,
  shift: SnapshotShift,
): boolean {
  return listExclusions(member, shift).length === 0;
}

function describeExclusion(
  { member, exclusions: [exclusion] }: EvaluatedMember,
  shift: SnapshotShift,
): string {
  if (exclusion === undefined) return 'free to assign';
  if (exclusion !== 'compliance') return EXCLUSION_PHRASES[exclusion];
  const { coveredUntilByTypeId } = member;
  const documents = listMissingTypes(coveredUntilByTypeId, shift.facts).map(
    ({ id, name }) =>
      `${name} ${coveredUntilByTypeId.has(id) ? 'expired' : 'missing'}`,
  );
  return `with ${describeList(documents)}`;
}

/** Names a member only if one change would make them a candidate. */
function suggestResolution(
  members: readonly EvaluatedMember[],
  { summary }: SnapshotShift,
): string {
  for (const [exclusion, describeResolution] of RESOLUTIONS) {
    const match = members.find(
      ({ exclusions }) =>
        exclusions.length === 1 && exclusions[0] === exclusion,
    );
    if (match) return describeResolution(match.member.displayName);
  }
  return `Add someone who can work as ${summary.jobName} to ${summary.locationName}.`;
}

/** The members' bookings must already include the plan's proposals. */
export function explainUnfilledShift(shift: SnapshotShift): {
  explanation: string;
  suggestion: string;
} {
  const members = shift.qualifiedMembers
    .filter((member) => !isAssigned(member, shift.summary.id))
    .map((member) => ({ member, exclusions: listExclusions(member, shift) }));
  const counts = [
    ...groupByKey(members, (member) => describeExclusion(member, shift)),
  ]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([phrase, group]) => `${group.length} ${phrase}`);
  return {
    explanation:
      members.length > 0
        ? `${members.length} qualified: ${counts.join(', ')}`
        : 'Not enough people here have this job',
    suggestion: suggestResolution(members, shift),
  };
}
