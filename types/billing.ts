export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** As the store words it, with the currency. */
  price: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

/** The store that sells Pro. A call rejects if the store cannot be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<PurchaseResult>;
  /** Resolves to whether an earlier purchase was found. */
  restore(): Promise<boolean>;
  isPro(): Promise<boolean>;
}
