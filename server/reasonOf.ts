/** Why something failed, for an operator at the terminal. Logs take `{ err }` instead. */
export function reasonOf(error: unknown): string {
  // Node reports a host that refuses on both IPv4 and IPv6 as a bundle with no message of its own.
  if (error instanceof AggregateError) return error.errors.map(reasonOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}
