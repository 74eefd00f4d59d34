import type { ShiftNode } from './graph';
import type { Random } from './random';

export interface SearchContext {
  /** The graph, which holds the current plan. */
  shifts: ShiftNode[];
  random: Random;
  minRestMinutes: number;
  overtimeThresholdMinutes: number;
}

/** A parameter that decays over one stage of the search. */
export interface DecayRange {
  initial: number;
  final: number;
}

export function interpolateGeometrically(
  { initial, final }: DecayRange,
  fraction: number,
): number {
  return initial * (final / initial) ** fraction;
}
