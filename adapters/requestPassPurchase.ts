import { type Purchase, purchaseErrorListener, requestPurchase } from 'expo-iap';

import { PASS_PRODUCT_ID } from '@/lib/entitlement/passProductId';

/**
 * Opens the store's purchase sheet and resolves to the purchases that it made. Rejects with the
 * store's error on both platforms: iOS rejects the request itself, while Android resolves it with
 * an empty list and reports the cause, a cancellation included, in an error event.
 */
export function requestPassPurchase(): Promise<Purchase[]> {
  let subscription: { remove(): void };
  return new Promise<Purchase[]>((resolve, reject) => {
    subscription = purchaseErrorListener(reject);
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PASS_PRODUCT_ID }, google: { skus: [PASS_PRODUCT_ID] } },
    }).then((result) => {
      const purchases = [result ?? []].flat();
      if (purchases.length > 0) resolve(purchases);
    }, reject);
  }).finally(() => subscription.remove());
}
