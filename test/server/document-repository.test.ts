import {rmSync} from 'node:fs';
import fc from 'fast-check';
import {openAndMigrateDatabase} from '../../server/database/open-database';
import {
  deleteObservationRow,
  findObservationRecord,
  insertObservation,
  updateObservation,
} from '../../server/repositories/observation-repository';
import {advanceOwnerCounters} from '../../server/repositories/owner-repository';
import {buildPayload} from '../support/observation-payloads';
import {createTemporaryDirectory} from '../support/test-server';
import {readAllBytes} from './data-files';

const stepArbitrary = fc.record({
  action: fc.constantFrom('insert', 'insert', 'insert', 'update', 'delete'),
  recordIndex: fc.nat(),
  padding: fc.constantFrom('a', 'ā', '亀'),
  repeatCount: fc.integer({min: 1, max: 20}),
});

// With content in an ordinary column, this workload leaves deleted notes in the
// file despite secure_delete and a truncating checkpoint.
test('the file holds exactly the current notes after 10,000 inserts, edits and deletions', () => {
  const dataDirectory = createTemporaryDirectory();
  const database = openAndMigrateDatabase(dataDirectory);
  const ownerId = Buffer.from('owner');
  const records = [];

  database.transaction(() => {
    fc.sample(stepArbitrary, {
      numRuns: 10_000,
      seed: 1,
      unbiased: true,
    }).forEach((step, stepIndex) => {
      const change = {ownerId, ...advanceOwnerCounters(database, ownerId, 0)};
      const notes = `<note ${stepIndex}>${step.padding}`.repeat(
        step.repeatCount,
      );
      const index = step.recordIndex % records.length;
      if (step.action === 'insert' || records.length === 0) {
        const payload = buildPayload('track', {notes});
        records.push({
          payload,
          rowId: insertObservation(database, change, payload),
        });
      } else if (step.action === 'update') {
        records[index].payload.notes = notes;
        updateObservation(database, change, records[index].payload);
      } else {
        deleteObservationRow(database, records.splice(index, 1)[0].rowId);
      }
    });
  })();
  const retainedPayloads = records
    .filter((_, index) => index % 4 === 0)
    .map(record => record.payload);
  database.transaction(() => {
    records
      .filter((_, index) => index % 4 !== 0)
      .sort((left, right) => (left.rowId % 97) - (right.rowId % 97))
      .forEach(({rowId}) => deleteObservationRow(database, rowId));
  })();
  const storedNotes = retainedPayloads.map(
    ({id}) => findObservationRecord(database, id).item.notes,
  );
  database.close();
  const content = readAllBytes(dataDirectory).toString('latin1');
  rmSync(dataDirectory, {recursive: true});

  const expectedNotes = retainedPayloads.map(payload => payload.notes);
  const listMarkers = text => text.match(/<note \d+>/g).sort();
  expect(storedNotes).toEqual(expectedNotes);
  expect(listMarkers(content)).toEqual(listMarkers(expectedNotes.join()));
});
