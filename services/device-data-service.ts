import {AppError} from '../models/app-error';
import {listPhotoIds} from '../models/device-record';
import type {ObservationInput} from '../models/local-observation';
import {createRecord, deleteRecord, editRecord} from '../models/record-edits';
import type {ServiceDependencies} from './dependencies';
import {runStorageOperation} from './document-storage-service';
import {FormStorage, type StoredForm} from './form-storage-service';
import {ObservationStorage} from './observation-storage-service';
import {parsePhotoId, removePhotoFiles} from './photo-file-service';
import type {Session} from './session-service';

/**
 * Keeps records, unfinished forms and photo files consistent with each other.
 * `currentEmail` is the address of the signed-in account, null for a guest.
 */
export interface DeviceData {
  records: ObservationStorage;
  forms: FormStorage;
  saveObservation(
    currentEmail: string | null,
    input: ObservationInput,
    initialInput?: ObservationInput,
  ): Promise<void>;
  deleteObservation(currentEmail: string | null, id: string): Promise<void>;
  registerForm(currentEmail: string | null, observationId: string): void;
  saveForm(
    currentEmail: string | null,
    form: StoredForm['form'],
  ): Promise<void>;
  removeForm(observationId: string): Promise<void>;
  /** Gives the records and forms that never had an owner to `session`, unless it has ended. */
  assignGuestData(session: Session): Promise<void>;
  /** Erases the records, forms and photos of the accounts that match, and the tile cache. */
  eraseAccountData(isMatch: (ownerEmail: string) => boolean): Promise<void>;
  /** Removes the files that an earlier run left unlisted. Call before a form can open. */
  sweepPhotoFiles(): Promise<void>;
}

/** Resolves once the forms and the newest records are loaded. */
export async function openDeviceData(
  dependencies: ServiceDependencies,
): Promise<DeviceData> {
  const {keyValueStorage, fileSystem, clock} = dependencies;
  const storedKeys = await runStorageOperation('getAllKeys', () =>
    keyValueStorage.getAllKeys(),
  );
  const records = new ObservationStorage(dependencies, storedKeys);
  const forms = new FormStorage(keyValueStorage);
  const formOwnersById = new Map<string, string | null>();
  await Promise.all([records.loadNewestRecords(), forms.loadForms(storedKeys)]);

  function removeUnlistedPhotos(photoIds: string[]): Promise<void> {
    return removePhotoFiles(
      dependencies,
      photoIds.filter(
        id =>
          !records.isPhotoListed(id) &&
          !forms.findForm(({form}) => form.photoIds.includes(id)),
      ),
    );
  }

  /** A record or form keeps its first owner, even if the session has ended since. */
  function resolveOwner(
    id: string,
    currentEmail: string | null,
  ): string | null {
    return (
      records.getRecord(id)?.ownerEmail ??
      forms.findForm(({form}) => form.observationId === id)?.ownerEmail ??
      formOwnersById.get(id) ??
      currentEmail
    );
  }

  let photoRemoval = Promise.resolve();
  records.addListener(changes => {
    const photoIds = changes.flatMap(({previous}) => listPhotoIds(previous));
    photoRemoval = photoRemoval.then(() => removeUnlistedPhotos(photoIds));
  });

  return {
    records,
    forms,

    saveObservation(currentEmail, input, initialInput) {
      const ownerEmail = resolveOwner(input.id, currentEmail);
      const updatedAt = new Date(clock.getTimeMs()).toISOString();
      return records.updateRecord(input.id, record => {
        if (record?.deleted) {
          throw new AppError(
            'observation_deleted',
            `observation ${input.id} is deleted`,
          );
        }
        return record
          ? editRecord(record, input, initialInput, updatedAt)
          : createRecord(input, {
              ownerEmail,
              sequenceNumber: records.allocateSequenceNumber(),
              updatedAt,
            });
      });
    },

    async deleteObservation(currentEmail, id) {
      await records.updateRecord(id, record =>
        record?.ownerEmail === currentEmail ? deleteRecord(record) : record,
      );
      await removeUnlistedPhotos(
        await forms.removeForms(
          ({form, ownerEmail}) =>
            form.observationId === id && ownerEmail === currentEmail,
        ),
      );
      await photoRemoval;
    },

    registerForm(currentEmail, id) {
      formOwnersById.set(id, resolveOwner(id, currentEmail));
    },

    saveForm: (currentEmail, form) =>
      forms.saveForm(form, resolveOwner(form.observationId, currentEmail)),

    async removeForm(observationId) {
      await removeUnlistedPhotos(
        await forms.removeForms(
          ({form}) => form.observationId === observationId,
        ),
      );
    },

    async assignGuestData({email: ownerEmail, signal}) {
      await records.loadAllRecords();
      if (signal.aborted) {
        return;
      }
      await Promise.all([
        records.updateRecords(() =>
          records
            .listPendingRecords(null)
            .map(record => [record.id, {...record, ownerEmail}]),
        ),
        forms.assignGuestForms(ownerEmail),
      ]);
    },

    async eraseAccountData(isMatch) {
      const isErased = ({ownerEmail}: {ownerEmail: string | null}): boolean =>
        ownerEmail !== null && isMatch(ownerEmail);
      await records.loadAllRecords();
      const formPhotoIds = await forms.removeForms(isErased);
      await records.updateRecords(() =>
        records
          .listRecords()
          .filter(isErased)
          .map(record => [record.id, null]),
      );
      await removeUnlistedPhotos(formPhotoIds);
      await photoRemoval;
      // Cached tiles show which beaches were viewed.
      await dependencies.tileStore.removeAllTiles().catch(() => undefined);
    },

    async sweepPhotoFiles() {
      // Listing first excludes photos that are attached while records load.
      const fileNames = await fileSystem.listPhotoFiles().catch(() => []);
      await records.loadAllRecords();
      // An unreadable value may list any of the files.
      if (records.unreadableIds.size === 0 && !forms.hasUnreadableForms) {
        await removeUnlistedPhotos([
          ...new Set(fileNames.flatMap(name => parsePhotoId(name) ?? [])),
        ]);
      }
    },
  };
}
