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

/** Where a scan of at most `MAX_SCAN_LENGTH` consecutive items starts. It wraps around. */
function drawScanOffset(itemCount: number, random: Random): number {
  return itemCount <= MAX_SCAN_LENGTH ? 0 : random.drawIndex(itemCount);
}

function getWrappedItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index < items.length ? index : index - items.length];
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
  const { candidates } = shift;
  const offset = drawScanOffset(candidates.length, random);
  const endIndex = offset + Math.min(candidates.length, MAX_SCAN_LENGTH);
  for (let index = offset; index < endIndex; index += 1) {
    const worker = getWrappedItem(candidates, index);
    if (!worker) break;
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
  const { candidateShifts } = worker;
  const offset = drawScanOffset(candidateShifts.length, random);
  const endIndex = offset + Math.min(candidateShifts.length, MAX_SCAN_LENGTH);
  for (let index = offset; index < endIndex; index += 1) {
    const shift = getWrappedItem(candidateShifts, index);
    if (!shift || worker.remainingMinutes < worker.shortestShiftMinutes) break;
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
