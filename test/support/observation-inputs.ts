import {randomUUID} from 'node:crypto';
import type {ObservationInput} from '../../models/local-observation';
import {pickSharedContent} from '../../models/record-fields';
import {buildPayload} from './observation-payloads';

export const LIVE_DETAILS = buildPayload('live').details;

/** The content of `buildPayload` as a form saves it, with a plaintext location. */
export function createObservationInput(
  overrides: Partial<ObservationInput> = {},
): ObservationInput {
  return {
    id: randomUUID(),
    ...pickSharedContent(buildPayload(overrides.type)),
    location: {latitude: -17.5388, longitude: -149.8295},
    ...overrides,
  } as ObservationInput;
}
