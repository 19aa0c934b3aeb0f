import { changeSettings } from '@/hooks/useSettings';

import { answerPurchasesWith, sandboxBilling, setSubscription } from '../sandboxBilling';
import { DevButton } from './DevButton';

export async function subscribe(...subscription: Parameters<typeof setSubscription>) {
  await setSubscription(...subscription);
  changeSettings({ isPro: await sandboxBilling.isPro() });
}

export function StoreControls() {
  return (
    <section>
      <h2>Sandbox store</h2>
      <DevButton label="Grant Pro" action={() => subscribe('active')} />
      <DevButton label="End Pro" action={() => subscribe('none')} />
      <DevButton label="Pro to restore" action={() => subscribe('owned')} />
      <DevButton label="Accept purchases" action={() => answerPurchasesWith('purchased')} />
      <DevButton label="Cancel purchases" action={() => answerPurchasesWith('cancelled')} />
      <DevButton label="Refuse purchases" action={() => answerPurchasesWith('refused')} />
    </section>
  );
}
