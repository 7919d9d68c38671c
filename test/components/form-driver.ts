import {fireEvent, screen} from '@testing-library/react-native';
import type {ObservationType} from '../../models/fields';
import type {Coordinates} from '../../models/location';
import {
  pressControl,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
  runAndFlush,
} from '../support/render-app';

export const CURRENT_TIME = '2026-12-30T12:00:00Z';
export const GPS_COORDINATES = {latitude: -17.49862, longitude: -149.76021};

export function emitFix(
  {dependencies: {locationProvider, clock}}: RenderedApp,
  coordinates: Coordinates = GPS_COORDINATES,
) {
  return runAndFlush(() =>
    locationProvider.emitFix({
      coordinates,
      accuracyM: 6,
      timestampMs: clock.getTimeMs(),
    }),
  );
}

/** Opens a new form, offline and before any GPS fix. */
export async function openNewForm(
  type: ObservationType,
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    time: CURRENT_TIME,
    isOnline: false,
    ...options,
  });
  await navigateToForm({mode: 'create', type});
  return app;
}

/** Navigates as the detail screen does, from any screen. */
export function navigateToForm(params: object) {
  const {navigation} = screen.UNSAFE_root.findAll(
    node => node.props.route?.name === 'Tabs' && node.props.navigation,
  )[0].props;
  return runAndFlush(() => navigation.navigate('ObservationForm', params));
}

/** A null entry is a picked photo whose file is missing. */
export async function pickPhotos(
  {dependencies: {photoPicker, fileSystem}}: RenderedApp,
  ...photos: (Uint8Array | null)[]
) {
  const uris = photos.map(bytes =>
    bytes ? fileSystem.writeTemporaryFile(bytes) : 'file:///cache/missing.jpg',
  );
  photoPicker.queuedResults.push({
    status: 'picked',
    uris,
    excessCount: 0,
    failedCount: 0,
  });
  await pressControl('Library');
}

export function confirmPicker(value: string) {
  return runAndFlush(() =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value),
  );
}

export function listRecords({stores}: RenderedApp) {
  return stores.observations.getState().observationList;
}

export function getStoredForm({stores}: RenderedApp) {
  return stores.unfinishedForm.getState().unfinishedForm;
}
