import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_SLOTS, type MapSlot } from '../styleTypes';

export const BACKGROUND_LAYER_ID = 'background';

/** Returns the id of the hidden layer below which the layers of `slot` are inserted. */
export function getSlotAnchorId(slot: MapSlot): string {
  return `slot-${slot}`;
}

/**
 * Builds the style that the map loads once. Replacing a style reloads every source, so all that
 * can change is added to it as a `MapSource`. `backgroundColor` is the initial one.
 */
export function buildBaseStyle(
  glyphUrlTemplate: string,
  backgroundColor: string,
): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphUrlTemplate,
    sources: {},
    layers: [
      {
        id: BACKGROUND_LAYER_ID,
        type: 'background',
        paint: { 'background-color': backgroundColor },
      },
      ...MAP_SLOTS.map((slot) => ({
        id: getSlotAnchorId(slot),
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}
