import { getRequired } from '../collections';
import {
  getEffectiveRate,
  getOvertimeMultiplier,
  listJobAndAncestors,
  type JobTree,
  type PayUnit,
  type Rate,
  type RatedJob,
} from './jobTree';
import type { Money, Multiplier } from './money';
import type { Tariff } from './pricing';
import { countDaysBetween, type PlainDate } from './time';
import type { UpliftRule } from './uplifts';

export interface ScopedUplift {
  /** Limits the uplift to this job and its descendants. */
  jobId: string | null;
  /** Limits the uplift to this client's locations. */
  clientId: string | null;
  rule: UpliftRule;
}

export interface ChargeRate extends Rate {
  clientId: string;
}

/** An organisation's current rates. */
export interface Pricing {
  jobTree: JobTree<RatedJob>;
  locationsById: ReadonlyMap<
    string,
    { timeZone: string; clientId: string | null }
  >;
  uplifts: readonly ScopedUplift[];
  /** Keyed by client id, then by job id. */
  chargeRates: ReadonlyMap<string, ReadonlyMap<string, ChargeRate>>;
}

/** Everything that prices one assignment. `charge` must never reach a worker. */
export interface PayTerms extends Tariff {
  overtimeMultiplier: Multiplier;
  charge: ChargeRate | null;
}

export type PricingSnapshot = Omit<PayTerms, keyof Rate>;

/** The columns of an assignment that fix its terms. They are null until it is accepted. */
export interface AssignmentSnapshot {
  rateSnapshot: Money | null;
  unitSnapshot: PayUnit | null;
  /** Null also when there is no uplift, overtime premium or charge. */
  pricingSnapshot: PricingSnapshot | null;
}

interface AcceptedSnapshot extends AssignmentSnapshot {
  rateSnapshot: Money;
  unitSnapshot: PayUnit;
}

/** The fields of a shift that select its terms. */
export interface ShiftScope {
  jobId: string;
  locationId: string;
  date: PlainDate;
}

const DEFAULT_PRICING_SNAPSHOT: PricingSnapshot = {
  uplifts: [],
  timeZone: 'UTC',
  overtimeMultiplier: '1',
  charge: null,
};

// An accepted shift can still move within its week, and can run past midnight.
const SNAPSHOT_RADIUS_DAYS = 9;

function findChargeRate(
  pricing: Pricing,
  clientId: string | null,
  jobIds: readonly string[],
): ChargeRate | null {
  const ratesByJobId = clientId && pricing.chargeRates.get(clientId);
  if (!ratesByJobId) return null;
  const sourceJobId = jobIds.find((jobId) => ratesByJobId.has(jobId));
  return sourceJobId ? getRequired(ratesByJobId, sourceJobId) : null;
}

/** The terms that accepting `shift` now would fix, or null if its job has no rate on its date. */
export function getCurrentTerms(
  pricing: Pricing,
  { jobId, locationId, date }: ShiftScope,
): PayTerms | null {
  const { jobTree, locationsById } = pricing;
  const effectiveRate = getEffectiveRate(jobTree, jobId, date);
  if (!effectiveRate) return null;
  const { timeZone, clientId } = getRequired(locationsById, locationId);
  const jobIds = listJobAndAncestors(jobTree, jobId).map((job) => job.id);
  const uplifts = pricing.uplifts.filter(
    (uplift) =>
      (uplift.jobId === null || jobIds.includes(uplift.jobId)) &&
      (uplift.clientId === null || uplift.clientId === clientId),
  );
  return {
    rate: effectiveRate.rate,
    unit: effectiveRate.unit,
    uplifts: uplifts.map((uplift) => uplift.rule),
    timeZone,
    overtimeMultiplier: getOvertimeMultiplier(jobTree, jobId),
    charge: findChargeRate(pricing, clientId, jobIds),
  };
}

export function toSnapshot(
  terms: PayTerms,
  shiftDate: PlainDate,
): AcceptedSnapshot {
  const { rate, unit, timeZone, overtimeMultiplier, charge } = terms;
  const isNearShift = (date: PlainDate): boolean =>
    Math.abs(countDaysBetween(shiftDate, date)) <= SNAPSHOT_RADIUS_DAYS;
  const uplifts = terms.uplifts
    .map((uplift) => ({ ...uplift, dates: uplift.dates.filter(isNearShift) }))
    .filter((uplift) => uplift.weekdays.length > 0 || uplift.dates.length > 0);
  const isDefault =
    uplifts.length === 0 && Number(overtimeMultiplier) === 1 && !charge;
  return {
    rateSnapshot: rate,
    unitSnapshot: unit,
    pricingSnapshot: isDefault
      ? null
      : { uplifts, timeZone, overtimeMultiplier, charge },
  };
}

/** The columns to write when an assignment is accepted, or null if the job has no rate. */
export function createSnapshot(
  pricing: Pricing,
  shift: ShiftScope,
): AcceptedSnapshot | null {
  const terms = getCurrentTerms(pricing, shift);
  return terms && toSnapshot(terms, shift.date);
}

/** The terms fixed at acceptance, or null if the assignment has no snapshot. */
export function getSnapshotTerms({
  rateSnapshot,
  unitSnapshot,
  pricingSnapshot,
}: AssignmentSnapshot): PayTerms | null {
  if (rateSnapshot === null || unitSnapshot === null) return null;
  return {
    rate: rateSnapshot,
    unit: unitSnapshot,
    ...(pricingSnapshot ?? DEFAULT_PRICING_SNAPSHOT),
  };
}

/** The tariff of the client's charge, or null if there is no charge rate. */
export function getChargeTariff({
  charge,
  uplifts,
  timeZone,
}: PayTerms): (Tariff & ChargeRate) | null {
  if (!charge) return null;
  return {
    clientId: charge.clientId,
    rate: charge.rate,
    unit: charge.unit,
    uplifts: uplifts.filter((uplift) => uplift.chargeable),
    timeZone,
  };
}
