import { createTransport } from 'nodemailer';

import { SECOND_MS } from '@/utils/time';

import type { Mailer } from '../context';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const PATIENCE_MS = 10 * SECOND_MS;

interface SmtpMailer extends Mailer {
  /** Connects and logs in without sending. */
  verify(): Promise<unknown>;
}

export function smtpMailer({ url, from }: { url: string; from: string }): SmtpMailer {
  const transport = createTransport({
    url,
    // A code never crosses a network unencrypted.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    verify: () => transport.verify(),
    async send({ to, subject, text }) {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    },
  };
}
