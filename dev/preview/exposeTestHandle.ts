import { router } from 'expo-router';

import type { Services } from '@/lib/services/Services';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { sheetStore, type SheetRoute } from '@/lib/stores/sheetStore';

import { FAKE_RECEIPT } from '../billing.fake';
import type { FakeServices } from '../createFakeServices';

interface TestHandle {
  fakes: FakeServices;
  services: Services;
  buyPass(): Promise<void>;
  navigate(href: string): void;
  openSheet(sheet: SheetRoute): void;
}

declare global {
  interface Window {
    kaarna: TestHandle;
  }
}

/** Sets `window.kaarna`, through which browser tests arrange the preview. */
export function exposeTestHandle(fakes: FakeServices, services: Services): void {
  window.kaarna = {
    fakes,
    services,
    buyPass() {
      fakes.billing.controls.setState({ ownership: 'owned' });
      return entitlementStore.getStore(services).getState().grantPurchase(FAKE_RECEIPT);
    },
    navigate: (href) => router.navigate(href),
    openSheet: (sheet) => sheetStore.getStore(services).getState().openSheet(sheet),
  };
}
