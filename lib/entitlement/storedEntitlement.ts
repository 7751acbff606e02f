import { defineStoredValue } from '@/lib/persistence/defineStoredValue';

import { entitlementSchema, INITIAL_ENTITLEMENT } from './entitlement';

export const storedEntitlement = defineStoredValue({
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: INITIAL_ENTITLEMENT,
});
