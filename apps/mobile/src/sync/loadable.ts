/** Something on its way from the device or the server. Data that is held stays on screen through any error. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

type DataOf<Parts> = { [Name in keyof Parts]: Parts[Name] extends Loadable<infer Data> ? Data : never };

/** Has data once every part has: `allOf({ profile, standards })`. */
export function allOf<Parts extends Record<string, Loadable<unknown>>>(
  parts: Parts,
): Loadable<DataOf<Parts>> {
  const missing = Object.values(parts).filter((part) => part.data === undefined);
  const entries = Object.entries(parts).map(([name, part]) => [name, part.data]);
  return withData(missing, missing.length > 0 ? undefined : (Object.fromEntries(entries) as DataOf<Parts>));
}

/** Data worked out from other loadables, whose errors and retry it shares. */
export const withData = <Data>(
  sources: readonly Loadable<unknown>[],
  data: Data | undefined,
): Loadable<Data> => ({
  data,
  error: sources.find((source) => source.error)?.error ?? null,
  refetch: () => sources.forEach((source) => source.refetch()),
});
