/**
 * What the user changed in a form, to send in place of all of it: the other fields may have been
 * changed from another phone since it opened. Those in `together` go as one, like a city and its position.
 */
export function changedFields<Values extends object>(
  opened: Partial<Record<keyof Values, unknown>> | undefined,
  saved: Values,
  together: (keyof Values)[] = [],
): Partial<Values> {
  const isChanged = (name: keyof Values): boolean =>
    JSON.stringify(saved[name]) !== JSON.stringify(opened?.[name]);
  const names = (Object.keys(saved) as (keyof Values)[]).filter((name) =>
    together.includes(name) ? together.some(isChanged) : isChanged(name),
  );
  return Object.fromEntries(names.map((name) => [name, saved[name]])) as Partial<Values>;
}
