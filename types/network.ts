/** Sends one HTTP request to the API. `path` starts with a slash and includes the query string. */
export type ApiTransport = (path: string, init: RequestInit) => Promise<Response>;

/** Calls `onChange` when the connection is lost or regained. Returns the unsubscribe function. */
export type WatchConnectivity = (onChange: (isOnline: boolean) => void) => () => void;
