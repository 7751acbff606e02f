export interface Product {
  productId: string;
  /** Formatted by the store, in the account's currency. */
  price: string;
}

/** A purchase that the store's API on the device reports as purchased and not revoked. */
export interface Receipt {
  productId: string;
  transactionId: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'already_owned' };

/** The app store's billing for the pass. A call rejects when the store is unreachable or refuses. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  /** May prompt for sign-in, so only the Restore button calls it. */
  restore(): Promise<Receipt | null>;
  /** Reads the account's purchase without a prompt. Fires `onRevoked` when it finds a revocation. */
  queryPurchase(): Promise<Receipt | null>;
  /** Acknowledges a stored purchase; idempotent. Google Play refunds one left open for 3 days. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Fires for every completed purchase, including a pending one that is approved later. */
  onPurchased(listener: (receipt: Receipt) => void): () => void;
  onRevoked(listener: () => void): () => void;
}
