import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '@/dev/createFakeServices';
import type { FakeLocationControls } from '@/dev/location.fake';
import type { LocationPermission } from '@/lib/location/types';

import { Checkbox } from './Checkbox';
import { Select } from './Select';
import { WalkControls } from './WalkControls';

const PERMISSIONS: LocationPermission[] = ['requestable', 'precise', 'approximate', 'denied'];
const ACCURACIES_M = [8, 40, 800];
/** Long enough for the app to render its background state. */
const SETTINGS_VISIT_MS = 100;

export function LocationSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { controls } = fakes.location;
  const { permission, permissionResponse, isServiceEnabled, accuracyM, watchMode } =
    useStore(controls);

  /** On a phone the hiker leaves the app to change these, and the app rechecks them on return. */
  function changeSystemSettings(settings: Partial<FakeLocationControls>): void {
    fakes.appState.controls.setState({ isForeground: false });
    controls.setState(settings);
    setTimeout(() => fakes.appState.controls.setState({ isForeground: true }), SETTINGS_VISIT_MS);
  }

  return (
    <fieldset>
      <legend>Location</legend>
      <Select
        label="Permission"
        value={permission}
        options={PERMISSIONS}
        onChange={(value) => changeSystemSettings({ permission: value })}
      />
      <Select
        label="Answer to the dialog"
        value={permissionResponse}
        options={PERMISSIONS.slice(1)}
        onChange={(value) => controls.setState({ permissionResponse: value })}
      />
      <Checkbox
        label="Location services"
        isChecked={isServiceEnabled}
        onChange={(isChecked) => changeSystemSettings({ isServiceEnabled: isChecked })}
      />
      <Select
        label="Accuracy (m)"
        value={accuracyM}
        options={ACCURACIES_M}
        onChange={(value) => controls.setState({ accuracyM: value })}
      />
      <WalkControls location={fakes.location} />
      <p>GPS: {watchMode?.replace('_', ' ') ?? 'off'}</p>
    </fieldset>
  );
}
