/** A lookup that is built when it is first used. Its answers keep the order of `all`. */
export function lookup<Item>(
  all: () => Item[],
  keysOf: (item: Item) => string[],
): (key: string) => Item[] {
  const index = new Map<string, Item[]>();
  return (wanted) => {
    if (index.size === 0) {
      for (const item of all()) {
        for (const key of new Set(keysOf(item))) {
          if (!index.has(key)) index.set(key, []);
          index.get(key)!.push(item);
        }
      }
    }
    return index.get(wanted) ?? [];
  };
}
