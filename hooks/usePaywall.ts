import { useMutation, useQuery } from '@tanstack/react-query';

import type { Billing, PurchaseResult } from '@/types/billing';

import { usePhone } from './usePhone';
import { changeSettings } from './useSettings';

type Order = { offerId: string } | 'restore';

type Outcome = PurchaseResult | 'restored' | 'nothingToRestore';

async function place(billing: Billing, order: Order): Promise<Outcome> {
  if (order !== 'restore') return billing.purchase(order.offerId);
  return (await billing.restore()) ? 'restored' : 'nothingToRestore';
}

/** The store's offers, and the way to buy or restore one. */
export function usePaywall(billing: Billing, onPro: (how: 'purchased' | 'restored') => void) {
  const { crashes } = usePhone();
  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    networkMode: 'always',
    retry: false,
  });
  const order = useMutation({
    mutationFn: async (wanted: Order) => {
      const outcome = await place(billing, wanted);
      changeSettings({ isPro: await billing.isPro() });
      return outcome;
    },
    onSuccess: (outcome) => {
      if (outcome === 'purchased' || outcome === 'restored') onPro(outcome);
    },
    onError: crashes.record,
  });
  return { offers, order, outcome: order.isError ? ('unreachable' as const) : order.data };
}
