import './preview.css';

import type { ReactElement, ReactNode } from 'react';

import type { FakeServices } from '../createFakeServices';
import { BatterySection } from './panel/BatterySection';
import { BillingSection } from './panel/BillingSection';
import { DeviceSection } from './panel/DeviceSection';
import { HandoffSection } from './panel/HandoffSection';
import { LocationSection } from './panel/LocationSection';
import { OfflineSection } from './panel/OfflineSection';

interface PreviewFrameProps {
  fakes: FakeServices;
  children: ReactNode;
}

/** Shows the app at phone size beside the panel that sets the fakes. */
export function PreviewFrame({ fakes, children }: PreviewFrameProps): ReactElement {
  return (
    <div className="preview">
      <div className="preview-phone">{children}</div>
      <aside className="preview-panel" aria-label="Simulated device">
        <h1>Simulated device</h1>
        <DeviceSection fakes={fakes} />
        <LocationSection fakes={fakes} />
        <BatterySection fakes={fakes} />
        <BillingSection fakes={fakes} />
        <OfflineSection fakes={fakes} />
        <HandoffSection fakes={fakes} />
      </aside>
    </div>
  );
}
