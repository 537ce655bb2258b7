/** Repeatable randomness: every figure is a function of a name and a time, so nothing is stored. */

export function seedOf(name: string): number {
  return [...name].reduce((hash, letter) => Math.imul(hash ^ letter.codePointAt(0)!, 0x01000193), 0x811c9dc5);
}

/** Evenly spread over −1 to 1. */
export function scatter(seed: number, index: number): number {
  let bits = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0xc2b2ae35);
  bits = Math.imul(bits ^ (bits >>> 13), 0x27d4eb2f);
  return (bits ^ (bits >>> 16)) / 2 ** 31;
}

/** One trait of a named thing, from `min` to `max`. */
export function trait(name: string, min: number, max: number): number {
  return min + ((scatter(seedOf(name), 0) + 1) / 2) * (max - min);
}

/** Looks like a random walk with steps of about 1, but stays bounded and can be read at any step. */
export function wander(seed: number, step: number, octaves: number): number {
  let sum = 0;
  for (let octave = 0; octave < octaves; octave++) {
    const position = step / 2 ** octave;
    const cell = Math.floor(position);
    const [left, right] = [scatter(seed + octave, cell), scatter(seed + octave, cell + 1)];
    sum += (left + (right - left) * (position - cell)) * Math.SQRT2 ** octave;
  }
  return sum * 0.85;
}
