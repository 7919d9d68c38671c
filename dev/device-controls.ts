import {persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Coordinates} from '../models/location';
import type {NetworkMode} from './network-conditions';

export type Backend = 'server' | 'fake';

/** The simulated phone's conditions, which the panel and the browser tests set. */
export interface DeviceControls {
  networkMode: NetworkMode;
  /** `searching` never gets a fix; `disabled` is location services turned off. */
  gpsMode: 'simulated' | 'browser' | 'searching' | 'disabled' | 'denied';
  /** The fix that `gpsMode: 'simulated'` reports. */
  gpsPosition: Coordinates;
  gpsAccuracyM: number;
  photoPermission: 'granted' | 'denied';
  /** `full` fails every write; `unreadable` fails every read too. */
  storageMode: 'available' | 'full' | 'unreadable';
  /** The system's text size, where 1 is 100 %. */
  fontScale: number;
  backend: Backend;
}

export type DeviceControlsStore = StoreApi<DeviceControls>;

export const DEVICE_CONTROLS_KEY = 'honulog-device-controls';

export const DEFAULT_DEVICE_CONTROLS: DeviceControls = {
  networkMode: 'online',
  gpsMode: 'simulated',
  // Temae beach, Moorea.
  gpsPosition: {latitude: -17.49862, longitude: -149.76021},
  gpsAccuracyM: 6,
  photoPermission: 'granted',
  storageMode: 'available',
  fontScale: 1,
  backend: 'server',
};

/** The store persists in localStorage and follows writes from other frames. */
export function createDeviceControlsStore(): DeviceControlsStore {
  const store = createStore(
    persist(() => DEFAULT_DEVICE_CONTROLS, {name: DEVICE_CONTROLS_KEY}),
  );
  window.addEventListener('storage', event => {
    if (event.key === DEVICE_CONTROLS_KEY) {
      store.persist.rehydrate();
    }
  });
  return store;
}
