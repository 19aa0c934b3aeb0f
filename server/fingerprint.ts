import { createHmac } from 'node:crypto';

/** Stands in for a code or an address in the database. Without the secret it cannot be guessed. */
export function fingerprint(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');
}
