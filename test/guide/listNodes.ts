/** Returns `value` and all of its descendants, each with its dotted property path. */
export function listNodes(value: unknown, path = ''): { path: string; value: unknown }[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    { path, value },
    ...children.flatMap(([key, child]) => listNodes(child, path ? `${path}.${key}` : key)),
  ];
}
