import {fireEvent, render, screen} from '@testing-library/react-native';
import {Component} from 'react';
import {View} from 'react-native';
import type {
  default as MapView,
  MapUrlTileProps,
  MapViewProps,
  UrlTile,
} from 'react-native-maps';
import {createNativeMap} from '../../adapters/native-map';
import type {MapComponentProps} from '../../components/map/map-types';

const REGION = {
  latitude: -17.5,
  longitude: -149.8,
  latitudeDelta: 0.2,
  longitudeDelta: 0.1,
};

function renderNativeMap(
  isAndroid: boolean,
  overrides: Partial<MapComponentProps> = {},
) {
  const animateToRegion = jest.fn();
  class FakeMapView extends Component<MapViewProps> {
    animateToRegion = animateToRegion;
    render() {
      return <View testID="map-view" {...this.props} />;
    }
  }
  const FakeUrlTile = (props: MapUrlTileProps) => (
    <View testID="url-tile" {...props} />
  );
  const NativeMap = createNativeMap({
    MapView: FakeMapView as unknown as typeof MapView,
    UrlTile: FakeUrlTile as unknown as typeof UrlTile,
    tileCachePath: '/cache/map-tiles',
    isAndroid,
  });
  const onCameraChange = jest.fn();
  const props: MapComponentProps = {
    camera: {center: {latitude: -17, longitude: -149}, zoom: 10},
    size: {width: 390, height: 600},
    tileUrl: null,
    isOffline: false,
    isDark: false,
    onCameraChange,
    ...overrides,
  };
  render(<NativeMap {...props} />);
  return {
    animateToRegion,
    onCameraChange,
    setCamera: (camera: MapComponentProps['camera']) =>
      screen.rerender(<NativeMap {...props} camera={camera} />),
  };
}

test('applies the cameras that the app sets, but not those that the view reports', () => {
  const {animateToRegion, onCameraChange, setCamera} = renderNativeMap(false);
  const mapView = screen.getByTestId('map-view');
  fireEvent(mapView, 'regionChange', REGION);
  expect(onCameraChange).not.toHaveBeenCalled();

  fireEvent(mapView, 'mapReady');
  animateToRegion.mockClear();
  fireEvent(mapView, 'regionChange', REGION);
  const [reportedCamera] = onCameraChange.mock.lastCall;
  setCamera(reportedCamera);
  expect(animateToRegion).not.toHaveBeenCalled();

  setCamera({...reportedCamera, zoom: reportedCamera.zoom + 1});
  expect(animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({
      latitude: expect.closeTo(-17.5, 6),
      longitudeDelta: expect.closeTo(0.05, 6),
    }),
    0,
  );
});

test('tiles replace the base map, and come only from the cache while offline', () => {
  const tileUrl = 'https://tiles.example.org/{z}/{x}/{y}.png';
  renderNativeMap(true, {tileUrl, isOffline: true});
  expect(screen.getByTestId('map-view').props).toMatchObject({
    mapType: 'none',
    toolbarEnabled: false,
  });
  expect(screen.getByTestId('url-tile').props).toMatchObject({
    urlTemplate: tileUrl,
    tileCachePath: '/cache/map-tiles',
    offlineMode: true,
    shouldReplaceMapContent: true,
  });
});
