import {clear, createStore, type UseStore} from 'idb-keyval';
import type {Backend} from '../device-controls';

/** The simulated phone's durable storage, as IndexedDB object stores. */
export type DeviceDatabase = Record<
  'keyValues' | 'keystore' | 'photos' | 'metadata',
  UseStore
>;

/** Each backend has its own device, because tokens and revisions are not portable. */
export function openDeviceDatabase(backend: Backend): DeviceDatabase {
  const openStore = (name: string): UseStore =>
    createStore(`honulog-${backend}-${name}`, name);
  return {
    keyValues: openStore('key-values'),
    keystore: openStore('keystore'),
    photos: openStore('photos'),
    metadata: openStore('metadata'),
  };
}

export async function clearDeviceDatabase(
  database: DeviceDatabase,
): Promise<void> {
  await Promise.all(Object.values(database).map(store => clear(store)));
}
