import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {generateReport} from '../../../server/report/generate-report';
import {runCli} from '../server-process';
import {
  exportDataset,
  postObservation,
  resolvePath,
  writeInputFile,
  writePrivateKey,
} from './command-harness';

const NORTH_POSITION = {latitude: -17.2, longitude: -149.8};

function buildBeach(name, south, north) {
  const ring = [
    [-149.9, south],
    [-149.7, south],
    [-149.7, north],
    [-149.9, north],
    [-149.9, south],
  ];
  return {
    type: 'Feature',
    properties: {name},
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

function writeBeaches(...features) {
  return {
    privateKeyPaths: [writePrivateKey()],
    beachesPath: writeInputFile(
      'beaches.geojson',
      JSON.stringify({type: 'FeatureCollection', features}),
    ),
  };
}

function convertToText(html) {
  return html
    .replace(/<svg.*?<\/svg>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

async function renderReport(options = {}) {
  const outputPath = resolvePath('report.html');
  const inputPath = (await exportDataset()).outputPath;
  const {warnings} = await generateReport({
    inputPath,
    outputPath,
    title: 'Report',
    ...options,
  });
  const body = readFileSync(outputPath, 'utf8').split('<body>')[1];
  const listRows = title =>
    body
      .split(`<h3>${title}</h3>`)[1]
      .split('</figure>')[0]
      .match(/<tr.*?<\/tr>/g)
      .map(convertToText);
  return {body, text: convertToText(body), warnings, listRows};
}

test('tabulates sightings by species and local month, injuries and predators', async () => {
  await postObservation('live', {observedAt: '2025-11-30T23:00:00-10:00'});
  await postObservation('live', {details: {injuries: []}});
  await postObservation('live', {
    observedAt: '2026-01-01T01:00:00+12:00',
    speciesCode: 'Ei',
    details: {injuries: ['boat_strike', 'fishing_line']},
  });
  await postObservation('predator');

  const {text, listRows} = await renderReport();

  expect(text).toContain('November 2025 – January 2026 · 4 observations');
  expect(listRows('Sightings by species and month')).toEqual([
    'Species Nov Dec Jan Feb Mar Apr May Jun Jul Aug Sep Oct Total',
    'Green turtle 2 0 0 0 0 0 0 0 0 0 0 0 2',
    'Hawksbill 0 0 1 0 0 0 0 0 0 0 0 0 1',
    'Total 2 0 1 0 0 0 0 0 0 0 0 0 3',
  ]);
  expect(text).toContain('2 of 3 sightings recorded at least one injury');
  expect(listRows('Injuries')).toEqual(['Fishing line 2', 'Boat strike 1']);
  expect(listRows('Predators')).toEqual(['Dog 1']);
});

test('counts a nest once, in its own season, species and beach, however its records differ', async () => {
  const {id: nestId} = await postObservation('nest');
  for (const type of ['track', 'predator', 'emergence', 'excavation']) {
    await postObservation(type, {nestId});
  }
  await postObservation('excavation', {
    nestId,
    observedAt: '2026-07-02T08:00:00-10:00',
    speciesCode: 'Ei',
    position: NORTH_POSITION,
    details: {depredatedEggs: 60},
  });
  const deletedNestId = randomUUID();
  await postObservation('excavation', {nestId: deletedNestId});
  await postObservation('excavation', {nestId: deletedNestId});
  await postObservation('track', {details: {outcome: 'false_crawl'}});

  const {text, listRows} = await renderReport(
    writeBeaches(buildBeach('Temae', -17.6, -17.5)),
  );

  expect(text).toContain(
    'Nests logged 1 2 nests excavated False crawls 1 of 2 tracks Hatching success 65.0% mean of 2 nests',
  );
  expect(listRows('Totals by season and species').slice(1)).toEqual([
    '2025–26 Green turtle 1 1 2 65.0% (2) 56.9% (2)',
  ]);
  expect(listRows('Season 2025–26').slice(1)).toEqual([
    'Temae Green turtle 1 1 2 65.0% (2) 56.9% (2)',
  ]);
  expect(listRows('Eggs in excavated nests')).toEqual(
    expect.arrayContaining(['Hatched 160', 'Taken by predators 60']),
  );
});

test('a southern season runs across the new year, and a northern one does not', async () => {
  for (const regionCode of ['S18W150', 'N09W086']) {
    for (const laidOn of ['2024-12-31', '2025-06-30', '2025-07-01', null]) {
      await postObservation('nest', {regionCode, details: {laidOn}});
    }
  }
  const listSeasons = async options =>
    (await renderReport(options))
      .listRows('Totals by season and species')
      .slice(1)
      .map(row => row.replace(/ Green turtle (\d+).*/, ': $1'));

  expect(await listSeasons({})).toEqual([
    '2024: 1',
    '2024–25: 2',
    '2025: 3',
    '2025–26: 2',
  ]);
  expect(await listSeasons({seasonStartMonth: 10})).toEqual([
    '2024–25: 6',
    '2025–26: 2',
  ]);
});

test('beach totals add up, and the page has no coordinate, day, note or marker', async () => {
  await postObservation('nest', {notes: 'under the palm'});
  await postObservation('nest', {speciesCode: 'Ei'});
  await postObservation('nest', {position: NORTH_POSITION});
  await postObservation('nest', {
    position: {latitude: -17.9, longitude: -149.8},
  });
  const {id} = await postObservation('nest', {
    locEncrypted: randomBytes(384).toString('base64'),
  });

  const {body, warnings, listRows} = await renderReport(
    writeBeaches(buildBeach('Temae', -17.6, -17.5), {
      ...buildBeach('', -17.6, -17.1),
      properties: {Name: 'Āfareaitu'},
    }),
  );

  expect(
    listRows('Season 2025–26')
      .slice(1)
      .map(row => row.replace(' 0 0 — (0) — (0)', '')),
  ).toEqual([
    'Āfareaitu Green turtle 1',
    'Temae 2',
    'Green turtle 1',
    'Hawksbill 1',
    'Outside the named beaches Green turtle 1',
    'Position not decrypted Green turtle 1',
  ]);
  expect(warnings).toEqual([expect.stringContaining(id)]);
  expect(body).not.toMatch(/17\.\d|149\.\d|S18W150|2025-11|palm|N-12/);
});

test("the command writes a self-contained page in which users' text stays text", async () => {
  await postObservation('nest');
  const {beachesPath} = writeBeaches(
    buildBeach('<script>alert(1)</script>', -17.6, -17.5),
  );
  const {outputPath: inputPath} = await exportDataset();

  const {status} = runCli([
    'generate-report',
    `--input=${inputPath}`,
    `--output=${resolvePath('report.html')}`,
    `--private-key=${writePrivateKey()}`,
    `--beaches-file=${beachesPath}`,
    '--title=</title><img> & co',
  ]);

  const html = readFileSync(resolvePath('report.html'), 'utf8');
  expect(status).toBe(0);
  expect(html).toContain('<h1>&lt;/title>&lt;img> &amp; co</h1>');
  expect(html).toContain('&lt;script>alert(1)');
  expect(html).not.toMatch(/<script|<img|<link|https?:|url\((?!data:)/);
});

test('an empty export gives a page that says so', async () => {
  expect((await renderReport()).text).toContain(
    'The export has no observations',
  );
});

test('gives the same page for an export saved by a French spreadsheet', async () => {
  for (const type of ['live', 'nest', 'excavation']) {
    await postObservation(type);
  }
  await postObservation('live', {details: {ccl_cm: 85.125}});
  const {rows} = await exportDataset();
  const savedText = Papa.unparse(rows, {delimiter: ';'})
    .replace(/(\d)\.5;/g, '$1,5;')
    .replace(';true;', ';VRAI;')
    .replace(';nest;Cm;', ';Nest ;CM;');

  const {body} = await renderReport({
    inputPath: writeInputFile('saved.csv', `Saison 2025\r\n${savedText}`),
  });

  expect(body).toBe((await renderReport()).body);
});

test('refuses an input that would give wrong totals', async () => {
  await postObservation('excavation');
  const [row] = (await exportDataset()).rows;
  const renderRows = (rows, columns?) =>
    renderReport({
      inputPath: writeInputFile('edited.csv', Papa.unparse(rows, {columns})),
    });

  await expect(renderRows([row, row])).rejects.toThrow(
    /^Rows 2 and 3 .* have the same id/,
  );
  await expect(
    renderRows([{...row, hatchedShells: '80 or so'}]),
  ).rejects.toThrow(/^Row 2 .* hatchedShells is "80 or so"/);
  await expect(
    renderRows([{...row, observedAt: '01/02/2025'}]),
  ).rejects.toThrow('observedAt is "01/02/2025"');
  await expect(
    renderRows(
      [row],
      Object.keys(row).filter(name => name !== 'depredatedEggs'),
    ),
  ).rejects.toThrow('no column named depredatedEggs');
});

test('refuses a beach without a name, without a polygon or in projected coordinates', async () => {
  const point = {
    properties: {name: 'A'},
    geometry: {type: 'Point', coordinates: [0, 0]},
  };

  await expect(
    renderReport(writeBeaches(buildBeach(' ', 0, 1))),
  ).rejects.toThrow('features[0].properties.name');
  await expect(renderReport(writeBeaches(point))).rejects.toThrow(
    'must be a Polygon or a MultiPolygon',
  );
  await expect(
    renderReport(writeBeaches(buildBeach('A', 8058000, 8059000))),
  ).rejects.toThrow('WGS 84');
});
