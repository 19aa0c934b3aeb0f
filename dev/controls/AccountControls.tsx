import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { sendSignInCode, signInWithCode } from '@/hooks/accountActions';
import { useAccount } from '@/hooks/useAccount';
import { usePhone } from '@/hooks/usePhone';
import type { Phone } from '@/services/phone';

import { MAILBOX_URL, offlineSwitch } from '../browser/browserNetwork';
import { latestCode, readMailbox, type Message } from '../readMailbox';
import { TEST_LOGINS } from '../testLogins';
import { DevButton } from './DevButton';
import { subscribe } from './StoreControls';

/** Runs the real code flow, reading the code from the development mailbox. */
async function signInThroughMailbox(phone: Phone, address: string): Promise<void> {
  const { requestId } = await sendSignInCode(phone, { channel: 'email', address });
  const code = await latestCode(MAILBOX_URL, address);
  await signInWithCode(phone, { requestId, code, adoptGuestData: true });
}

async function signInAsTestLogin(phone: Phone, plan: keyof typeof TEST_LOGINS): Promise<void> {
  await signInThroughMailbox(phone, TEST_LOGINS[plan]);
  await subscribe(plan === 'pro' ? 'active' : 'none');
}

export function AccountControls() {
  const phone = usePhone();
  const { account, status, canSignIn } = useAccount();
  const { isOffline } = useStore(offlineSwitch);
  const [messages, setMessages] = useState<Message[]>();

  // Browser tests sign in with an address of their own.
  useEffect(() => {
    Object.assign(window, { signIn: (address: string) => signInThroughMailbox(phone, address) });
  }, [phone]);

  if (!canSignIn) {
    return (
      <section>
        <h2>Account</h2>
        <p>No backend is running. The terminal says how to connect PostgreSQL.</p>
      </section>
    );
  }
  return (
    <section>
      <h2>Account</h2>
      <p>{account ? `${account.address}: ${status}` : status}</p>
      <DevButton label="Test login: free" action={() => signInAsTestLogin(phone, 'free')} />
      <DevButton label="Test login: Pro" action={() => signInAsTestLogin(phone, 'pro')} />
      <p>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={({ target }) => offlineSwitch.setState({ isOffline: target.checked })}
          />
          Offline
        </label>
      </p>
      <DevButton label="Show codes" action={() => readMailbox(MAILBOX_URL).then(setMessages)} />
      <a href={MAILBOX_URL} target="_blank" rel="noreferrer">
        Open the mailbox
      </a>
      {messages?.length === 0 && <p>The mailbox is empty.</p>}
      {messages?.slice(0, 3).map(({ code, to, receivedAt }) => (
        <div key={`${receivedAt} ${code}`}>
          <strong>{code}</strong> for {to}
        </div>
      ))}
    </section>
  );
}
