const MAX_CACHE_SIZE = 100_000;

/** Caches a parser of cells that a file repeats many times, such as labels and dates. */
export function memoize<Value extends NonNullable<unknown> | null>(
  parse: (text: string) => Value,
): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    const cachedValue = cache.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = parse(text);
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(text, value);
    return value;
  };
}
