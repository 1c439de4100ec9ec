/** A Park-Miller generator of numbers between 0 and 1. seed is a positive integer. */
export function createUniformGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_234_567_891) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
