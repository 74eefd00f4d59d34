import { canAssign, findConflictingShift } from './constraints';
import type { ShiftNode, WorkerNode } from './graph';
import type { Random } from './random';
import type { Transaction } from './transaction';

/** Bounds the cost of a move where most workers are candidates for most shifts. */
const MAX_SCAN_LENGTH = 64;
const MAX_CHAIN_DEPTH = 3;
const EXCHANGE_PROBABILITY = 0.5;

interface MoveContext {
  transaction: Transaction;
  random: Random;
  minRestMinutes: number;
}

/** At most `MAX_SCAN_LENGTH` consecutive items from a random offset, wrapping around. */
function sampleItems<Item>(items: Item[], random: Random): Item[] {
  if (items.length <= MAX_SCAN_LENGTH) return items;
  const offset = random.drawIndex(items.length);
  const sample = items.slice(offset, offset + MAX_SCAN_LENGTH);
  return sample.length === MAX_SCAN_LENGTH
    ? sample
    : sample.concat(items.slice(0, MAX_SCAN_LENGTH - sample.length));
}

/** Unassigns shifts from `worker` until `shift` fits, and returns them. */
function ejectBlockingShifts(
  { transaction, random, minRestMinutes }: MoveContext,
  worker: WorkerNode,
  shift: ShiftNode,
): ShiftNode[] {
  const ejectedShifts: ShiftNode[] = [];
  while (!canAssign(worker, shift, minRestMinutes)) {
    const blockingShift =
      findConflictingShift(worker, shift, minRestMinutes) ??
      random.drawItem(worker.assignedShifts);
    transaction.unassignShift(worker, blockingShift);
    ejectedShifts.push(blockingShift);
  }
  return ejectedShifts;
}

function findLeastLoadedCandidate(
  { random, minRestMinutes }: MoveContext,
  shift: ShiftNode,
): WorkerNode | undefined {
  let leastLoaded: WorkerNode | undefined;
  for (const worker of sampleItems(shift.candidates, random)) {
    if (leastLoaded && leastLoaded.totalMinutes <= worker.totalMinutes)
      continue;
    if (canAssign(worker, shift, minRestMinutes)) leastLoaded = worker;
  }
  return leastLoaded;
}

function assignVacantShifts(
  { transaction, random, minRestMinutes }: MoveContext,
  worker: WorkerNode,
): void {
  for (const shift of sampleItems(worker.candidateShifts, random)) {
    if (shift.vacancyCount > 0 && canAssign(worker, shift, minRestMinutes))
      transaction.assignShift(worker, shift);
  }
}

/**
 * An ejection chain: assigns `shift` to a random candidate, then reassigns the shifts that
 * this displaces. Every constraint holds after each step.
 */
export function applyMove(
  context: MoveContext,
  shift: ShiftNode,
  depth = 0,
): void {
  const { transaction, random } = context;
  const worker = random.drawItem(shift.candidates);
  if (worker.assignedShifts.includes(shift)) return;

  const replacedWorker =
    shift.vacancyCount === 0 ? random.drawItem(shift.assignees) : undefined;
  if (replacedWorker) transaction.unassignShift(replacedWorker, shift);

  const ejectedShifts = ejectBlockingShifts(context, worker, shift);
  // Without this, two workers could not exchange shifts that do not conflict.
  const canExchange =
    replacedWorker &&
    ejectedShifts.length === 0 &&
    worker.assignedShifts.length > 0;
  if (canExchange && random.drawFraction() < EXCHANGE_PROBABILITY) {
    const exchangedShift = random.drawItem(worker.assignedShifts);
    transaction.unassignShift(worker, exchangedShift);
    ejectedShifts.push(exchangedShift);
  }
  transaction.assignShift(worker, shift);

  // A chain that branches is rarely accepted, so only a single ejection continues it.
  const canContinue = ejectedShifts.length === 1 && depth < MAX_CHAIN_DEPTH;
  for (const ejectedShift of ejectedShifts) {
    const substitute = findLeastLoadedCandidate(context, ejectedShift);
    if (substitute) transaction.assignShift(substitute, ejectedShift);
    else if (canContinue) applyMove(context, ejectedShift, depth + 1);
  }
  if (ejectedShifts.length > 0) assignVacantShifts(context, worker);
  if (replacedWorker) assignVacantShifts(context, replacedWorker);
}
