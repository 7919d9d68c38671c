import assert from 'node:assert/strict';
import type {ObservationInput} from '../../../models/local-observation';
import type {Coordinates} from '../../../models/location';
import type {
  ObservationContent,
  PhotoReference,
} from '../../../models/observation';
import {LIVE_DETAILS} from '../../support/observation-inputs';
import {EDITABLE_FIELDS, type EditableField} from './steps';

/** The position that goes with `locAccuracyM`, which every device can read. */
export function computeLocation(editNumber: number): Coordinates {
  return {latitude: -17 - editNumber / 16, longitude: -149.8295};
}

/** Every edit writes a value that no other edit writes. */
export function createEdit(
  field: EditableField,
  editNumber: number,
): Partial<ObservationInput> {
  switch (field) {
    case 'notes':
      return {notes: String(editNumber)};
    case 'tagId':
      return {
        type: 'live',
        details: {...LIVE_DETAILS, tagId: String(editNumber)},
      };
    case 'location':
      return {location: computeLocation(editNumber), locAccuracyM: editNumber};
  }
}

export function readEditNumber(
  content: ObservationContent,
  field: EditableField,
): number {
  assert(content.type === 'live');
  const {notes, details, locAccuracyM} = content;
  return Number({notes, tagId: details.tagId, location: locAccuracyM}[field]);
}

interface Write {
  /** A field name or a photo id. */
  key: string;
  /** An edit number, or whether the photo is attached. */
  value: number | boolean;
  /** The device that wrote it, until that device shows the record as synced. */
  pendingDeviceIndex: number | null;
}

/**
 * What users may expect of one record, derived only from what they did and saw.
 * A write is ruled out once a user who saw it replaces it. Of writes that are
 * concurrent, any one may win.
 */
export class ExpectedRecord {
  readonly creatorDeviceIndex: number;
  ownerEmail: string | null;
  isDeleted = false;
  readonly photoIds = new Set<string>();
  private writes: Write[] = [];

  constructor(
    input: ObservationInput,
    ownerEmail: string | null,
    creatorDeviceIndex: number,
  ) {
    this.creatorDeviceIndex = creatorDeviceIndex;
    this.ownerEmail = ownerEmail;
    for (const field of EDITABLE_FIELDS) {
      this.addWrite(null, field, null, readEditNumber(input, field));
    }
    input.photos.forEach(photo => this.addWrite(null, photo.id, null, true));
  }

  addWrite(
    deviceIndex: number | null,
    key: string,
    seenValue: Write['value'] | null,
    value: Write['value'],
  ): void {
    if (value === true) {
      this.photoIds.add(key);
    }
    // Another device sends its write again until it learns that it arrived.
    const isReplaced = (write: Write) =>
      write.key === key &&
      write.value === seenValue &&
      (write.pendingDeviceIndex ?? deviceIndex) === deviceIndex;
    this.writes = [
      ...this.writes.filter(write => !isReplaced(write)),
      {key, value, pendingDeviceIndex: deviceIndex},
    ];
  }

  confirmWrites(deviceIndex: number): void {
    for (const write of this.writes) {
      if (write.pendingDeviceIndex === deviceIndex) {
        write.pendingDeviceIndex = null;
      }
    }
  }

  assertContent(
    content: ObservationContent & {photos: PhotoReference[]},
  ): void {
    const actualPhotoIds = content.photos.map(photo => photo.id);
    const actualValues: [string, Write['value']][] = [
      ...EDITABLE_FIELDS.map((field): [string, number] => [
        field,
        readEditNumber(content, field),
      ]),
      ...[...this.photoIds, ...actualPhotoIds].map((id): [string, boolean] => [
        id,
        actualPhotoIds.includes(id),
      ]),
    ];
    for (const [key, value] of actualValues) {
      const expectedValues = this.writes
        .filter(write => write.key === key)
        .map(write => write.value);
      assert(
        expectedValues.includes(value),
        `${key} is ${value} on the server; expected one of ${expectedValues}`,
      );
    }
  }
}
