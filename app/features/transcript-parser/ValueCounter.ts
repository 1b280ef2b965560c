/** Counts the occurrences of each value. */
export class ValueCounter<Value> {
  readonly counts = new Map<Value, number>();

  add(value: Value): void {
    this.counts.set(value, this.getCount(value) + 1);
  }

  getCount(value: Value): number {
    return this.counts.get(value) ?? 0;
  }

  /** Returns the most frequent value; of equally frequent ones, the first that was added. */
  getMode(): Value | undefined {
    let mode: Value | undefined;
    let modeCount = 0;
    this.counts.forEach((count, value) => {
      if (count <= modeCount) return;
      mode = value;
      modeCount = count;
    });
    return mode;
  }
}
