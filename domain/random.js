/** Returns a generator of numbers in [0, 1) whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  // FNV-1a turns the seed into the initial state of a Mulberry32 generator.
  let state = 0x811c9dc5;
  for (const character of seed) state = Math.imul(state ^ character.codePointAt(0), 0x01000193);

  return function getRandom() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}
