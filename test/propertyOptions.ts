/** A fixed seed, so that a property test checks the same cases on every run. */
export const SEEDED = { seed: 20270111, numRuns: 200 };
