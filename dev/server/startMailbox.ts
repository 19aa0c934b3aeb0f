import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import cors from '@fastify/cors';
import { fastify } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { SmsSender } from '@/server/context';

import type { Message } from '../readMailbox';
import { LOCAL_ORIGINS } from './localOrigins';
import { mailboxPage } from './mailboxPage';

const MESSAGES_KEPT = 1000;

type Keep = (message: Omit<Message, 'code' | 'receivedAt'>) => void;

async function startSmtp(keep: Keep) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo)
            keep({ channel: 'email', to: address, subject, text });
          done();
        }, done);
    },
  });
  smtp.on('error', (error) => console.error('The mailbox lost a connection:', error.message));
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address();
  if (typeof address !== 'object' || !address) throw new Error('The SMTP server has no port.');
  return {
    url: `smtp://127.0.0.1:${address.port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

/** A real SMTP server on loopback and a stand-in for a text carrier, both read over HTTP. */
export async function startMailbox(listenOn: { host: string; port: number }) {
  let messages: Message[] = [];
  const keep: Keep = (message) => {
    const code = /\d{8,}/.exec(message.text)?.[0] ?? null;
    messages = [{ ...message, code, receivedAt: Date.now() }, ...messages].slice(0, MESSAGES_KEPT);
  };
  const sms: SmsSender = {
    send: async (message) => keep({ channel: 'sms', subject: '', ...message }),
  };

  const web = fastify();
  await web.register(cors, { origin: LOCAL_ORIGINS });
  web.get('/', (_, reply) => reply.type('text/html; charset=utf-8').send(mailboxPage(messages)));
  web.get<{ Querystring: { to?: string } }>('/messages', async ({ query }) =>
    messages.filter(({ to }) => query.to === undefined || to === query.to),
  );
  const url = await web.listen(listenOn);
  const smtp = await startSmtp(keep);

  return { url, smtpUrl: smtp.url, sms, stop: () => Promise.all([web.close(), smtp.stop()]) };
}
