import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { PASS_PRODUCT_ID } from '@/lib/entitlement/passProductId';
import type { Billing, Receipt } from '@/lib/services/Billing';

import { requestPassPurchase } from './requestPassPurchase';

/** The error codes that are outcomes of a purchase and not failures. */
const STATUS_BY_ERROR_CODE = new Map<unknown, 'cancelled' | 'pending' | 'already_owned'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'already_owned'],
]);

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && purchase.revocationDateIOS != null;
}

function isValidPass(purchase: Purchase): boolean {
  return (
    purchase.productId === PASS_PRODUCT_ID &&
    purchase.purchaseState === 'purchased' &&
    !isRevoked(purchase)
  );
}

/** On iOS the list is the whole history, with refunded purchases. */
async function getPassPurchases(): Promise<Purchase[]> {
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return purchases.filter(({ productId }) => productId === PASS_PRODUCT_ID);
}

/**
 * The App Store marks a refunded purchase, so an empty history, as when signed out, proves nothing.
 * Google Play only omits it, and answers from a cache while offline.
 */
async function isRevocationProven(invalidPurchases: Purchase[]): Promise<boolean> {
  if (Platform.OS === 'ios') return invalidPurchases.some(isRevoked);
  return (await getNetworkStateAsync()).isInternetReachable === true;
}

/** Every call starts with `initConnection`, which reconnects after a drop and is otherwise a no-op. */
export function createStoreBilling(): Billing {
  const purchasesByTransactionId = new Map<string, Purchase>();
  const revocationListeners = new Set<() => void>();

  function registerPurchase(purchase: Purchase): Receipt {
    purchasesByTransactionId.set(purchase.id, purchase);
    return { productId: purchase.productId, transactionId: purchase.id };
  }

  async function queryPurchase(): Promise<Receipt | null> {
    const initialPurchaseCount = purchasesByTransactionId.size;
    await initConnection();
    const purchases = await getPassPurchases();
    const validPurchase = purchases.find(isValidPass);
    if (validPurchase) return registerPurchase(validPurchase);

    const isProven = await isRevocationProven(purchases);
    // A purchase that completed during the query is newer than the query's result.
    if (isProven && purchasesByTransactionId.size === initialPurchaseCount) {
      revocationListeners.forEach((listener) => listener());
    }
    return null;
  }

  return {
    queryPurchase,

    async getProduct() {
      await initConnection();
      const product = (await fetchProducts({ skus: [PASS_PRODUCT_ID], type: 'in-app' }))?.[0];
      // Android returns an unknown product as an entry without a price.
      if (!product?.displayPrice) {
        throw new Error(`The store has no price for productId=${PASS_PRODUCT_ID}`);
      }
      return { productId: product.id, price: product.displayPrice };
    },

    async purchase() {
      try {
        await initConnection();
        const purchase = (await requestPassPurchase()).find(isValidPass);
        return purchase
          ? { status: 'purchased', receipt: registerPurchase(purchase) }
          : { status: 'pending' };
      } catch (error) {
        const status = STATUS_BY_ERROR_CODE.get((error as { code?: unknown }).code);
        if (!status) throw error;
        return { status };
      }
    },

    async restore() {
      await initConnection();
      // iOS rejects a cancelled sign-in without an error code, like any other failure.
      await restorePurchases();
      return queryPurchase();
    },

    async finishPurchase({ transactionId }) {
      const purchase = purchasesByTransactionId.get(transactionId);
      if (!purchase) throw new Error(`No purchase has transactionId=${transactionId}`);
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await finishTransaction({ purchase, isConsumable: false });
    },

    onPurchased(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (isValidPass(purchase)) listener(registerPurchase(purchase));
      });
      return () => subscription.remove();
    },

    onRevoked(listener) {
      revocationListeners.add(listener);
      return () => revocationListeners.delete(listener);
    },
  };
}
