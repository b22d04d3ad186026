/** Caches `compute(object)` by object identity. `object` must be immutable. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) {
      cache.set(object, compute(object));
    }
    return cache.get(object);
  };
}
