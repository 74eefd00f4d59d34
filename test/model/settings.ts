// For a longer search: MODEL_SEED=2 MODEL_RUNS=20 npx vitest run test/model
export const SEED = Number(process.env.MODEL_SEED ?? 1);
export const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 1);
export const SEQUENCE_TIMEOUT_MS = 120_000;
