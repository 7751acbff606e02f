import type { MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

export type MapPointerEvent = MapMouseEvent | MapTouchEvent;

/** The default of both iOS and Android. */
const LONG_PRESS_DELAY_MS = 500;

/** Reports clicks as presses, and right clicks and held pointers as long presses. */
export function listenToPresses(
  map: MapLibreMap,
  onPress: (event: MapPointerEvent) => void,
  onLongPress: (event: MapPointerEvent) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;

  function cancelTimer(): void {
    clearTimeout(timer);
  }

  function reportLongPress(event: MapPointerEvent): void {
    cancelTimer();
    // A held touch can raise `contextmenu` as well.
    if (!hasLongPressed) onLongPress(event);
    hasLongPressed = true;
  }

  function startTimer(event: MapPointerEvent): void {
    cancelTimer();
    hasLongPressed = false;
    timer = setTimeout(() => reportLongPress(event), LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const type of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'dragstart',
    'remove',
  ] as const) {
    map.on(type, cancelTimer);
  }
  map.on('movestart', (event) => event.originalEvent && cancelTimer());
  map.on('contextmenu', reportLongPress);
  map.on('click', (event) => hasLongPressed || onPress(event));
}
