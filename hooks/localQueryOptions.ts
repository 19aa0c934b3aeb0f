/** Options of a query that reads only the phone: it runs offline, never expires and is not retried. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
} as const;
