import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { FAKE_MAP_FILES } from '@/dev/mapAssets.fake';
import { buildAllMapSources } from '@/dev/testing/buildAllMapSources';
import { CAMERA_OPTIONS } from '@/lib/map/cameraOptions';
import { createPointFeature } from '@/lib/map/geoJson';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import { buildBaseStyle } from '@/lib/map/style/buildBaseStyle';
import { buildCursorSource } from '@/lib/map/style/buildMarkerSources';
import type { CameraMove, MapViewProps } from '@/lib/services/MapView';

import { MapLibreMapView } from '../MapLibreMapView';

// The library's own JavaScript runs; only its native modules are replaced.
const mockNativeModule = { setStop: jest.fn(), queryRenderedFeaturesWithBounds: jest.fn() };

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeModule = new Proxy(
    {},
    {
      get: (_, name: keyof typeof mockNativeModule) =>
        mockNativeModule[name] ?? (() => ({ remove() {} })),
    },
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? nativeModule : registry.getEnforcing(name),
  };
});

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const CAMERA_MOVE: CameraMove = {
  center: PARK_CENTER,
  zoom: 14,
  padding: { top: 60, right: 0, bottom: 400, left: 0 },
  durationMs: 600,
  easing: 'linear',
};

function renderMap(overrides: Partial<MapViewProps> = {}): MapViewProps {
  const props: MapViewProps = {
    baseStyle: buildBaseStyle(FAKE_MAP_FILES.glyphUrlTemplate, '#FFFFFF'),
    backgroundColor: '#FFFFFF',
    iconUris: FAKE_MAP_FILES.iconUris,
    sources: buildAllMapSources(),
    cameraOptions: CAMERA_OPTIONS,
    cameraMove: null,
    pressableLayerIds: ['pois'],
    pressRadius: 22,
    accessibilityLabel: 'Map',
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onViewportChange: jest.fn(),
    onGestureStart: jest.fn(),
    ...overrides,
  };
  render(<MapLibreMapView {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return props;
}

function findNativeViews(name: string): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(({ type }) => type === name);
}

async function emitNativeEvent(name: string, nativeEvent: object | null = null): Promise<void> {
  await act(async () => screen.getByTestId('map').props[name]({ nativeEvent }));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockNativeModule.setStop.mockClear();
});

describe('MapLibreMapView', () => {
  test.each([null, 'topo', 'satellite'] as const)(
    'renders every layer of style %s on its source, below its anchor',
    (styleId) => {
      const { sources } = renderMap({ sources: buildAllMapSources({ styleId }) });
      const [, ...sourceLayers] = findNativeViews('MLRNLayer');

      expect(sourceLayers.map(({ props }) => [props.id, props.source, props.beforeId])).toEqual(
        sources.flatMap((source) =>
          source.layers.map(({ id, slot }) => [id, source.id, `slot-${slot}`]),
        ),
      );
    },
  );

  test('recolours the background without replacing the style', () => {
    const props = renderMap();
    const { mapStyle } = screen.getByTestId('map').props;

    screen.rerender(<MapLibreMapView {...props} backgroundColor="#161B17" />);

    expect(screen.getByTestId('mlrn-background-layer').props).toMatchObject({
      id: props.baseStyle.layers[0].id,
      reactStyle: { backgroundColor: { stylevalue: { value: processColor('#161B17') } } },
    });
    expect(screen.getByTestId('map').props.mapStyle).toBe(mapStyle);
  });

  test('hands the static layers over as URIs', () => {
    renderMap();
    const dataValues = findNativeViews('MLRNGeoJSONSource').map(({ props }) => props.data);
    expect(dataValues).toEqual(expect.arrayContaining(Object.values(FAKE_MAP_FILES.layerUris)));
  });

  test('renders only the source that changed', () => {
    const props = renderMap();
    const previousProps = findNativeViews('MLRNGeoJSONSource').map((view) => view.props);
    const sources = props.sources.map((source) =>
      source.id === 'cursor' ? buildCursorSource(null) : source,
    );

    screen.rerender(<MapLibreMapView {...props} sources={sources} />);

    const renderedViews = findNativeViews('MLRNGeoJSONSource').filter(
      (view) => !previousProps.includes(view.props),
    );
    expect(renderedViews.map((view) => view.props.id)).toEqual(['cursor']);
  });

  test.each(['onPress', 'onLongPress'] as const)(
    'forwards %s with the features in a 44-point box',
    async (name) => {
      const features = [createPointFeature(PARK_CENTER, { poiId: 'hut' })];
      mockNativeModule.queryRenderedFeaturesWithBounds.mockResolvedValue(features);
      const props = renderMap();

      await emitNativeEvent(name, { lngLat: [24.5, 60.3], point: [100, 200] });

      expect(mockNativeModule.queryRenderedFeaturesWithBounds).toHaveBeenLastCalledWith(
        1,
        [
          [78, 178],
          [122, 222],
        ],
        ['pois'],
        [],
      );
      expect(props[name]).toHaveBeenCalledWith({ position: { lat: 60.3, lon: 24.5 }, features });
    },
  );

  test('holds a camera move until the style has loaded', async () => {
    renderMap({ cameraMove: CAMERA_MOVE });
    expect(mockNativeModule.setStop).not.toHaveBeenCalled();

    await emitNativeEvent('onDidFinishLoadingStyle');

    expect(mockNativeModule.setStop).toHaveBeenCalledTimes(1);
  });

  test('sends a camera move without the values that it keeps', async () => {
    renderMap({ cameraMove: CAMERA_MOVE });
    await emitNativeEvent('onDidFinishLoadingStyle');

    expect(mockNativeModule.setStop.mock.calls[0][1]).toStrictEqual({
      center: [PARK_CENTER.lon, PARK_CENTER.lat],
      zoom: 14,
      padding: CAMERA_MOVE.padding,
      duration: 600,
      easing: 'linear',
    });
  });

  test.each([
    ['android', 14],
    ['ios', 13],
  ] as const)('on %s, levels from 60° to zoom 14 by sending zoom %i', async (os, expectedZoom) => {
    jest.replaceProperty(Platform, 'OS', os);
    renderMap({ cameraMove: { ...CAMERA_MOVE, pitchDeg: 0 } });
    await emitNativeEvent('onRegionDidChange', { center: [24.5, 60.3], zoom: 15, pitch: 60 });
    await emitNativeEvent('onDidFinishLoadingStyle');

    expect(mockNativeModule.setStop.mock.calls[0][1].zoom).toBeCloseTo(expectedZoom);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with userInteraction %s, reports %i gestures', async (userInteraction, callCount) => {
    const { onGestureStart } = renderMap();
    await emitNativeEvent('onRegionWillChange', { userInteraction });
    expect(onGestureStart).toHaveBeenCalledTimes(callCount);
  });

  test('reports the viewport while the camera moves', async () => {
    const { onViewportChange } = renderMap();
    await emitNativeEvent('onRegionIsChanging', {
      center: [24.5, 60.3],
      zoom: 13,
      bearing: 20,
      pitch: 40,
    });
    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 60.3, lon: 24.5 },
      zoom: 13,
      bearingDeg: 20,
      pitchDeg: 40,
    });
  });
});
