import { sumBy } from '../collections';
import { ANNEALING_STAGES, runAnnealingStage } from './annealing';
import { getMoveLimit, getSweepCount } from './budget';
import { buildGraph, type ShiftNode } from './graph';
import type { AutoFillProblem, ProposedAssignment } from './problem';
import { Random } from './random';
import { buildInitialPlan } from './relaxation';
import type { SearchContext } from './searchContext';

/** The relaxation takes about half of the running time. */
const RELAXATION_PERCENT = 50;

function createProgressReporter(
  onProgress?: (percent: number) => void,
): (percent: number) => void {
  let reportedPercent = 0;
  return (percent) => {
    if (Math.floor(percent) <= reportedPercent) return;
    reportedPercent = Math.floor(percent);
    onProgress?.(reportedPercent);
  };
}

function listProposals(shifts: ShiftNode[]): ProposedAssignment[] {
  return shifts
    .flatMap((shift) =>
      shift.assignees.map((worker) => ({
        shiftIndex: shift.index,
        workerIndex: worker.index,
      })),
    )
    .sort(
      (first, second) =>
        first.shiftIndex - second.shiftIndex ||
        first.workerIndex - second.workerIndex,
    );
}

/**
 * Proposes workers for the vacancies of one week: see docs/auto-fill.md. The same `problem`
 * gives the same plan. `onProgress` receives increasing whole percentages, ending with 100.
 */
export function searchPlan(
  problem: AutoFillProblem,
  onProgress?: (percent: number) => void,
): ProposedAssignment[] {
  const shifts = buildGraph(problem);
  const context: SearchContext = {
    shifts,
    random: new Random(problem.seed),
    minRestMinutes: problem.minRestMinutes,
    overtimeThresholdMinutes: problem.overtimeThresholdMinutes,
  };
  const vacancyCount = sumBy(shifts, (shift) => shift.vacancyCount);
  const reportProgress = createProgressReporter(onProgress);

  buildInitialPlan(context, getSweepCount(vacancyCount), (fraction) =>
    reportProgress(fraction * RELAXATION_PERCENT),
  );

  const stagePercent = (100 - RELAXATION_PERCENT) / ANNEALING_STAGES.length;
  for (const [stageIndex, stage] of ANNEALING_STAGES.entries()) {
    const moveLimit = getMoveLimit(stage, vacancyCount);
    runAnnealingStage(context, stage, moveLimit, (fraction) =>
      reportProgress(
        RELAXATION_PERCENT + (stageIndex + fraction) * stagePercent,
      ),
    );
  }

  reportProgress(100);
  return listProposals(shifts);
}
