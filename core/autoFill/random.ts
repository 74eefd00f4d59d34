const UINT32_RANGE = 2 ** 32;

/** A seeded pseudorandom number generator (Mulberry32). */
export class Random {
  // A typed array wraps on overflow and keeps the state unboxed.
  private readonly state: Int32Array;

  constructor(seed: number) {
    this.state = Int32Array.of(seed);
  }

  /** Uniform in [0, 1). */
  drawFraction(): number {
    let bits = ((this.state[0] ?? 0) + 0x6d2b79f5) | 0;
    this.state[0] = bits;
    bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  }

  /** A uniform integer in [0, `length`). */
  drawIndex(length: number): number {
    return Math.floor(this.drawFraction() * length);
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawIndex(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
}
