/** A seeded pseudorandom generator (Mulberry32). */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  drawFraction() {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  drawInteger(bound: number) {
    return Math.floor(this.drawFraction() * bound);
  }

  drawBoolean(probability = 0.5) {
    return this.drawFraction() < probability;
  }

  /** Returns undefined when `values` is empty. */
  drawElement<Value>(values: readonly Value[]): Value {
    return values[this.drawInteger(values.length)];
  }

  drawId() {
    return [0, 1].map(() => this.drawInteger(2 ** 32).toString(36)).join("-");
  }
}
