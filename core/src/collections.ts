/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<K, V>(values: Iterable<V>, keyOf: (value: V) => K): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Orders ids, days and instants the same way on every device, which `localeCompare` would not. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function sumOf<V>(values: readonly V[], amountOf: (value: V) => number): number {
  return values.reduce((sum, value) => sum + amountOf(value), 0);
}

/** The order of keys counts, so it suits copies of one object. */
export function sameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
