import { z } from 'zod';

export const entitlementSchema = z.object({
  state: z.enum(['none', 'trial', 'active', 'expired']),
  trialStartedAt: z.iso.datetime().nullable(),
  /** The clock at the latest trial check. An earlier reading means that the clock was set back. */
  trialCheckedAt: z.iso.datetime().nullable().default(null),
  trialUsed: z.boolean(),
  /** Stays set after a revocation, which distinguishes that from an expired trial. */
  productId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const INITIAL_ENTITLEMENT: Entitlement = {
  state: 'none',
  trialStartedAt: null,
  trialCheckedAt: null,
  trialUsed: false,
  productId: null,
  verifiedAt: null,
};

export function hasPass({ state }: Entitlement): boolean {
  return state === 'trial' || state === 'active';
}

export function canStartTrial({ state, trialUsed }: Entitlement): boolean {
  return state === 'none' && !trialUsed;
}
