import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../../createFakeServices';
import { EMPTY_TILE_URL } from '../../tiles.fake';
import { Select } from './Select';

const BYTES_PER_MEGABYTE = 1e6;

export function OfflineSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const tiles = fakes.tiles.controls;
  const packs = fakes.offlinePacks.controls;
  const availability = useStore(tiles, (state) => state.availability);
  const { freeBytes, fault } = useStore(packs);
  return (
    <fieldset>
      <legend>Tiles and offline area</legend>
      <Select
        label="Tile provider"
        value={availability}
        options={['available', 'unreachable', 'tiles_fail', 'unresponsive'] as const}
        onChange={(value) => tiles.setState({ availability: value })}
      />
      <label>
        Tile URL
        <input
          placeholder="Empty tiles"
          onBlur={(event) => tiles.setState({ tileUrl: event.target.value || EMPTY_TILE_URL })}
        />
      </label>
      <Select
        label="Free space (MB)"
        value={freeBytes / BYTES_PER_MEGABYTE}
        options={[8000, 300, 299]}
        onChange={(megabytes) => packs.setState({ freeBytes: megabytes * BYTES_PER_MEGABYTE })}
      />
      <Select
        label="Download fault"
        value={fault}
        options={['none', 'stall', 'refuse', 'empty', 'oversize'] as const}
        onChange={(value) => packs.setState({ fault: value })}
      />
      <p>A download needs an available provider. Switch Online off and on to probe it at once.</p>
    </fieldset>
  );
}
