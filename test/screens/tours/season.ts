import type {ObservationType} from '../../../models/fields';
import type {ScreenDriver, TextKey} from '../screen-driver';
import type {CatalogScreen, Tour} from '../tour';

/** The seed season's nest TEM-04, which is due. */
const DUE_NEST_POSITION = {latitude: -17.49935, longitude: -149.76148};

/** `time` identifies a record of the seed season. */
function createDetailScreen(
  type: ObservationType,
  time: string,
  expectedKey: TextKey,
): CatalogScreen {
  return {
    name: `detail-${type}`,
    expectedKey,
    async navigate(driver) {
      await driver.goOnline();
      await driver.pressButtons('common.back');
      await driver.selectOption(`fields.types.${type}`);
      await driver.pressRecord(time);
    },
  };
}

function searchLogbook(driver: ScreenDriver, text: string) {
  return driver.getControl('searchbox', 'observations.search.label').fill(text);
}

export const seasonTour: Tour = {
  name: 'season',
  appOptions: {
    role: 'scientist',
    observations: 'season',
    homeRegion: 'S18W145',
  },
  screens: [
    {name: 'home', expectedKey: 'nests.attentionTitle'},
    {
      name: 'type-scientist',
      expectedKey: 'form.typeDescriptions.excavation',
      navigate: driver => driver.pressButtons('common.newObservation'),
    },
    {
      name: 'form',
      expectedKey: 'form.location.accuracy',
      async navigate(driver) {
        await driver.pressRow('fields.types.live');
        await driver.selectOption('species.names.Cm');
      },
    },
    {
      name: 'form-known-tag',
      expectedKey: 'observations.tagHistory.title_other',
      navigate: driver => driver.fillFields({'fields.labels.tagId': 'pf 2041'}),
    },
    {
      name: 'logbook',
      expectedKey: 'observations.syncStates.synced',
      async navigate(driver) {
        await driver.pressButtons('common.back', 'form.discard', 'common.back');
        await driver.openTab('Observations');
      },
    },
    {
      name: 'logbook-no-match',
      expectedKey: 'observations.noMatch.title',
      navigate: driver => searchLogbook(driver, 'penguin'),
    },
    {
      name: 'sort-dialog',
      expectedKey: 'observations.sort.orders.added',
      navigate: driver => driver.pressButtons('observations.sort.title'),
    },
    {
      name: 'grouping',
      expectedKey: 'observations.grouping.dimensions.month',
      async navigate(driver) {
        await driver.selectOption('observations.sort.orders.oldest');
        await driver.pressButtons('observations.grouping.title');
      },
    },
    {
      name: 'logbook-filtered',
      expectedKey: 'observations.filter.remove',
      navigate: driver => driver.pressRecord('2024'),
    },
    {
      name: 'statistics',
      expectedKey: 'statistics.labels.fieldDays',
      async navigate(driver) {
        await driver.pressRow('observations.filter.remove');
        await driver.pressButtons('statistics.title');
      },
    },
    {
      name: 'map',
      expectedKey: 'map.observations.showAll',
      navigate: driver =>
        driver.pressButtons('common.back', 'observations.map'),
    },
    {
      name: 'map-consent-dialog',
      expectedKey: 'map.detailedMap.consentTitle',
      isShownAtNight: false,
      navigate: driver => driver.pressButtons('map.detailedMap.show'),
    },
    {
      name: 'map-detailed-offline',
      expectedKey: 'map.detailedMap.offline',
      isShownAtNight: false,
      async navigate(driver) {
        await driver.goOffline();
        await driver.pressButtons('map.detailedMap.confirm');
      },
    },
    createDetailScreen('live', '09:40', 'observations.tagHistory.title_other'),
    createDetailScreen('track', '05:55', 'nests.linked'),
    createDetailScreen('emergence', '18:50', 'detail.drawing.toSea'),
    createDetailScreen('predator', '06:25', 'fields.labels.evidence'),
    createDetailScreen('excavation', '16:40', 'fields.labels.pippedLive'),
    createDetailScreen('nest', '23:35', 'nests.stages.due'),
    {
      name: 'photo-viewer',
      expectedKey: 'detail.photos.next',
      navigate: driver => driver.pressButtons('detail.photos.label'),
    },
    {
      name: 'find-nest',
      expectedKey: 'map.findNest.dialHint',
      navigate: driver => driver.pressButtons('common.close', 'nests.find'),
    },
    {
      name: 'find-nest-imprecise',
      expectedKey: 'map.findNest.impreciseGps',
      navigate: driver =>
        driver.setControls({gpsPosition: DUE_NEST_POSITION, gpsAccuracyM: 80}),
    },
    {
      name: 'find-nest-arrived',
      expectedKey: 'map.findNest.arrivedTitle',
      navigate: driver => driver.setControls({gpsAccuracyM: 4}),
    },
    {
      name: 'find-nest-denied',
      expectedKey: 'map.gpsErrors.permission_denied',
      navigate: driver => driver.setControls({gpsMode: 'denied'}),
    },
    {
      name: 'find-nest-locating',
      expectedKey: 'map.locating',
      async navigate(driver) {
        await driver.setControls({gpsMode: 'searching'});
        await driver.pressButtons('common.back', 'nests.find');
      },
    },
    {
      name: 'form-emergence',
      expectedKey: 'fields.labels.lightPollution',
      navigate: driver =>
        driver.pressButtons('common.back', 'nests.followUp.emergence'),
    },
    {
      name: 'form-predator',
      expectedKey: 'fields.labels.evidence',
      navigate: driver =>
        driver.pressButtons('common.back', 'nests.followUp.predator'),
    },
    {
      name: 'form-excavation-conflict',
      expectedKey: 'form.countConflict.title',
      async navigate(driver) {
        await driver.pressButtons('common.back', 'nests.followUp.excavation');
        await driver.fillFields({
          'fields.labels.hatchedShells': '8',
          'fields.labels.liveInNest': '12',
          'fields.labels.unhatchedNoEmbryo': '104',
        });
      },
    },
    {
      name: 'form-nearby-nest',
      expectedKey: 'form.nest.nearby',
      navigate: driver => driver.pressButtons('form.nest.unlink'),
    },
    {
      name: 'detail-nest-excavated',
      expectedKey: 'nests.stages.finished',
      async navigate(driver) {
        await driver.pressButtons('common.back', 'form.discard', 'common.back');
        await driver.pressRecord('06:10');
      },
    },
    {
      name: 'delete-dialog',
      expectedKey: 'detail.deletion.linked_other',
      navigate: driver => driver.pressButtons('common.delete'),
    },
    {
      name: 'delete-toast',
      expectedKey: 'detail.deletion.done',
      navigate: driver => driver.pressButtons('common.delete'),
    },
    {
      name: 'form-forbidden',
      expectedKey: 'form.unavailable.forbidden',
      async navigate(driver) {
        driver.harness.server.setRole(driver.account.email, 'citizen');
        await driver.pressButtons('sync.action', 'common.done');
        await driver.selectOption('fields.types.excavation');
        await driver.pressRecord('16:40');
        await driver.pressButtons('common.edit');
      },
    },
  ],
};
