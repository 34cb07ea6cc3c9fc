import { createHash } from 'node:crypto';

/** A reproducible source of random values: the n-th value is a hash of the seed and n. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to but excluding `limit`. */
  drawInteger(limit: number): number {
    return createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() % limit;
  }

  drawChance(percent: number): boolean {
    return this.drawInteger(100) < percent;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(Math.max(items.length, 1))];
  }
}
