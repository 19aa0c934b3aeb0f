import escapeHtml from 'escape-html';

import type { Message } from '../readMailbox';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid #8886; border-radius: 10px; margin: 1rem 0; padding: 1rem }
  h2 { font-size: 1.1rem; margin: 0.25rem 0 }
  strong { display: block; font-size: 2rem; letter-spacing: 0.08em; user-select: all }
  p { margin: 0; overflow-wrap: anywhere; white-space: pre-line }`;

function article({ to, subject, text, code, receivedAt }: Message): string {
  const time = new Date(receivedAt).toLocaleTimeString('en-GB');
  return `<article>
    <p>To ${escapeHtml(to)} at ${time}</p>
    <h2>${escapeHtml(subject || 'Text message')}</h2>
    <strong>${code ?? ''}</strong>
    <details><summary>Whole message</summary><p>${escapeHtml(text)}</p></details>
  </article>`;
}

export function mailboxPage(messages: Message[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Evenrise mailbox</title>
    <style>${STYLE}</style>
    <h1>Evenrise mailbox</h1>
    <p>Mail and text messages from the development server end here. Reload for new ones.</p>
    ${messages.map(article).join('') || '<article>Nothing yet. Ask for a code in the app.</article>'}
    </html>`;
}
