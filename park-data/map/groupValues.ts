/** Groups the values of `entries` by their keys, in the order of first appearance. */
export function groupValues<Key, Value>(entries: [Key, Value][]): [Key, Value[]][] {
  const groups = new Map<Key, Value[]>();
  for (const [key, value] of entries) {
    const values = groups.get(key) ?? [];
    values.push(value);
    groups.set(key, values);
  }
  return [...groups];
}
