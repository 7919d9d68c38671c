import {runSimulation} from './simulation/run-simulation';

test('two devices and two accounts lose and expose nothing in random sequences', async () => {
  const eventCounts = await runSimulation({
    seed: 1,
    numRuns: 24,
    endOnFailure: true,
  });
  expect(Object.keys(eventCounts)).toEqual(
    expect.arrayContaining([
      'edit',
      'delete',
      'remove_photo',
      'kill',
      'lost_response',
      'restore_backup',
    ]),
  );
});
