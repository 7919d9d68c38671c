import {createPhotoFixture} from '../../support/photo-fixtures';
import type {ScreenDriver} from '../screen-driver';
import type {Tour} from '../tour';

function attachPhotos(driver: ScreenDriver, ...photos: Uint8Array[]) {
  return driver.attachPhotos(
    driver.getControl('button', 'form.photos.sources.library'),
    ...photos,
  );
}

export const formTour: Tour = {
  name: 'form',
  appOptions: {controls: {gpsMode: 'searching'}},
  screens: [
    {
      name: 'type-guest',
      expectedKey: 'form.typeDescriptions.live',
      navigate: driver => driver.pressButtons('common.newObservation'),
    },
    {
      name: 'form-locating',
      expectedKey: 'form.location.missing.searching.hint',
      navigate: driver => driver.pressRow('fields.types.live'),
    },
    {
      name: 'form-denied',
      expectedKey: 'form.photos.permission_denied.camera',
      async navigate(driver) {
        await driver.setControls({
          gpsMode: 'denied',
          photoPermission: 'denied',
        });
        await driver.pressButtons('form.photos.sources.camera');
      },
    },
    {
      name: 'pin-picker-world',
      expectedKey: 'map.picker.zoomRequired',
      navigate: driver => driver.pressButtons('form.location.actionLabels.map'),
    },
    {
      name: 'pin-picker-denied-dialog',
      expectedKey: 'map.gpsErrors.permission_denied',
      navigate: driver => driver.pressButtons('map.myPosition'),
    },
    {
      name: 'form-invalid',
      expectedKey: 'form.errors.choice_required',
      async navigate(driver) {
        await driver.pressButtons(
          'common.close',
          'common.close',
          'form.location.actionLabels.text',
        );
        await driver.fillFields({
          'form.location.inputLabel': '-149.8295, -17.5388',
          'fields.labels.ccl_cm': '5',
          'fields.labels.notes': 'Nest at -17.4986, -149.7602',
        });
        await driver.pressButtons('common.save');
      },
    },
    {
      name: 'form-stranded-toast',
      expectedKey: 'form.fixes.coordinatesMoved',
      async navigate(driver) {
        await driver.fillFields({'fields.labels.ccl_cm': '85'});
        await driver.selectOption('fields.options.behaviour.stranded');
        await driver.toggleCheckbox('fields.options.injuries.fibropapilloma');
        await driver.pressButtons('form.fixes.moveCoordinates');
      },
    },
    {
      name: 'form-old-photo',
      expectedKey: 'form.photos.unreadable_one',
      async navigate(driver) {
        await driver.setControls({
          gpsMode: 'simulated',
          photoPermission: 'granted',
        });
        await driver.selectOption('fields.options.behaviour.dead');
        await attachPhotos(
          driver,
          await createPhotoFixture({takenAt: '2020-09-19T20:55:00+10:00'}),
          new Uint8Array(16),
        );
      },
    },
    {
      name: 'remove-photo-dialog',
      expectedKey: 'form.photos.removeTitle',
      navigate: driver =>
        driver.pressButtons('form.date.old.accept', 'form.photos.removeLabel'),
    },
    {
      name: 'pin-picker',
      expectedKey: 'map.picker.hint',
      navigate: driver =>
        driver.pressButtons('common.cancel', 'form.location.actionLabels.map'),
    },
    {
      name: 'date-picker',
      expectedKey: 'common.done',
      async navigate(driver) {
        await driver.pressButtons('common.close');
        await driver.pressRow('form.date.parts.date');
      },
    },
    {
      name: 'leave-form-dialog',
      expectedKey: 'form.leave.title',
      navigate: driver => driver.pressButtons('common.cancel', 'common.back'),
    },
    {
      name: 'home-unfinished',
      expectedKey: 'form.unfinished.title',
      navigate: driver => driver.pressButtons('form.leave.keep'),
    },
    {
      name: 'discard-form-dialog',
      expectedKey: 'form.unfinished.discardTitle',
      navigate: driver => driver.pressButtons('form.discard'),
    },
    {
      name: 'form-storage-full',
      expectedKey: 'errors.storage_failed',
      async navigate(driver) {
        await driver.setControls({storageMode: 'full'});
        await driver.pressButtons(
          'common.cancel',
          'form.unfinished.resume',
          'common.save',
        );
      },
    },
    {
      name: 'logbook-draft-toast',
      expectedKey: 'form.saved.guest',
      async navigate(driver) {
        await driver.setControls({storageMode: 'available'});
        await driver.pressButtons('common.save');
      },
    },
    {
      name: 'detail-draft',
      expectedKey: 'detail.sync.draft',
      navigate: driver => driver.pressRecord('20:55'),
    },
    {
      name: 'form-track-future-photo',
      expectedKey: 'form.date.future.title',
      async navigate(driver) {
        await driver.pressButtons('common.back', 'common.newObservation');
        await driver.pressRow('fields.types.track');
        await attachPhotos(
          driver,
          await createPhotoFixture({
            takenAt: '2026-03-01T06:00:00-10:00',
            location: {latitude: -17.4986, longitude: -149.7602},
          }),
        );
      },
    },
    {
      name: 'log-nest-dialog',
      expectedKey: 'form.logNest.title',
      async navigate(driver) {
        await driver.pressButtons('form.date.reject');
        await driver.selectOption('fields.options.pattern.symmetric');
        await driver.selectOption('fields.options.outcome.nested');
        await driver.pressButtons('common.save');
      },
    },
    {
      name: 'form-nest',
      expectedKey: 'fields.hints.laidOn',
      navigate: driver => driver.pressButtons('form.logNest.accept'),
    },
  ],
};
