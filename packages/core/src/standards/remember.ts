/** Builds once for each object, so an index over data that never changes lives as long as the data. */
export function remember<Source extends object, Built>(
  build: (source: Source) => Built,
): (source: Source) => Built {
  const built = new WeakMap<Source, Built>();
  return (source) => {
    const known = built.get(source);
    if (known !== undefined) return known;
    const result = build(source);
    built.set(source, result);
    return result;
  };
}
