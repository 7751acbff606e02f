import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '@/dev/createFakeServices';

import { Checkbox } from './Checkbox';

export function DeviceSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { network, appState, links } = fakes;
  const { isOnline } = useStore(network.controls);
  const { isForeground } = useStore(appState.controls);
  const { shouldFail } = useStore(links.controls);
  return (
    <fieldset>
      <legend>Device</legend>
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={(isChecked) => network.controls.setState({ isOnline: isChecked })}
      />
      <Checkbox
        label="In the foreground"
        isChecked={isForeground}
        onChange={(isChecked) => appState.controls.setState({ isForeground: isChecked })}
      />
      <Checkbox
        label="Links fail to open"
        isChecked={shouldFail}
        onChange={(isChecked) => links.controls.setState({ shouldFail: isChecked })}
      />
    </fieldset>
  );
}
