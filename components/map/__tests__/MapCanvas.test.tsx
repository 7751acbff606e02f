import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { MAP_PALETTES } from '@/lib/map/mapPalettes';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import type { MapSource } from '@/lib/map/styleTypes';
import { loadParkData } from '@/lib/park/loadParkData';
import type { CameraMove, MapViewProps } from '@/lib/services/MapView';
import { mapStore } from '@/lib/stores/mapStore';
import { settingsStore } from '@/lib/stores/settingsStore';

import { REFRAME_WINDOW_MS } from '../useCameraMove';

function getMapProps({ map }: FakeServices): MapViewProps {
  return map.controls.getState().props!;
}

function getCameraMoves({ map }: FakeServices): CameraMove[] {
  return map.controls.getState().cameraMoves;
}

function findChangedSourceIds(
  services: FakeServices,
  previousSources: readonly MapSource[],
): string[] {
  return getMapProps(services)
    .sources.filter((source) => !previousSources.includes(source))
    .map(({ id }) => id);
}

async function renderWithLocation(): Promise<FakeServices> {
  const services = createFakeServices();
  services.location.controls.setState({ permission: 'precise', position: PARK_CENTER });
  await renderApp({ services, hasPass: true });
  await advanceTime(1000);
  return services;
}

describe('the map', () => {
  test('acceptance 1: offline on a fresh install, it has the trails, 91 POIs and the banner', async () => {
    const { services } = await renderApp({ isOnline: false });

    expect(services.map.getSource('trails')).toMatchObject({
      data: 'file:///map/trail-lanes.geojson',
    });
    expect(services.map.getFeatures('pois')).toHaveLength(91);
    expect(screen.getByText('Map background needs internet')).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('labels the POIs in the current language', async () => {
    const { services } = await renderApp();
    await act(async () =>
      settingsStore.getStore(services).getState().updateSettings({ language: 'fi' }),
    );

    const names = services.map.getFeatures('pois').map(({ properties }) => properties?.name);
    expect(names).toEqual(loadParkData('fi').pois.map(({ name }) => name));
  });

  test('recolours its background when the theme changes', async () => {
    const { services } = await renderApp();
    await act(async () =>
      settingsStore.getStore(services).getState().updateSettings({ appearance: 'dark' }),
    );

    expect(getMapProps(services).backgroundColor).toBe(MAP_PALETTES.dark.land);
  });

  test('credits the provider while its tiles show', async () => {
    const services = createFakeServices();
    services.tiles.controls.setState({ availability: 'available' });
    await renderApp({ services, isOnline: true });

    expect(screen.getByText('OpenFreeMap © OpenMapTiles')).toBeOnTheScreen();
  });

  test('opens on a retry after its files failed to load', async () => {
    const services = createFakeServices();
    services.mapAssets.controls.setState({ isFailing: true });
    await renderApp({ services });
    expect(screen.getByText('The map did not open')).toBeOnTheScreen();

    services.mapAssets.controls.setState({ isFailing: false });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime();

    expect(screen.getByLabelText('Map of Nuuksio National Park')).toBeOnTheScreen();
  });

  test('explains its symbols in the legend', async () => {
    const app = await renderApp();
    await app.openSheet({ type: 'legend' });

    expect(screen.getByText('Unmarked trail, may be faint')).toBeOnTheScreen();
    expect(screen.getByText('Campfire site')).toBeOnTheScreen();
  });
});

describe('the status bar in the light theme', () => {
  async function renderSatelliteMap(): Promise<void> {
    const services = createFakeServices();
    services.tiles.controls.setState({ availability: 'available' });
    await renderApp({ services, isOnline: true });
    await act(async () =>
      settingsStore.getStore(services).getState().updateSettings({ mapStyle: 'satellite' }),
    );
    await advanceTime(1000);
  }

  function getBarStyles(): string[] {
    return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
  }

  test('is light over satellite imagery', async () => {
    await renderSatelliteMap();
    expect(getBarStyles()).toEqual(['dark-content', 'light-content']);
  });

  test('is dark again on another tab', async () => {
    await renderSatelliteMap();
    fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
    await advanceTime();

    expect(getBarStyles()).toEqual(['dark-content']);
  });
});

describe('frequent updates', () => {
  test('a location update changes only the location source', async () => {
    const services = await renderWithLocation();
    const { sources } = getMapProps(services);

    act(() => services.location.controls.setState({ position: { ...PARK_CENTER, lat: 60.311 } }));
    await advanceTime(1000);

    expect(findChangedSourceIds(services, sources)).toEqual(['location']);
  });

  test('a cursor move changes only the cursor source', async () => {
    const { services } = await renderApp();
    const { sources } = getMapProps(services);

    act(() => mapStore.getStore(services).getState().setCursor(PARK_CENTER));

    expect(findChangedSourceIds(services, sources)).toEqual(['cursor']);
  });
});

describe('the camera', () => {
  async function requestMove() {
    const { services } = await renderApp();
    const frame = { x: 0, y: 0, width: 390, height: 844 };
    const insets = { top: 47, right: 0, bottom: 34, left: 0 };
    fireEvent(screen.getByLabelText(/^Map of/), 'insetsChange', { nativeEvent: { frame, insets } });
    const state = mapStore.getStore(services).getState();
    act(() => state.moveCamera({ type: 'center', center: PARK_CENTER }));
    return {
      services,
      setSheetHeight: (height: number) => act(() => state.setSheetHeight(height)),
    };
  }

  test('frames its target again when the sheet height arrives just after it', async () => {
    const { services, setSheetHeight } = await requestMove();
    await advanceTime(100);
    setSheetHeight(420);

    expect(getCameraMoves(services).at(-1)?.padding.bottom).toBe(420);
  });

  test('stays when the sheet is dragged later', async () => {
    const { services, setSheetHeight } = await requestMove();
    await advanceTime(REFRAME_WINDOW_MS);
    setSheetHeight(420);

    expect(getCameraMoves(services)).toHaveLength(1);
  });

  test('stays once the hiker has started to pan', async () => {
    const { services, setSheetHeight } = await requestMove();
    act(() => services.map.startGesture());
    setSheetHeight(420);

    expect(getCameraMoves(services)).toHaveLength(1);
  });

  test('stops tracking the location on a pan', async () => {
    const { services } = await renderApp();
    const store = mapStore.getStore(services);
    act(() => store.getState().trackLocation(PARK_CENTER));

    act(() => services.map.startGesture());

    expect(store.getState().isTrackingLocation).toBe(false);
  });

  test('turns north up when the compass is pressed', async () => {
    const { services } = await renderApp();
    act(() =>
      getMapProps(services).onViewportChange({
        center: PARK_CENTER,
        zoom: 14,
        bearingDeg: 70,
        pitchDeg: 30,
      }),
    );

    fireEvent.press(screen.getByRole('button', { name: /^Compass/ }));

    expect(getCameraMoves(services).at(-1)).toMatchObject({ bearingDeg: 0, pitchDeg: 0 });
  });

  test('updates the scale bar', async () => {
    const { services } = await renderApp();
    act(() =>
      getMapProps(services).onViewportChange({
        center: PARK_CENTER,
        zoom: 10,
        bearingDeg: 0,
        pitchDeg: 0,
      }),
    );

    expect(screen.getByText('2 km')).toBeOnTheScreen();
  });
});
