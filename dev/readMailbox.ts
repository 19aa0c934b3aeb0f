// Runs in the browser, on a phone and in Node alike.
import type { Channel } from '@/domain/api/addresses';
import type { Instant } from '@/types/measures';

export interface Message {
  channel: Channel;
  to: string;
  /** Empty for a text message. */
  subject: string;
  text: string;
  code: string | null;
  receivedAt: Instant;
}

/** What the development mailbox holds, newest first: everything, or one address's messages. */
export async function readMailbox(mailboxUrl: string, to?: string): Promise<Message[]> {
  const response = await fetch(
    `${mailboxUrl}/messages${to ? `?to=${encodeURIComponent(to)}` : ''}`,
  );
  if (!response.ok) throw new Error(`The mailbox answered ${response.status}.`);
  return response.json();
}

/** A code is in the mailbox by the time the server has answered the request for it. */
export async function latestCode(mailboxUrl: string, to: string): Promise<string> {
  const [newest] = await readMailbox(mailboxUrl, to);
  if (!newest?.code) throw new Error(`The mailbox has no code for ${to}.`);
  return newest.code;
}
