const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a function that yields numbers in [0, 1), in a sequence fixed by the string `seed`. */
export function createSeededRandom(seed) {
  let state = 1;
  for (const character of seed) {
    state = ((state * MULTIPLIER + character.codePointAt(0) * 104729) % (MODULUS - 1)) + 1;
  }
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
