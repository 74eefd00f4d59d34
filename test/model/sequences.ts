import fc from 'fast-check';

// For a longer search: MODEL_SEED=2 MODEL_RUNS=20 npx vitest run test/model
const SEED = Number(process.env.MODEL_SEED ?? 1);
export const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 1);
export const SEQUENCE_TIMEOUT_MS = 120_000;

/** Samples instead of asserting a property, because a concurrent failure does not shrink reliably. */
export function sampleSequences<Step>(
  stepArbitrary: fc.Arbitrary<Step>,
  { stepCount, sequenceCount }: { stepCount: number; sequenceCount: number },
): Step[][] {
  const sequenceArbitrary = fc.array(stepArbitrary, {
    minLength: stepCount,
    maxLength: stepCount,
  });
  return fc.sample(fc.noBias(sequenceArbitrary), {
    seed: SEED,
    numRuns: sequenceCount,
  });
}
