import {get, set} from 'idb-keyval';
import {openDeviceDatabase} from '../stand-ins/device-database';
import type {FakeApiState} from './state';

const STATE_KEY = 'fakeApiState';
// The state is stored with the fake's device, so that a reset clears both.
const {metadata} = openDeviceDatabase('fake');

export function loadFakeApiState(): Promise<FakeApiState | undefined> {
  return get(STATE_KEY, metadata);
}

export function saveFakeApiState(state: FakeApiState): Promise<void> {
  return set(STATE_KEY, state, metadata);
}
