import { FAKE_RECEIPT, type FakeBilling } from '@/dev/billing.fake';
import { INITIAL_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { reduceEntitlement } from '@/lib/entitlement/reduceEntitlement';
import { storedEntitlement } from '@/lib/entitlement/storedEntitlement';
import type { Services } from '@/lib/services/Services';

/** Stores a paid pass and records it in the fake store. Call it before the app renders. */
export async function grantPass(services: Services & { billing: FakeBilling }): Promise<void> {
  const event = { type: 'purchase_verified', productId: FAKE_RECEIPT.productId } as const;
  await storedEntitlement.writeValue(
    services,
    reduceEntitlement(INITIAL_ENTITLEMENT, event, Date.now()),
  );
  services.billing.controls.setState({ ownership: 'owned' });
}
