import fc from 'fast-check';
import {createFakeDependencies} from '../support/fake-dependencies';
import {TestDevice} from '../support/test-device';

async function createGuestDevice(dependencies = createFakeDependencies()) {
  const device = new TestDevice(null, dependencies);
  await device.launchApp();
  return device;
}

function findKey(device, id) {
  return [...device.dependencies.keyValueStorage.entries.keys()].find(key =>
    key.endsWith(id),
  );
}

describe('a failed save', () => {
  test('on full storage rejects, changes nothing, and can be repeated', async () => {
    const device = await createGuestDevice();
    const id = await device.saveObservation({notes: 'original'});
    device.dependencies.keyValueStorage.isFull = true;
    await expect(device.saveObservation()).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await expect(
      device.editObservation(id, {notes: 'edited'}),
    ).rejects.toMatchObject({code: 'storage_failed'});
    expect(device.observations.observationList).toMatchObject([
      {notes: 'original'},
    ]);
    device.dependencies.keyValueStorage.isFull = false;
    await device.editObservation(id, {notes: 'edited'});
    expect(device.getObservation(id).notes).toBe('edited');
  });

  test.each([
    {location: null},
    {location: {latitude: NaN, longitude: 0}},
    {observedAt: 'yesterday'},
  ])('of %j stores nothing', async overrides => {
    const device = await createGuestDevice();
    await expect(device.saveObservation(overrides)).rejects.toMatchObject({
      code: 'validation_failed',
    });
    expect(device.dependencies.keyValueStorage.entries.size).toBe(0);
  });
});

describe('an unreadable record', () => {
  test.each([
    ['truncated', value => value.slice(0, 40)],
    ['of a later format', value => value.replace('"version":1', '"version":2')],
    ['invalid', value => value.replace('"Cm"', '"Xx"')],
  ])(
    'that is %s is kept and reported, with its photos, and the others load',
    async (_, corruptValue) => {
      const device = await createGuestDevice();
      const {keyValueStorage, fileSystem} = device.dependencies;
      const readableId = await device.saveObservation();
      const id = await device.saveObservation({
        photos: [await device.createPhoto()],
      });
      const key = findKey(device, id);
      const value = corruptValue(keyValueStorage.entries.get(key));
      keyValueStorage.entries.set(key, value);

      await device.launchApp();
      await device.waitUntilIdle();
      expect(device.listObservationIds()).toEqual([readableId]);
      expect(device.observations.unreadableCount).toBe(1);
      await device.saveObservation();
      await expect(device.saveObservation({id})).rejects.toMatchObject({
        code: 'storage_failed',
      });
      await device.observations.eraseHiddenObservations();
      expect(keyValueStorage.entries.get(key)).toBe(value);
      expect(fileSystem.photoFiles.size).toBe(2);
    },
  );

  test('that fails the whole query hides no other record', async () => {
    const device = await createGuestDevice();
    const {keyValueStorage} = device.dependencies;
    const readableId = await device.saveObservation();
    const key = findKey(device, await device.saveObservation());
    const {getMany} = keyValueStorage;
    keyValueStorage.getMany = keys =>
      keys.includes(key)
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : getMany(keys);
    await device.launchApp();
    expect([
      device.listObservationIds(),
      device.observations.unreadableCount,
    ]).toEqual([[readableId], 1]);
  });
});

describe('a large store', () => {
  async function createLargeStore() {
    const device = await createGuestDevice();
    const ids = await Promise.all(
      Array.from({length: 600}, () => device.saveObservation()),
    );
    return {device, ids};
  }

  test('opens with its newest records, and accepts saves while the others load', async () => {
    const {device, ids} = await createLargeStore();
    await device.launchApp();
    expect(device.listObservationIds()).toEqual(ids.slice(-30).reverse());
    ids.push(await device.saveObservation());
    expect(device.observations.isLoading).toBe(true);
    await device.saveObservation({
      id: ids[0],
      notes: 'edited before it loaded',
    });
    expect(device.observations).toMatchObject({
      isLoading: false,
      pendingCount: 601,
    });
    expect(device.listObservationIds()).toEqual(ids.reverse());
  });

  test.each([
    [0, [600]],
    [250, [230, 430, 600]],
  ])(
    'with %i ms per batch, updates the list at %j records',
    async (batchDurationMs, expectedCounts) => {
      const {device} = await createLargeStore();
      const {keyValueStorage, clock} = device.dependencies;
      await device.launchApp();
      const {getMany} = keyValueStorage;
      keyValueStorage.getMany = keys => {
        clock.advanceTime(batchDurationMs);
        return getMany(keys);
      };
      const recordCounts = [];
      await new Promise(resolve =>
        device.stores.observations.subscribe(({observationList, isLoading}) => {
          recordCounts.push(observationList.length);
          if (!isLoading) {
            resolve();
          }
        }),
      );
      expect(recordCounts).toEqual(expectedCounts);
    },
  );

  test('loads old records unchanged, and counts an invalid one among them', async () => {
    const {device, ids} = await createLargeStore();
    const expectedList = device.observations.observationList.filter(
      ({id}) => id !== ids[0],
    );
    const {entries} = device.dependencies.keyValueStorage;
    const [key, value] = [...entries].find(entry => entry[0].endsWith(ids[0]));
    entries.set(key, value.replace('"speciesCode":"', '$&invalid'));
    await device.launchApp();
    await device.waitUntilIdle();
    expect(device.observations.unreadableCount).toBe(1);
    expect(device.observations.observationList).toEqual(expectedList);
  });

  test('writes one key per save, and keeps the identity of every other record', async () => {
    const {device, ids} = await createLargeStore();
    const previousItems = new Set([
      ...device.observations.observationList,
      ...device.observations.observationsById.values(),
    ]);
    const setMany = jest.spyOn(device.dependencies.keyValueStorage, 'setMany');
    await device.editObservation(ids[300], {notes: 'edited'});
    const {observationList, observationsById} = device.observations;
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [[findKey(device, ids[300])]],
    );
    expect(
      [...observationList, ...observationsById.values()].filter(
        item => !previousItems.has(item),
      ),
    ).toMatchObject([{id: ids[300]}, {id: ids[300]}]);
  });
});

test('the list stays sorted by instant through saves, edits and deletions', async () => {
  const observedAt = fc
    .tuple(fc.nat(9), fc.constantFrom('Z', '-10:00', '+05:00'))
    .map(([hour, offset]) => `2025-11-14T0${hour}:00:00${offset}`);
  const changes = fc.array(fc.tuple(fc.nat(9), fc.option(observedAt)), {
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(changes, async steps => {
      const device = await createGuestDevice();
      for (const [index, time] of steps) {
        const id = `00000000-0000-4000-8000-00000000000${index}`;
        await (time
          ? device.saveObservation({id, observedAt: time})
          : device.observations.deleteObservation(id));
      }
      const expectedIds = [...device.observations.observationsById.values()]
        .sort(
          (a, b) =>
            Date.parse(b.observedAt) - Date.parse(a.observedAt) ||
            b.sequenceNumber - a.sequenceNumber,
        )
        .map(({id}) => id);
      expect(device.listObservationIds()).toEqual(expectedIds);
      await device.launchApp();
      expect(device.listObservationIds()).toEqual(expectedIds);
    }),
    {seed: 1, numRuns: 30},
  );
});

test("the first language is the device's, and later the stored one", async () => {
  const device = await createGuestDevice(
    createFakeDependencies({
      localeProvider: {getLanguageCodes: () => ['de', 'es', 'en']},
    }),
  );
  expect(device.stores.settings.getState().language).toBe('es');
  device.stores.settings
    .getState()
    .updateSettings({language: 'ty', isNightMode: true});
  await device.waitUntilIdle();
  await device.launchApp();
  expect(device.stores.settings.getState()).toMatchObject({
    language: 'ty',
    isNightMode: true,
    hasCompletedOnboarding: false,
  });
});
