import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OWNERSHIP_STATES } from '../../billing.fake';
import type { FakeServices } from '../../createFakeServices';
import { Select } from './Select';

export function BillingSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { controls } = fakes.billing;
  const state = useStore(controls);
  return (
    <fieldset>
      <legend>App store</legend>
      <Select
        label="Store"
        value={state.availability}
        options={['available', 'unreachable', 'unresponsive'] as const}
        onChange={(availability) => controls.setState({ availability })}
      />
      <Select
        label="Next purchase"
        value={state.purchaseOutcome}
        options={['succeed', 'cancel', 'fail', 'pending'] as const}
        onChange={(purchaseOutcome) => controls.setState({ purchaseOutcome })}
      />
      <Select
        label="Delay (ms)"
        value={state.delayMs}
        options={[0, 2000, 8000]}
        onChange={(delayMs) => controls.setState({ delayMs })}
      />
      <Select
        label="Pass in the account"
        value={state.ownership}
        options={OWNERSHIP_STATES}
        onChange={(ownership) => controls.setState({ ownership })}
      />
      <p>Choose “owned” to approve a pending payment or to try Restore, and “revoked” to refund.</p>
    </fieldset>
  );
}
