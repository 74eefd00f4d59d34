import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer, TEST_START_TIME } from '../support/testServer';
import { COMMANDS, type CommandName } from './commands';
import { listViolations } from './invariants';
import { createModel, type Model } from './model';
import { RUN_COUNT, sampleSequences, SEQUENCE_TIMEOUT_MS } from './sequences';
import { readSnapshot, type Snapshot } from './snapshot';

/** A run is one sequence with swap approval and one without. */
const MIN_SEQUENCE_COUNT = 2 * RUN_COUNT;
const MAX_SEQUENCE_COUNT = MIN_SEQUENCE_COUNT + 18;
const STEP_COUNT = 160;
/** The clock moves from Monday into Saturday, so documents expire and the first shifts start. */
const STEP_DURATION_MS = (5.25 * DAY_MS) / STEP_COUNT;

const COMMAND_WEIGHTS: Record<CommandName, number> = {
  assignWorker: 8,
  assignWithOverride: 6,
  assignAsAccepted: 6,
  applyAutoFill: 1,
  copyWeek: 2,
  publishRota: 5,
  acceptOffer: 10,
  acceptOffersInBulk: 6,
  cancelAssignment: 7,
  recordClockIn: 3,
  declineShift: 2,
  claimAnyShift: 12,
  claimAsAnyWorker: 12,
  approveClaim: 8,
  withdrawClaim: 6,
  offerSwap: 10,
  acceptSwapOffer: 6,
  tradeShifts: 12,
  approveSwap: 8,
  rejectSwap: 5,
  cancelShift: 1,
  editTimes: 4,
  editJob: 2,
  cancelSwap: 4,
  editHeadcount: 3,
  moveJob: 4,
  setQualifications: 4,
  releaseUnqualifiedShifts: 6,
  barWorker: 1,
  renewDocument: 6,
  revokeDocument: 2,
  expireDocuments: 1,
  approveTimeOff: 1,
  setCap: 3,
  removeWorker: 1,
};
const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

const choiceArbitrary = fc.noBias(fc.nat());
const commandArbitrary = fc.record({
  name: fc.oneof(
    ...COMMAND_NAMES.map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name],
    })),
  ),
  choices: fc.array(choiceArbitrary, { minLength: 4, maxLength: 4 }),
});
/** The commands of one step run concurrently. */
const stepArbitrary = fc.record({
  workerChoice: choiceArbitrary,
  shiftChoice: choiceArbitrary,
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 10 }),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves to the names of the commands that the server applied. */
async function runStep(
  model: Model,
  snapshot: Snapshot,
  { workerChoice, shiftChoice, commands }: Step,
) {
  const stepContext = {
    ...model,
    snapshot,
    admin: model.agency.admin,
    worker: model.workers[workerChoice % model.workers.length]!,
    shift: snapshot.shifts[shiftChoice % model.shiftIds.length]!,
  };
  const results = await Promise.all(
    commands.map(({ name, choices }) => {
      const remainingChoices = [...choices];
      return COMMANDS[name]({
        ...stepContext,
        pickItem: (items) => items[remainingChoices.pop()! % items.length],
      });
    }),
  );
  return commands.filter((_, index) => results[index]).map(({ name }) => name);
}

const server = await startTestServer();

async function runSequence(steps: Step[], swapNeedsApproval: boolean) {
  await server.setTime(TEST_START_TIME);
  const model = await createModel(server, swapNeedsApproval);
  const appliedNames: CommandName[] = [];
  let before = await readSnapshot(model);
  for (const [index, step] of steps.entries()) {
    server.clock.setTime(
      addMilliseconds(TEST_START_TIME, index * STEP_DURATION_MS),
    );
    const names = await runStep(model, before, step);
    const after = await readSnapshot(model);
    expect(
      listViolations({ model, before, after }),
      `step ${index} applied ${names.join(', ')}`,
    ).toEqual([]);
    appliedNames.push(...names);
    before = after;
  }
  return appliedNames;
}

test(
  'no random sequence of commands breaks a booking invariant',
  { timeout: MAX_SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS },
  async () => {
    const sequences = sampleSequences(stepArbitrary, {
      stepCount: STEP_COUNT,
      sequenceCount: MAX_SEQUENCE_COUNT,
    });
    const unappliedNames = new Set(COMMAND_NAMES);
    for (const [index, steps] of sequences.entries()) {
      // Which commands apply depends on their interleaving, so a rare one can need more sequences.
      if (index >= MIN_SEQUENCE_COUNT && unappliedNames.size === 0) break;
      for (const name of await runSequence(steps, index % 2 === 0))
        unappliedNames.delete(name);
    }

    expect([...unappliedNames], 'commands that never applied').toEqual([]);
  },
);
