/** Returns the entries of `next` that differ from those of `previous`, compared as JSON. */
export function pickChanged<Values extends object>(
  previous: Values,
  next: Values,
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const key in next) {
    if (JSON.stringify(next[key]) !== JSON.stringify(previous[key])) changed[key] = next[key];
  }
  return changed;
}
