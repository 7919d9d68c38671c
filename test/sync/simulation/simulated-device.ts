import assert from 'node:assert/strict';
import {MAX_PHOTO_COUNT} from '../../../models/limits';
import type {LocalObservation} from '../../../models/local-observation';
import {TEST_PASSWORD} from '../../server/api-client';
import {createFakeDependencies} from '../../support/fake-dependencies';
import {createObservationInput} from '../../support/observation-inputs';
import {type SyncServer} from '../../support/sync-server';
import {TestDevice} from '../../support/test-device';
import {createEdit, ExpectedRecord, readEditNumber} from './expected-record';
import {SimulatedLink} from './simulated-link';
import {type Action, EDITABLE_FIELDS, type NetworkFault} from './steps';

/** The state that both devices of one sequence share. */
export interface SimulationContext {
  server: SyncServer;
  expectedRecordsById: Map<string, ExpectedRecord>;
  generateId(): string;
  allocateEditNumber(): number;
  countEvent(name: string): void;
}

const MAX_REQUEST_COUNT = 500;

/** Performs a user's actions, and records in the expected records those that took effect. */
export class SimulatedDevice extends TestDevice {
  readonly link = new SimulatedLink(this);
  private readonly context: SimulationContext;
  private readonly index: number;

  constructor(context: SimulationContext, index: number) {
    const dependencies = createFakeDependencies();
    dependencies.crypto.randomUUID = context.generateId;
    super(context.server, dependencies);
    this.context = context;
    this.index = index;
  }

  get email(): string | null {
    return this.session.account?.email ?? null;
  }

  /** Lets the app run until it waits, and checks what it shows. */
  async settleApp(): Promise<void> {
    await this.relaunchIfKilled();
    this.checkVisibleRecords();
  }

  async answerRequest(fault: NetworkFault): Promise<boolean> {
    const wasAnswered = await this.link.answerRequest(fault);
    if (wasAnswered) {
      this.context.countEvent(fault === 'none' ? 'response' : fault);
      await this.settleApp();
    }
    return wasAnswered;
  }

  async answerAllRequests(): Promise<void> {
    await this.settleApp();
    for (let count = 0; await this.answerRequest('none'); count++) {
      assert(
        count < MAX_REQUEST_COUNT,
        `sync exceeds ${MAX_REQUEST_COUNT} requests`,
      );
    }
  }

  async completeSync(): Promise<void> {
    if (this.sync.progress?.step !== 'account') {
      this.sync.resumeSync();
    }
    await this.answerAllRequests();
  }

  async signOut(): Promise<void> {
    if (this.email !== null) {
      await this.performAction(
        'sign_out',
        this.session.signOut(),
        () => this.email === null,
      );
    }
  }

  async switchAccount(email: string): Promise<void> {
    await this.signOut();
    this.dependencies.networkMonitor.setConnected(true);
    await this.performAction(
      'sign_in',
      this.session.signIn({email, password: TEST_PASSWORD}),
      () => this.email === email,
    );
  }

  async saveRecord(photoCount: number): Promise<void> {
    const {generateId, allocateEditNumber, expectedRecordsById} = this.context;
    const input = createObservationInput({id: generateId()});
    for (const field of EDITABLE_FIELDS) {
      Object.assign(input, createEdit(field, allocateEditNumber()));
    }
    while (input.photos.length < photoCount) {
      input.photos.push(await this.createPhoto(allocateEditNumber()));
    }
    const expectedRecord = new ExpectedRecord(input, this.email, this.index);
    if (
      await this.performAction(
        'save',
        this.observations.saveObservation(input),
        () => this.observations.observationsById.has(input.id),
      )
    ) {
      expectedRecordsById.set(input.id, expectedRecord);
    }
  }

  async changeRecord(
    action: Extract<Action, {recordIndex: number}>,
  ): Promise<void> {
    const ids = this.listObservationIds().sort();
    const id = ids[action.recordIndex % ids.length] ?? '';
    const expectedRecord = this.context.expectedRecordsById.get(id);
    if (!expectedRecord) {
      return;
    }
    const observation = this.getObservation(id);
    const [firstPhoto, ...otherPhotos] = observation.photos;
    const editRecord = (
      changes: Partial<LocalObservation>,
      isApplied: (current: LocalObservation) => boolean,
    ) =>
      this.performAction(action.kind, this.editObservation(id, changes), () =>
        isApplied(this.getObservation(id)),
      );
    const setPhotos = (photos: LocalObservation['photos']) =>
      editRecord({photos}, current => current.photos.length === photos.length);

    if (action.kind === 'edit') {
      const {field} = action;
      const editNumber = this.context.allocateEditNumber();
      if (
        await editRecord(
          createEdit(field, editNumber),
          current => readEditNumber(current, field) === editNumber,
        )
      ) {
        expectedRecord.addWrite(
          this.index,
          field,
          readEditNumber(observation, field),
          editNumber,
        );
      }
    } else if (action.kind === 'delete') {
      const isApplied = await this.performAction(
        'delete',
        this.observations.deleteObservation(id),
        () => !this.observations.observationsById.has(id),
      );
      expectedRecord.isDeleted ||= isApplied;
    } else if (
      action.kind === 'add_photo' &&
      expectedRecord.photoIds.size < MAX_PHOTO_COUNT
    ) {
      const photo = await this.createPhoto(this.context.allocateEditNumber());
      if (await setPhotos([...observation.photos, photo])) {
        expectedRecord.addWrite(this.index, photo.id, null, true);
      }
    } else if (action.kind === 'remove_photo' && firstPhoto) {
      if (await setPhotos(otherPhotos)) {
        expectedRecord.addWrite(this.index, firstPhoto.id, true, false);
      }
    } else if (action.kind === 'view_photo' && firstPhoto) {
      this.observations
        .loadPhotoUri(id, firstPhoto.id, 'thumbnail')
        .catch(() => undefined);
    }
  }

  private async relaunchIfKilled(): Promise<void> {
    await this.waitUntilBlocked();
    if (this.isKilled) {
      this.context.countEvent('kill');
      await this.launchApp();
      await this.waitUntilBlocked();
    }
  }

  /** An action that resolved must have taken effect; one that a kill interrupted may have. */
  private async performAction(
    name: string,
    action: Promise<void>,
    checkEffect: () => boolean,
  ): Promise<boolean> {
    const hasResolved = await Promise.race([
      action.then(() => true),
      this.waitForKill(),
    ]);
    await this.relaunchIfKilled();
    const hasEffect = checkEffect();
    assert(hasEffect || !hasResolved, `${name} resolved and has no effect`);
    if (hasEffect) {
      this.context.countEvent(name);
    }
    return hasEffect;
  }

  private checkVisibleRecords(): void {
    const {observationsById} = this.observations;
    assert.deepEqual(
      this.listObservationIds().sort(),
      [...observationsById.keys()].sort(),
    );
    for (const [id, record] of this.context.expectedRecordsById) {
      const observation = observationsById.get(id);
      if (record.creatorDeviceIndex === this.index) {
        record.ownerEmail ??= this.email;
        assert(
          observation || record.isDeleted || record.ownerEmail !== this.email,
          `observation ${id} is missing from device ${this.index}, which saved it`,
        );
      }
      if (observation) {
        assert.equal(
          this.email,
          record.ownerEmail,
          `observation ${id} is visible to another account`,
        );
      }
      if (observation?.syncState === 'synced') {
        record.confirmWrites(this.index);
      }
    }
  }
}
